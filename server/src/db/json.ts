// PostgreSQL writes the JSON of large answers, so that Node's one thread neither parses nor writes it.
// Its own `json_build_object` escapes every key and looks up every type for each row; joining text does neither.
import { type SQL, sql } from "drizzle-orm";

import { isoTime } from "./sql";

/** The pieces of a value's JSON: fixed text, and expressions that give the rest. */
export type JsonPieces = (string | SQL)[];

/** Any value, escaped. Whatever a user wrote must go through this. */
export const jsonValue = (value: SQL): JsonPieces => [sql`coalesce(to_json(${value}), 'null')`];

/** A string that is never null and has nothing to escape, such as an id. */
export const jsonToken = (value: SQL): JsonPieces => ['"', value, '"'];

/** A finite number that is never null. */
export const jsonNumber = (value: SQL): JsonPieces => [value];

export const jsonBoolean = (value: SQL): JsonPieces => [sql`(${value} is true)::text`];

export const jsonTime = (time: SQL): JsonPieces => [sql`coalesce('"' || ${isoTime(time)} || '"', 'null')`];

/** The rows of a query whose one column is JSON text, in their order. */
export const jsonArray = (query: SQL): JsonPieces => ["[", sql`array_to_string(array(${query}), ',')`, "]"];

export type JsonFields<Shape> = Record<keyof Shape, JsonPieces>;

export function jsonObject<Shape>(fields: JsonFields<Shape>): JsonPieces {
  const entries = Object.entries<JsonPieces>(fields);
  return [...entries.flatMap(([key, value], index) => [`${index ? "," : "{"}"${key}":`, ...value]), "}"];
}

/** An expression of type `text`. */
export function jsonText(pieces: JsonPieces): SQL {
  const joined = sql`concat(`;
  let fixed = "";
  for (const piece of pieces) {
    if (typeof piece === "string") fixed += piece;
    else {
      joined.append(sql`'${sql.raw(fixed)}', ${piece}, `);
      fixed = "";
    }
  }
  return joined.append(sql.raw(`'${fixed}')`));
}
