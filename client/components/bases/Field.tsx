import { lineOfText, paragraph } from "@student-deals/shared/contracts/fields";
import type { ReactNode } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { twMerge } from "tailwind-merge";

import { palette } from "@/config";

import { AppText } from "./AppText";
import { Box } from "./Box";
import { useFieldRef } from "./FormColumn";
import { Touchable, type TouchableProps } from "./Touchable";

const COUNTER_FROM = 0.8;
const ANY_LINE = lineOfText("Text", { max: Infinity });
const ANY_PARAGRAPH = paragraph("Text", { max: Infinity });

/** As the schemas count: once the text is tidied, and in code points, so that a simple emoji is one. */
const countedLength = (text: string, isParagraph = false) =>
  Array.from((isParagraph ? ANY_PARAGRAPH : ANY_LINE).safeParse(text).data ?? text).length;

interface FieldProps {
  label: string;
  error?: string | undefined;
  aside?: ReactNode;
  children: ReactNode;
}

export function Field({ label, error, aside, children }: FieldProps) {
  const ref = useFieldRef(Boolean(error));
  return (
    <View ref={ref} collapsable={false} className="gap-1.5">
      <Box className="flex-row justify-between gap-2">
        <AppText variant="label" className="shrink">
          {label}
        </AppText>
        {aside}
      </Box>
      {children}
      {error ? (
        <AppText role="alert" variant="label" className="text-danger">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

/** A small action for a field's `aside`. Its touch target overhangs, so that the label's row stays low. */
export function FieldAction({ label, ...props }: { label: string } & Omit<TouchableProps, "children">) {
  return (
    <Touchable aria-label={label} {...props} className="-mb-1.5 -mt-4 shrink justify-end pb-1.5">
      <AppText variant="label" className="text-right text-action">
        {label}
      </AppText>
    </Touchable>
  );
}

interface TextFieldProps extends TextInputProps {
  aside?: ReactNode;
  label: string;
  value: string;
  error?: string | undefined;
  /** Shows a counter near the limit. Longer text can still be typed, so that a paste is never cut. */
  limit?: number;
  /** A button in the same row. */
  beside?: ReactNode;
}

export function TextField({ label, error, limit, aside, beside, ...input }: TextFieldProps) {
  const length = countedLength(input.value, input.multiline);
  const counter = limit !== undefined && length >= limit * COUNTER_FROM && (
    <AppText
      variant="note"
      className={twMerge(length > limit && "text-danger")}
    >{`${length}/${limit}`}</AppText>
  );
  return (
    <Field label={label} error={error} aside={counter || aside}>
      <Box className="flex-row gap-2">
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={palette.muted}
          textAlignVertical={input.multiline ? "top" : "center"}
          {...input}
          className={twMerge(
            "min-h-12 min-w-0 flex-1 rounded-xl border border-line bg-page px-3 py-2.5 text-[1rem] text-ink",
            input.multiline && "min-h-24",
            error && "border-danger",
          )}
        />
        {beside}
      </Box>
    </Field>
  );
}
