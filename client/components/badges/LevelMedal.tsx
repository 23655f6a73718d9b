import type { LevelId } from "@student-deals/shared/rules/points";

import { levelIcons, palette } from "@/config";

import { AppIcon } from "../bases/AppIcon";
import { Box } from "../bases/Box";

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
    <Box
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: isReached ? palette.pointsTint : palette.page }}
    >
      <AppIcon
        name={levelIcons[level]}
        size={Math.round(size * 0.52)}
        color={isReached ? palette.points : palette.muted}
      />
    </Box>
  );
}
