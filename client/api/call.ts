import type { BodyOf, Endpoint, PathOf, QueryOf, ResponseOf } from "@student-deals/shared/contracts/endpoint";
import type { AxiosResponse } from "axios";

import { timing } from "@/config";
import { countSlowCall, setUnreachable } from "@/stores/connection";

import { ApiError, apiErrorFrom } from "./errors";
import { http } from "./http";
import { getUnlessUnchanged } from "./lastAnswers";

export interface CallInput<E extends Endpoint> {
  path?: PathOf<E>;
  query?: QueryOf<E>;
  body?: BodyOf<E> | FormData;
  idempotencyKey?: string;
  signal?: AbortSignal;
}

export function urlOf<E extends Endpoint>(endpoint: E, { path, query }: CallInput<E>): string {
  const pathValues: Record<string, string> = path ?? {};
  const route = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(pathValues[name] ?? ""),
  );
  // Reading the query by its contract is what rounds every coordinate before it leaves the device.
  const given: unknown = query;
  const pairs = Object.entries(endpoint.query?.parse(given ?? {}) ?? {})
    .filter(([, value]) => value !== undefined)
    .map(([name, value]): [string, string] => [name, String(value)]);
  return pairs.length > 0 ? `${route}?${new URLSearchParams(pairs).toString()}` : route;
}

function watchForSlowness(): () => void {
  let isSlow = false;
  const timer = setTimeout(() => {
    isSlow = true;
    countSlowCall(1);
  }, timing.slowCallMs);
  return () => {
    clearTimeout(timer);
    if (isSlow) countSlowCall(-1);
  };
}

/** A Wi-Fi login page answers with 200 too, so only an answer that fits proves that the server is there. */
function readAnswer(endpoint: Endpoint, { data, status }: AxiosResponse<unknown>): unknown {
  const answer = endpoint.response?.safeParse(data);
  if (status === endpoint.status && answer?.success !== false) return answer?.data;
  setUnreachable(true);
  if (typeof data !== "object") throw apiErrorFrom();
  throw new ApiError(
    "The server's answer could not be read. Try again, or update the app.",
    "unreadable",
    null,
  );
}

/** Calls one route and checks the answer against its contract. */
export async function call<E extends Endpoint>(
  endpoint: E,
  input: CallInput<E> = {},
): Promise<ResponseOf<E>> {
  const url = urlOf(endpoint, input);
  const isUpload = input.body instanceof FormData;
  const request = { signal: input.signal, timeout: isUpload ? timing.uploadTimeoutMs : timing.callTimeoutMs };
  const read = (response: AxiosResponse<unknown>) => readAnswer(endpoint, response);
  const answer =
    endpoint.method === "get"
      ? await getUnlessUnchanged(url, request, read).finally(watchForSlowness())
      : read(
          await http.request<unknown>({
            ...request,
            method: endpoint.method,
            url,
            data: input.body,
            headers: {
              "Idempotency-Key": input.idempotencyKey,
              ...(isUpload && { "Content-Type": "multipart/form-data" }),
            },
          }),
        );
  setUnreachable(false);
  return answer as ResponseOf<E>;
}
