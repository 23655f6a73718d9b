import { palette } from "@/config";

import { AppIcon, type IconName } from "./AppIcon";
import { AppText } from "./AppText";
import { Box } from "./Box";

export const TONES = {
  new: { color: palette.you, tint: palette.youTint },
  good: { color: palette.brand, tint: palette.brandTint },
  warning: { color: palette.accent, tint: palette.accentTint },
  bad: { color: palette.danger, tint: palette.dangerTint },
  quiet: { color: palette.muted, tint: palette.page },
  points: { color: palette.points, tint: palette.pointsTint },
  action: { color: palette.action, tint: palette.actionTint },
};

export type Tone = keyof typeof TONES;

export function Pill({ text, tone, icon }: { text: string; tone: Tone; icon?: IconName }) {
  const { color, tint } = TONES[tone];
  return (
    <Box
      className="shrink flex-row items-center gap-1 rounded-xl px-1.5 py-0.5"
      style={{ backgroundColor: tint }}
    >
      {icon && <AppIcon name={icon} size={13} color={color} />}
      <AppText variant="tiny" className="shrink" style={{ color }}>
        {text}
      </AppText>
    </Box>
  );
}
