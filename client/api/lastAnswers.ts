// The server forbids the HTTP cache to store a person's answers. The latest are kept in memory instead, so that a
// poll whose answer has not changed still costs a 304.
import type { AxiosRequestConfig, AxiosResponse } from "axios";

import { useAccount } from "@/stores/account";

import { http } from "./http";

const MOST_KEPT = 30;

type Answer = Pick<AxiosResponse<unknown>, "status" | "data">;

const answers = new Map<string, Answer & { etag: string }>();

useAccount.subscribe(({ token }, before) => {
  if (token !== before.token) answers.clear();
});

function keep(url: string, answer: Answer & { etag: string }): Answer {
  answers.delete(url);
  answers.set(url, answer);
  const [oldest] = answers.keys();
  if (oldest && answers.size > MOST_KEPT) answers.delete(oldest);
  return answer;
}

export async function getUnlessUnchanged(url: string, request: AxiosRequestConfig): Promise<Answer> {
  const last = answers.get(url);
  const { status, data, headers } = await http.get<unknown>(url, {
    ...request,
    ...(last && {
      // A browser would otherwise add `no-cache`, which Express answers in full.
      headers: { "If-None-Match": last.etag, "Cache-Control": "max-age=0" },
      validateStatus: (code) => code <= 304,
    }),
  });
  if (last && status === 304) return keep(url, last);
  const etag: unknown = headers.etag;
  const isOursToKeep = typeof etag === "string" && headers["cache-control"] === "no-store";
  return isOursToKeep ? keep(url, { status, data, etag }) : { status, data };
}
