import type * as z from "zod";

/** A cell that cannot be read. Its message follows the cell's line, column and text. */
export class CellError extends Error {}

/** A value by the same rule as in a post. */
export function checked<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (!result.success) throw new CellError(`is refused. ${result.error.issues[0]?.message ?? ""}`);
  return result.data;
}

/** Something wrong with one row. */
export interface Problem {
  place: RowPlace;
  /** As the header spells it. */
  column: string;
  cause: string;
}

export interface RowPlace {
  /** From 1, as an editor or a spreadsheet numbers it. */
  line: number;
  /** Set when a workbook has several sheets of deals. */
  sheet?: string;
}

export const placeText = ({ line, sheet }: RowPlace) => (sheet ? `${sheet}, line ${line}` : `Line ${line}`);

export const problemText = ({ place, column, cause }: Problem) => `${placeText(place)}, ${column}: ${cause}`;
