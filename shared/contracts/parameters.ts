// A query string holds only text. These schemas read that text, and also take the plain value,
// so that the app's calls are typed.
import * as z from "zod";

export const numberParameter = <Output>(schema: z.ZodType<Output>) =>
  z.preprocess(
    (value: number | string) => (typeof value === "string" && /\d/.test(value) ? Number(value) : value),
    schema,
  );

export const listParameter = <Output>(schema: z.ZodType<Output>) =>
  z.preprocess(
    (value: readonly (string | number)[] | string) =>
      typeof value === "string" ? value.split(",").flatMap((item) => item.trim() || []) : value,
    schema,
  );

export const flagParameter = z.union([z.boolean(), z.stringbool()], "Give true or false.");

export const paging = z.object({ cursor: z.string().max(200, "That cursor is too long.").optional() });
export const nextCursor = z.string().nullable();
