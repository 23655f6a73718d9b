import type { LevelId } from "@student-deals/shared/rules/points";
import { View } from "react-native";

import { levelIcons, palette } from "@/config";

import { AppIcon } from "../bases/AppIcon";

export function LevelMedal({
  level,
  size,
  isReached = true,
}: {
  level: LevelId;
  size: number;
  isReached?: boolean;
}) {
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: isReached ? palette.pointsTint : palette.page }}
    >
      <AppIcon
        name={levelIcons[level]}
        size={Math.round(size * 0.52)}
        color={isReached ? palette.points : palette.muted}
      />
    </View>
  );
}
