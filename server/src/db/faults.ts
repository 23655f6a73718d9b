// What an error from the database means. Drizzle wraps each in one of its own.
import { asRecord } from "../utils/asRecord";

function matches(error: unknown, codes: RegExp, messages?: RegExp): boolean {
  const { code, message, cause } = asRecord(error);
  return (
    codes.test(String(code)) ||
    !!messages?.test(String(message)) ||
    (!!cause && matches(cause, codes, messages))
  );
}

const OUTAGE_CODE =
  /^(08...|57P0.|53300|25P03|ECONN\w+|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN)$/;
// pg gives these no code.
const OUTAGE_MESSAGE = /^(Connection terminated|Client has encountered a connection error|timeout exceeded)/;

/** PostgreSQL is out of reach, as opposed to a statement being wrong. */
export const isOutage = (error: unknown) => matches(error, OUTAGE_CODE, OUTAGE_MESSAGE);

/** A statement ran, or waited for a lock, past its time limit. */
export const isTimeout = (error: unknown) => matches(error, /^57014$/);

/** A deadlock, or a row that was deleted between a check and the write that refers to it. */
export const isLostRace = (error: unknown) => matches(error, /^(40P01|23503)$/);
