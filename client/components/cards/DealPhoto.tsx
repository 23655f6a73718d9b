import type { ListedDeal } from "@student-deals/shared/contracts/shapes";
import { twMerge } from "tailwind-merge";

import { categoryStyles } from "@/config";
import { photoSource } from "@/data/photoSource";

import { AppIcon } from "../bases/AppIcon";
import { Box } from "../bases/Box";
import { Picture } from "../bases/Picture";

interface DealPhotoProps {
  deal: ListedDeal;
  size?: "thumb";
  className: string;
}

const TINT_ALPHA = "1F";

/** The category's picture stands behind the photo, for while it loads and for when there is none. */
export function DealPhoto({ deal, size, className }: DealPhotoProps) {
  const { icon, color } = categoryStyles[deal.category];
  const source = photoSource(deal, size);
  return (
    <Box
      aria-hidden={size === "thumb"}
      className={twMerge("items-center justify-center overflow-hidden", className)}
      style={{ backgroundColor: color + TINT_ALPHA }}
    >
      <AppIcon name={icon} size={size === "thumb" ? 32 : 64} color={color} />
      {source && <Picture source={source} label={`Photo of ${deal.title}`} />}
    </Box>
  );
}
