import { useIsCompact } from "@/hooks/ui/useIsCompact";

import { Box } from "../bases/Box";
import { DateTimeInput, type DateTimeInputProps } from "../bases/DateTimeInput";
import { Field } from "../bases/Field";

/** Labelled dates and times, side by side where there is room. */
export function TimeFields({ inputs }: { inputs: (DateTimeInputProps | false)[] }) {
  const isCompact = useIsCompact();
  return (
    <Box className="flex-row flex-wrap gap-2">
      {inputs.map(
        (input) =>
          input && (
            <Box key={input.label} className={isCompact ? "w-full" : "flex-1"}>
              <Field label={input.label}>
                <DateTimeInput {...input} />
              </Field>
            </Box>
          ),
      )}
    </Box>
  );
}
