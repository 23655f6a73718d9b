import { type Hours, toWallMinutes } from "@student-deals/shared/rules/hours";
import { dateOfNight } from "@student-deals/shared/rules/schedule";
import { clockText } from "@student-deals/shared/rules/scheduleText";
import dayjs from "dayjs";

import { type End, endTime, exactEnd, type LocalTime, wallClockAt } from "@/utils/scheduleForm";

import { AppText } from "../bases/AppText";
import { ChipChoice } from "../bases/Chip";
import { Field, FieldAction } from "../bases/Field";
import { TimeFields } from "./TimeFields";

const KINDS = [
  { value: "never", label: "No end" },
  { value: "tonight", label: "Tonight" },
  { value: "date", label: "Pick a date" },
] as const;

/** "Ends Sun, Jan 10 at midnight", which is that day's end, or "Ends Mon, Jan 11 at 2 AM". */
function endText(ms: number, timeZone: string): string {
  const day = dayjs(wallClockAt(ms - 1, timeZone).slice(0, 10)).format("ddd, MMM D");
  return `Ends ${day} at ${clockText(toWallMinutes(ms, timeZone))}, by the restaurant's clock.`;
}

interface ExpiryPickerProps {
  end: End | null;
  windows: Hours[];
  local: LocalTime;
  error: string | undefined;
  onChange: (end: End | null) => void;
}

export function ExpiryPicker({ end, windows, local, error, onChange }: ExpiryPickerProps) {
  const today = dateOfNight(local.now, local.timeZone);
  const hasPassed = end !== null && endTime(end, windows, local) <= local.now;
  const kind = end === null ? "never" : end.lastDay === today ? "tonight" : "date";
  const ends = {
    never: null,
    tonight: { lastDay: today, time: null },
    date:
      kind === "date" && !hasPassed
        ? end
        : { lastDay: dayjs(today).add(1, "week").format("YYYY-MM-DD"), time: null },
  };
  const aside =
    end &&
    (end.time === null ? (
      <FieldAction
        label="Set a time"
        onPress={() => onChange(exactEnd(endTime(end, windows, local), local.timeZone))}
      />
    ) : (
      <FieldAction label="Remove the time" onPress={() => onChange({ ...end, time: null })} />
    ));
  return (
    <Field label="Ends" error={error} aside={aside}>
      <ChipChoice<keyof typeof ends>
        label="Ends"
        options={[...KINDS]}
        value={hasPassed ? undefined : kind}
        onChange={(chosen) => onChange(ends[chosen])}
      />
      {end && (
        <>
          <TimeFields
            inputs={[
              {
                label: "Last day",
                mode: "date",
                value: end.lastDay,
                onChange: (lastDay) => onChange({ ...end, lastDay }),
              },
              end.time !== null && {
                label: "End time",
                mode: "time",
                value: end.time,
                onChange: (time) => onChange({ ...end, time }),
              },
            ]}
          />
          <AppText variant="note">{endText(endTime(end, windows, local), local.timeZone)}</AppText>
        </>
      )}
    </Field>
  );
}
