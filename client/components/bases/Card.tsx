import { View, type ViewProps } from "react-native";
import { twMerge } from "tailwind-merge";

import { shadows } from "@/config";

export function Card({ className, ...props }: ViewProps) {
  return (
    <View
      style={shadows.card}
      {...props}
      className={twMerge("rounded-xl border border-line bg-card", className)}
    />
  );
}
