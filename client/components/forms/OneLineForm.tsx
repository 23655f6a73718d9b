import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { type TextInputProps } from "react-native";
import type * as z from "zod";

import { problemWith } from "@/utils/problems";

import { Box } from "../bases/Box";
import { Button } from "../bases/Button";
import { TextField } from "../bases/Field";

interface OneLineFormProps extends Pick<TextInputProps, "inputMode" | "autoCapitalize" | "placeholder"> {
  label: string;
  saved: string;
  schema: z.ZodType;
  onSave: (text: string) => Promise<void>;
}

/** One setting, whose Save button appears once it has been changed. */
export function OneLineForm({ label, saved, schema, onSave, ...input }: OneLineFormProps) {
  const [typed, setTyped] = useState<string | null>(null);
  const saving = useMutation({
    mutationFn: async (text: string) => {
      const problem = problemWith(schema, text);
      if (problem) throw new Error(problem);
      await onSave(text);
      setTyped(null);
    },
  });
  const save = () => typed !== null && saving.mutate(typed);
  return (
    <Box className="gap-2">
      <TextField
        {...input}
        label={label}
        value={typed ?? saved}
        error={saving.error?.message}
        autoCorrect={false}
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
      {typed !== null && (
        <Button label={`Save ${label.toLowerCase()}`} busy={saving.isPending} onPress={save} />
      )}
    </Box>
  );
}
