import dayjs from "dayjs";

import { ChipChoice } from "../bases/Chip";
import { DateTimeInput } from "../bases/DateTimeInput";
import { Field } from "../bases/Field";

interface ExpiryPickerProps {
  value: string | null;
  error: string | undefined;
  now: number;
  onChange: (expiresAt: string | null) => void;
}

export function ExpiryPicker({ value, error, now, onChange }: ExpiryPickerProps) {
  const endOfDay = (daysAhead: number) =>
    dayjs(now).add(daysAhead, "day").endOf("day").startOf("minute").toISOString();
  const options = [
    { label: "No end", value: null },
    { label: "Tonight", value: endOfDay(0) },
    { label: "In a week", value: endOfDay(7) },
    { label: "In 30 days", value: endOfDay(30) },
  ];
  return (
    <Field label="Ends" error={error}>
      <ChipChoice label="Ends" options={options} value={value} onChange={onChange} />
      {value !== null && (
        <DateTimeInput
          label="End date and time"
          mode="datetime"
          value={new Date(value)}
          onChange={(date) => onChange(date.toISOString())}
        />
      )}
    </Field>
  );
}
