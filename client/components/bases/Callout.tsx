import { AppIcon, type IconName } from "./AppIcon";
import { AppText } from "./AppText";
import { Box } from "./Box";
import { type Tone, TONES } from "./Pill";

export function Callout({ text, tone, icon }: { text: string; tone: Tone; icon: IconName }) {
  const { color, tint } = TONES[tone];
  return (
    <Box
      role={tone === "bad" ? "alert" : undefined}
      className="flex-row items-center gap-2 rounded-xl p-3"
      style={{ backgroundColor: tint }}
    >
      <AppIcon name={icon} color={color} />
      <AppText variant="label" className="flex-1" style={{ color }}>
        {text}
      </AppText>
    </Box>
  );
}

export function FailureNote({ error }: { error: Error | null | undefined }) {
  return error ? <Callout tone="bad" icon="alert-circle-outline" text={error.message} /> : null;
}
