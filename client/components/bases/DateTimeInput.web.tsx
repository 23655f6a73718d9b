import { useState } from "react";

import type { DateTimeInputProps } from "./DateTimeInput";

// A year reads as 0002 and 0020 while it is being typed.
const WHOLE_YEARS = { min: "2000-01-01", max: "2999-12-31" };

export function DateTimeInput({ label, mode, value, onChange }: DateTimeInputProps) {
  const [halfTyped, setHalfTyped] = useState<string>();
  return (
    <input
      required
      aria-label={label}
      type={mode}
      {...(mode === "date" && WHOLE_YEARS)}
      className="min-h-12 w-full rounded-xl border border-line bg-page pl-3 pr-1.5 font-sans text-capped-base text-ink"
      value={halfTyped ?? value}
      onBlur={() => setHalfTyped(undefined)}
      onChange={({ target }) => {
        setHalfTyped(target.validity.valid ? undefined : target.value);
        if (target.validity.valid) onChange(target.value);
      }}
    />
  );
}
