// Ways in which the line between a phone and the server goes wrong. A call is named like "POST /deals"; "*" is any.
import type { Request, Route } from "playwright-core";

import type { Phone } from "./phone";

const isCall = (request: Request, call: string) =>
  request.resourceType() === "xhr" &&
  ["*", `${request.method()} ${new URL(request.url()).pathname}`].includes(call);

/** Takes over a call, until the returned function is called. */
export async function intercept({ page }: Phone, call: string, handle: (route: Route) => Promise<unknown>) {
  let isOn = true;
  await page.route(
    ({ pathname }) => call === "*" || call.endsWith(` ${pathname}`),
    (route) => (isOn && isCall(route.request(), call) ? handle(route).catch(() => {}) : route.fallback()),
  );
  return () => void (isOn = false);
}

/** The addresses of such calls from now on. */
export function record({ page }: Phone, call: string) {
  const urls: URL[] = [];
  page.on("request", (request) => isCall(request, call) && urls.push(new URL(request.url())));
  return urls;
}

/** The server answers at once, but its answers arrive only on `release`. After `stop`, later calls pass. */
export async function delayAnswers(phone: Phone, call: string) {
  const held: (() => Promise<void>)[] = [];
  let isReleased = false;
  const stop = await intercept(phone, call, async (route) => {
    const response = await route.fetch();
    const deliver = () => route.fulfill({ response });
    if (isReleased) await deliver();
    else held.push(deliver);
  });
  async function release() {
    stop();
    isReleased = true;
    await Promise.allSettled(held.map((deliver) => deliver()));
  }
  return { held, stop, release };
}

export const dropCalls = (phone: Phone, call: string) => intercept(phone, call, (route) => route.abort());

/** The server does the work, and the phone never hears of it. */
export const loseAnswers = (phone: Phone, call: string) =>
  intercept(phone, call, (route) => route.fetch().then(() => route.abort()));

export const failCalls = (phone: Phone, call: string, status: number, message: string) =>
  intercept(phone, call, (route) => route.fulfill({ status, json: { error: { code: "failed", message } } }));

/** Notes the links that the app opens in another app or tab, and follows none. */
export async function catchLinks({ page }: Phone) {
  const opened: string[] = [];
  await page.exposeFunction("open", (url: string) => void opened.push(url));
  return opened;
}
