import { errorBody } from "@student-deals/shared/contracts/shapes";

import { momentText } from "@/utils/timeText";

/** A call that did not succeed, with a message fit to show. */
export class CallFailure extends Error {
  constructor(
    message: string,
    readonly code: string,
    /** Null when the server never answered. */
    readonly status: number | null,
    readonly field?: string,
  ) {
    super(message);
  }

  /** The server said no, so the same call would fail again. */
  get isRefusal(): boolean {
    return this.status !== null && this.status < 500;
  }
}

export const isRefusal = (error: unknown): error is CallFailure =>
  error instanceof CallFailure && error.isRefusal;

export const isUnreachable = (error: unknown) => error instanceof CallFailure && error.status === null;

/** Anything but the server's own error body came from a proxy or a Wi-Fi login page, or from nobody. */
export function failureFrom(response?: { status: number; data: unknown }): CallFailure {
  const error = errorBody.safeParse(response?.data).data?.error;
  if (!response || !error) {
    return new CallFailure(
      "Can't reach the server. Check your connection and try again.",
      "unreachable",
      null,
    );
  }
  const retry = error.retryAt ? ` Try again ${momentText(error.retryAt, Date.now())}.` : "";
  return new CallFailure(error.message + retry, error.code, response.status, error.field);
}
