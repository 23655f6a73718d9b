import { type Hours, WEEKDAYS } from "@student-deals/shared/rules/hours";
import dayjs from "dayjs";
import { View } from "react-native";

import { useIsCompact } from "@/hooks/ui/useIsCompact";
import { DAY_NAMES, scheduleText } from "@/utils/hoursText";

import { AppText } from "../bases/AppText";
import { Chip, ChipChoice } from "../bases/Chip";
import { DateTimeInput } from "../bases/DateTimeInput";
import { Field } from "../bases/Field";

const FIRST_HOURS: Hours = { days: [1, 2, 3, 4, 5], from: "17:00", to: "20:00" };
const ENDS = [
  ["from", "From"],
  ["to", "Until"],
] as const;
// The time pickers need a date. Any without a daylight-saving change will do.
const PLAIN_DAY = "2001-01-15";

interface HoursPickerProps {
  value: Hours | null;
  error: string | undefined;
  onChange: (hours: Hours | null) => void;
}

export function HoursPicker({ value, error, onChange }: HoursPickerProps) {
  const isCompact = useIsCompact();
  const options = [
    { label: "Any time", value: false },
    { label: "Set days and hours", value: true },
  ];
  return (
    <Field label="Runs" error={error}>
      <ChipChoice
        label="Runs"
        options={options}
        value={value !== null}
        onChange={(isSet) => onChange(isSet ? (value ?? FIRST_HOURS) : null)}
      />
      {value && (
        <>
          <View className="flex-row flex-wrap gap-x-1">
            {WEEKDAYS.map((name, day) => (
              <Chip
                key={name}
                role="checkbox"
                label={name.slice(0, 2)}
                aria-label={DAY_NAMES[day]}
                chosen={value.days.includes(day)}
                onPress={() =>
                  onChange({
                    ...value,
                    days: [...WEEKDAYS.keys()].filter(
                      (other) => value.days.includes(other) !== (other === day),
                    ),
                  })
                }
              />
            ))}
          </View>
          <View className="flex-row flex-wrap gap-2">
            {ENDS.map(([end, label]) => (
              <View key={end} className={isCompact ? "w-full" : "flex-1"}>
                <Field label={label}>
                  <DateTimeInput
                    label={label}
                    mode="time"
                    value={dayjs(`${PLAIN_DAY}T${value[end]}`).toDate()}
                    onChange={(time) => onChange({ ...value, [end]: dayjs(time).format("HH:mm") })}
                  />
                </Field>
              </View>
            ))}
          </View>
          {value.days.length > 0 && (
            <AppText variant="note">{`${scheduleText(value)}, in the restaurant's time zone.`}</AppText>
          )}
        </>
      )}
    </Field>
  );
}
