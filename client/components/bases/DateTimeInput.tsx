import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import dayjs from "dayjs";
import { Platform } from "react-native";

import { Button } from "./Button";

export interface DateTimeInputProps {
  label: string;
  mode: "date" | "time";
  /** As YYYY-MM-DD or HH:MM, in no time zone. */
  value: string;
  onChange: (value: string) => void;
}

const FORMATS = {
  date: { value: "YYYY-MM-DD", shown: "MMM D, YYYY" },
  time: { value: "HH:mm", shown: "h:mm A" },
};
// The pickers need a whole date. Any without a daylight-saving change will do.
const PLAIN_DAY = "2001-01-15";

export function DateTimeInput({ label, mode, value, onChange }: DateTimeInputProps) {
  const moment = dayjs(mode === "time" ? `${PLAIN_DAY}T${value}` : `${value}T12:00`);
  const picker = {
    mode,
    value: moment.toDate(),
    onValueChange: (_: unknown, date: Date) => onChange(dayjs(date).format(FORMATS[mode].value)),
  };
  if (Platform.OS === "ios") return <DateTimePicker accessibilityLabel={label} {...picker} />;
  const shown = moment.format(FORMATS[mode].shown);
  return (
    <Button
      variant="outline"
      label={shown}
      aria-label={`${label}: ${shown}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
}
