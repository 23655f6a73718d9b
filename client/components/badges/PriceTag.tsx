import { twMerge } from "tailwind-merge";

import { AppText } from "../bases/AppText";
import { Box } from "../bases/Box";

interface PriceTagProps {
  /** The price or the discount. */
  text: string;
  /** Hollow, for a deal that is not on now or has long been unconfirmed. */
  isQuiet: boolean;
  className?: string;
}

export function PriceTag({ text, isQuiet, className }: PriceTagProps) {
  return (
    <Box
      className={twMerge(
        "max-w-full self-start rounded-lg border-[1.5px] border-brand px-1 py-0.5",
        isQuiet ? "bg-card" : "bg-brand",
        className,
      )}
    >
      <AppText
        variant={text.length > 5 ? "strong" : text.length > 3 ? "heading" : "banner"}
        limitScaling
        className={twMerge(
          "text-center font-bold leading-6 web:leading-[1.2]",
          isQuiet ? "text-brand" : "text-card",
        )}
      >
        {text}
      </AppText>
    </Box>
  );
}
