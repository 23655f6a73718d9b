import type * as z from "zod";

/** Forms check a field by the very schema that the server reads it with. */
export const problemWith = (schema: z.ZodType, value: unknown) =>
  schema.safeParse(value).error?.issues[0]?.message;

/** A form's problems by field, as TanStack Form wants them from a validator. */
export const asFormErrors = <Fields extends Record<string, string | undefined>>(fields: Fields) =>
  Object.values(fields).some(Boolean) ? { fields } : undefined;

export const firstProblem = (field: { state: { meta: { errors: unknown[] } } }) =>
  field.state.meta.errors.find((error) => typeof error === "string");
