import { type DestinationStream, type Logger, pino } from "pino";

import { asRecord } from "../utils/asRecord";

export type Log = Logger;

/** Messages are left out: those of SQL, SMTP and token errors quote coordinates, emails and tokens. */
function describe(error: unknown): object {
  const { name, message, stack, code, query, constraint, cause } = asRecord(error);
  const frames = String(stack)
    .replace(String(message), "")
    .match(/(?<=^ +at ).*/gm);
  return { name, code, query, constraint, frames, cause: cause ? describe(cause) : undefined };
}

/** Log an error as `{ err }`. */
export function createLog(destination?: DestinationStream): Log {
  return pino(
    { base: null, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: describe } },
    destination,
  );
}
