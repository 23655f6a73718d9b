import { twMerge } from "tailwind-merge";

import { shadows } from "@/config";

import { Box, type BoxProps } from "./Box";

export function Card({ className, ...props }: BoxProps) {
  return (
    <Box
      style={shadows.card}
      {...props}
      className={twMerge("rounded-xl border border-line bg-card", className)}
    />
  );
}
