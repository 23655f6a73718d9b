import { errorBody } from "@student-deals/shared/contracts/shapes";

import { dateTimeText } from "@/utils/timeText";

/** A call that did not succeed, with a message fit to show. */
export class ApiError extends Error {
  constructor(
    message: string,
    readonly code: string,
    /** Null when the server never answered. */
    readonly status: number | null,
    readonly field?: string,
  ) {
    super(message);
  }

  /** The server said no, so the same call would fail again. A 408 says only that the line stalled. */
  get isClientError(): boolean {
    return this.status !== null && this.status < 500 && this.status !== 408;
  }
}

export const isClientError = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.isClientError;

export const isNotFound = (error: unknown) => isClientError(error) && error.status === 404;

export const isUnreachable = (error: unknown) => error instanceof ApiError && error.status === null;

/** A response without our error body came from a proxy or a Wi-Fi login page, so it counts as no response. */
export function apiErrorFrom(response?: { status: number; data: unknown }): ApiError {
  const error = errorBody.safeParse(response?.data).data?.error;
  if (!response || !error) {
    return new ApiError("Can't reach the server. Check your connection and try again.", "unreachable", null);
  }
  // A busy server's time is for the polls. A person may try again sooner.
  const retry =
    error.retryAt && response.status === 429 ? ` Try again ${dateTimeText(error.retryAt, Date.now())}.` : "";
  return new ApiError(error.message + retry, error.code, response.status, error.field);
}
