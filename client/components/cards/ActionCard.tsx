import type { ReactNode } from "react";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";

import { Card } from "../bases/Card";
import { useIsCramped } from "../bases/useIsCramped";

interface ActionCardProps {
  action: ReactNode;
  className: string;
  children: ReactNode;
}

/** A row with one button: beside it, or under it where text is large. */
export function ActionCard({ action, className, children }: ActionCardProps) {
  const isCramped = useIsCramped();
  return (
    <Card className={twMerge(className, isCramped ? "px-3 pb-0 pt-3" : "flex-row items-center")}>
      <View className={twMerge("flex-row items-center gap-3", !isCramped && "flex-1")}>{children}</View>
      {action}
    </Card>
  );
}
