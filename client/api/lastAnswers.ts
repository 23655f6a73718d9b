// The server forbids the HTTP cache to store a person's answers. The latest are kept in memory instead, so that a
// poll whose answer has not changed still costs a 304.
import type { AxiosRequestConfig, AxiosResponse } from "axios";

import { useAccount } from "@/stores/account";

import { http } from "./http";

const MOST_KEPT = 30;

interface Answer {
  data: unknown;
  etag: string;
}

const answers = new Map<string, Answer>();

useAccount.subscribe(({ token }, before) => {
  if (token !== before.token) answers.clear();
});

function keep(url: string, answer: Answer): unknown {
  answers.delete(url);
  answers.set(url, answer);
  const [oldest] = answers.keys();
  if (oldest && answers.size > MOST_KEPT) answers.delete(oldest);
  return answer.data;
}

/** `read` makes what is returned and kept, so an unchanged answer is not read a second time. */
export async function getUnlessUnchanged(
  url: string,
  request: AxiosRequestConfig,
  read: (response: AxiosResponse<unknown>) => unknown,
): Promise<unknown> {
  const last = answers.get(url);
  const response = await http.get<unknown>(url, {
    ...request,
    ...(last && {
      // A browser would otherwise add `no-cache`, which Express answers in full.
      headers: { "If-None-Match": last.etag, "Cache-Control": "max-age=0" },
      validateStatus: (code) => code <= 304,
    }),
  });
  if (last && response.status === 304) return keep(url, last);
  const data = read(response);
  const etag: unknown = response.headers.etag;
  const isOursToKeep = typeof etag === "string" && response.headers["cache-control"] === "no-store";
  return isOursToKeep ? keep(url, { data, etag }) : data;
}
