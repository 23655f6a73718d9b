import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import dayjs from "dayjs";
import { Platform } from "react-native";

import { Button } from "./Button";

export interface DateTimeInputProps {
  label: string;
  mode: "time" | "datetime";
  value: Date;
  onChange: (value: Date) => void;
}

export function DateTimeInput({ label, mode, value, onChange }: DateTimeInputProps) {
  if (Platform.OS === "ios") {
    return (
      <DateTimePicker
        accessibilityLabel={label}
        mode={mode}
        value={value}
        onValueChange={(_, date) => onChange(date)}
      />
    );
  }
  // Android has no picker for both, so the date is followed by the time.
  const pickTime = (day: Date) =>
    DateTimePickerAndroid.open({ mode: "time", value: day, onValueChange: (_, date) => onChange(date) });
  const pickDay = () =>
    DateTimePickerAndroid.open({ mode: "date", value, onValueChange: (_, day) => pickTime(day) });
  const shown = dayjs(value).format(mode === "time" ? "h:mm A" : "MMM D, YYYY, h:mm A");
  return (
    <Button
      variant="outline"
      label={shown}
      aria-label={`${label}: ${shown}`}
      onPress={mode === "time" ? () => pickTime(value) : pickDay}
    />
  );
}
