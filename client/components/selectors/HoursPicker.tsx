import {
  ALL_DAY,
  EVERY_DAY,
  type Hours,
  isAllDay,
  UNTIL_CLOSE,
  WEEKDAYS,
} from "@student-deals/shared/rules/hours";
import { MAX_MORE_HOURS } from "@student-deals/shared/rules/schedule";
import { DAY_NAMES, scheduleText } from "@student-deals/shared/rules/scheduleText";

import { isAnyTime, withDays } from "@/utils/scheduleForm";

import { AppText } from "../bases/AppText";
import { Box } from "../bases/Box";
import { Button } from "../bases/Button";
import { Chip, ChipChoice } from "../bases/Chip";
import { Field, FieldAction } from "../bases/Field";
import { TimeFields } from "./TimeFields";

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
const EVENING = { from: "17:00", to: "20:00" };
const LATE_NIGHT = { from: "21:00", ...UNTIL_CLOSE };

const SPANS = [
  { value: "allDay", label: "All day" },
  { value: "between", label: "Set hours" },
  { value: "untilClose", label: "Until close" },
] as const;

type Span = (typeof SPANS)[number]["value"];

const spanOf = (window: Hours): Span =>
  window.untilClose ? "untilClose" : isAllDay(window) ? "allDay" : "between";

function withSpan(window: Hours, span: Span): Hours {
  const { days, from, to } = window;
  if (span === "allDay") return { days, ...ALL_DAY };
  if (isAllDay(window)) return { days, ...(span === "between" ? EVENING : LATE_NIGHT) };
  return { days, from, ...(span === "between" ? { to } : UNTIL_CLOSE) };
}

interface WindowPickerProps {
  label: string;
  window: Hours;
  showsTimes: boolean;
  onChange: (window: Hours) => void;
  onRemove?: () => void;
}

function WindowPicker({ label, window, showsTimes, onChange, onRemove }: WindowPickerProps) {
  const { days } = window;
  const span = spanOf(window);
  const toggle = (day: number) =>
    onChange({ ...window, days: EVERY_DAY.filter((other) => days.includes(other) !== (other === day)) });
  const aside = (
    <Box className="shrink flex-row gap-4">
      <FieldAction label="Choose Mon–Fri" onPress={() => onChange({ ...window, days: MONDAY_TO_FRIDAY })} />
      {onRemove && <FieldAction label="Remove" onPress={onRemove} />}
    </Box>
  );
  return (
    <Box role="group" aria-label={label}>
      <Field label={label} aside={aside}>
        <Box className="flex-row flex-wrap gap-x-1">
          {WEEKDAYS.map((name, day) => (
            <Chip
              key={name}
              role="checkbox"
              label={name.slice(0, 2)}
              aria-label={DAY_NAMES[day]}
              chosen={days.includes(day)}
              onPress={() => toggle(day)}
            />
          ))}
        </Box>
        {showsTimes && (
          <ChipChoice
            label="Hours"
            options={[...SPANS]}
            value={span}
            onChange={(chosen) => onChange(withSpan(window, chosen))}
          />
        )}
        {span !== "allDay" && (
          <TimeFields
            inputs={[
              {
                label: "From",
                mode: "time",
                value: window.from,
                onChange: (from) => onChange({ ...window, from }),
              },
              span === "between" && {
                label: "Until",
                mode: "time",
                value: window.to,
                onChange: (to) => onChange({ ...window, to }),
              },
            ]}
          />
        )}
        <AppText variant="note">{scheduleText(withDays(window))}</AppText>
      </Field>
    </Box>
  );
}

interface HoursPickerProps {
  windows: Hours[];
  /** Otherwise only the days show, until one is chosen. */
  isExpanded: boolean;
  onChange: (windows: Hours[]) => void;
}

export function HoursPicker({ windows, isExpanded, onChange }: HoursPickerProps) {
  const isSet = !isAnyTime(windows);
  function addWindow() {
    const last = windows.at(-1);
    // The usual second window is late on the same days, unless those are already covered.
    const days = last && !isAllDay(last) ? last.days : [];
    onChange([...windows, { days, ...LATE_NIGHT }]);
  }
  return (
    <>
      {windows.map((window, index) => (
        <WindowPicker
          key={index}
          label={index === 0 ? "Runs" : `Also runs${index > 1 ? ` (${index})` : ""}`}
          window={window}
          showsTimes={isExpanded || isSet}
          onChange={(changed) => onChange(windows.map((other, at) => (at === index ? changed : other)))}
          onRemove={windows.length > 1 ? () => onChange(windows.filter((_, at) => at !== index)) : undefined}
        />
      ))}
      {isSet && windows.length <= MAX_MORE_HOURS && (
        <Button
          variant="text"
          icon="add"
          label="Add other hours"
          onPress={addWindow}
          className="-my-2 justify-start px-0"
        />
      )}
    </>
  );
}
