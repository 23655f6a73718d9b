import type { ReactNode } from "react";
import { twMerge } from "tailwind-merge";

import { useIsCompact } from "@/hooks/ui/useIsCompact";

import { Box } from "../bases/Box";
import { Card } from "../bases/Card";

interface ActionCardProps {
  action: ReactNode;
  className: string;
  children: ReactNode;
}

/** A row with one button: beside it, or under it where text is large. */
export function ActionCard({ action, className, children }: ActionCardProps) {
  const isCompact = useIsCompact();
  return (
    <Card className={twMerge(className, isCompact ? "px-3 pb-0 pt-3" : "flex-row items-center")}>
      <Box className={twMerge("flex-row items-center gap-3", !isCompact && "flex-1")}>{children}</Box>
      {action}
    </Card>
  );
}
