import { twMerge } from "tailwind-merge";

import { palette } from "@/config";

import { AppIcon, type IconName } from "./AppIcon";
import { AppText } from "./AppText";
import { Box } from "./Box";
import { Touchable, type TouchableProps } from "./Touchable";

interface ChipProps extends Omit<TouchableProps, "children"> {
  label: string;
  role: "checkbox" | "radio" | "button";
  chosen: boolean;
  icon?: IconName;
  /** Says what a tap does, on a chip that is a button. */
  endIcon?: IconName;
  color?: string;
  /** Limits how far large-text settings enlarge the label, as a fixed bar needs. */
  limitScaling?: boolean;
  /** Shares a row's width with its neighbours. */
  fillsRow?: boolean;
}

export function Chip({
  label,
  chosen,
  icon,
  endIcon,
  color = palette.accent,
  limitScaling,
  fillsRow,
  ...props
}: ChipProps) {
  return (
    <Touchable
      aria-label={label}
      aria-checked={props.role === "button" ? undefined : chosen}
      {...props}
      className={twMerge("focus-on-face max-w-full py-1", fillsRow && "max-w-40 grow")}
    >
      <Box
        className={twMerge(
          "min-h-8 flex-row items-center justify-center gap-1.5 rounded-full border px-3",
          fillsRow && "px-1",
          endIcon && "gap-1 pl-2.5 pr-2",
        )}
        style={{ backgroundColor: chosen ? color : palette.card, borderColor: chosen ? color : palette.line }}
      >
        {icon && <AppIcon name={icon} size={16} color={chosen ? palette.card : color} />}
        <AppText
          variant="label"
          limitScaling={limitScaling}
          className={twMerge("shrink text-center", chosen && "text-card")}
        >
          {label}
        </AppText>
        {endIcon && <AppIcon name={endIcon} size={14} color={chosen ? palette.card : palette.muted} />}
      </Box>
    </Touchable>
  );
}

export type ChipOption<Value> = { value: Value } & Pick<
  ChipProps,
  "label" | "aria-label" | "icon" | "color" | "fillsRow" | "limitScaling"
>;

interface ChipChoiceProps<Value> {
  label: string;
  options: ChipOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One choice among a few. */
export function ChipChoice<Value>({ label, options, value, onChange }: ChipChoiceProps<Value>) {
  return (
    <Box role="radiogroup" aria-label={label} className="max-w-full flex-row flex-wrap gap-x-2">
      {options.map(({ value: option, ...appearance }) => (
        <Chip
          key={appearance.label}
          role="radio"
          {...appearance}
          chosen={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </Box>
  );
}
