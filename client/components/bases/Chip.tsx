import { View } from "react-native";
import { twMerge } from "tailwind-merge";

import { palette } from "@/config";

import { Glyph, type GlyphName } from "./Glyph";
import { Tap, type TapProps } from "./Tap";
import { Words } from "./Words";

interface ChipProps extends Omit<TapProps, "children"> {
  label: string;
  role: "checkbox" | "radio";
  chosen: boolean;
  icon?: GlyphName;
  color?: string;
  /** In a bar that never scrolls away. */
  isCapped?: boolean;
  /** Shares a row's width with its neighbours. */
  fillsRow?: boolean;
}

export function Chip({
  label,
  chosen,
  icon,
  color = palette.accent,
  isCapped,
  fillsRow,
  ...props
}: ChipProps) {
  return (
    <Tap
      aria-label={label}
      aria-checked={chosen}
      {...props}
      className={twMerge("focus-on-face max-w-full py-1", fillsRow && "max-w-32 grow")}
    >
      <View
        className={twMerge(
          "min-h-8 flex-row items-center justify-center gap-1.5 rounded-full border px-3",
          fillsRow && "px-1",
        )}
        style={{ backgroundColor: chosen ? color : palette.card, borderColor: chosen ? color : palette.line }}
      >
        {icon && <Glyph name={icon} size={16} color={chosen ? palette.card : color} />}
        <Words
          look="label"
          isCapped={isCapped}
          className={twMerge("shrink text-center", chosen && "text-card")}
        >
          {label}
        </Words>
      </View>
    </Tap>
  );
}

interface ChipChoiceProps<Value> {
  label: string;
  options: { value: Value; label: string; icon?: GlyphName; color?: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One choice among a few. */
export function ChipChoice<Value>({ label, options, value, onChange }: ChipChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="max-w-full flex-row flex-wrap gap-x-2">
      {options.map(({ value: option, ...look }) => (
        <Chip
          key={look.label}
          role="radio"
          {...look}
          chosen={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}
