import { View } from "react-native";

import { Glyph, type GlyphName } from "./Glyph";
import { type Tone, TONES } from "./Pill";
import { Words } from "./Words";

export function Callout({ text, tone, icon }: { text: string; tone: Tone; icon: GlyphName }) {
  const { color, tint } = TONES[tone];
  return (
    <View
      role={tone === "bad" ? "alert" : undefined}
      className="flex-row items-center gap-2 rounded-xl p-3"
      style={{ backgroundColor: tint }}
    >
      <Glyph name={icon} color={color} />
      <Words look="label" className="flex-1" style={{ color }}>
        {text}
      </Words>
    </View>
  );
}

export function FailureNote({ error }: { error: Error | null | undefined }) {
  return error ? <Callout tone="bad" icon="alert-circle-outline" text={error.message} /> : null;
}
