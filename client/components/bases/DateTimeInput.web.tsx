import dayjs from "dayjs";
import { useState } from "react";

import type { DateTimeInputProps } from "./DateTimeInput";

export function DateTimeInput({ label, mode, value, onChange }: DateTimeInputProps) {
  const isTime = mode === "time";
  // A half-typed year such as 0002 would come back as 1902, and spoil the rest of the typing.
  const [draft, setDraft] = useState<string>();
  return (
    <input
      aria-label={label}
      type={isTime ? "time" : "datetime-local"}
      className="min-h-12 w-full rounded-xl border border-line bg-page pl-3 pr-1.5 font-sans text-capped-base text-ink"
      value={draft ?? dayjs(value).format(isTime ? "HH:mm" : "YYYY-MM-DDTHH:mm")}
      onBlur={() => setDraft(undefined)}
      onChange={({ target }) => {
        setDraft(target.value);
        const typed = dayjs(isTime ? `${dayjs(value).format("YYYY-MM-DD")}T${target.value}` : target.value);
        if (target.value && typed.isValid()) onChange(typed.toDate());
      }}
    />
  );
}
