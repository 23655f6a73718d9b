import { EventEmitter } from "node:events";
import { readFileSync } from "node:fs";
import { request } from "node:http";
import { text } from "node:stream/consumers";
import { fileURLToPath } from "node:url";

import { asNativeWork } from "./work";

const BOUNDARY = "phone-boundary";

export const network = {
  isUp: true,
  /** A Wi-Fi login page answers every call. */
  isCaptive: false,
  /** The server does the work, and the phone never hears of it. */
  losesAnswers: false,
  /** The server refuses every call, as it does when it is overloaded. */
  isBusy: false,
  requests: [] as { method: string; url: string; status?: number }[],
};

export const requestsTo = (path: string) =>
  network.requests.map(({ url }) => new URL(url)).filter(({ pathname }) => pathname === path);

export function exchange(method: string, url: string, headers: object, body?: string | Buffer) {
  return new Promise<{ status: number; headers: object; body: string }>((resolve, reject) => {
    request(url, { method, headers: { ...headers }, agent: false }, (response) => {
      text(response).then(
        (answer) => resolve({ status: response.statusCode, headers: response.headers, body: answer }),
        reject,
      );
    })
      .on("error", reject)
      .end(body);
  });
}

/** As the phone does: it reads each part's file, and Android refuses any other content type. */
function multipart(form, headers: Record<string, string>) {
  const type = headers["content-type"] ?? "multipart/form-data";
  if (!type.startsWith("multipart/")) throw new Error(`multipart != ${type}`);
  headers["content-type"] = `${type}; boundary=${BOUNDARY}`;
  const parts = form.getParts().flatMap((part) => {
    const lines = Object.entries(part.headers).map(([name, value]) => `${name}: ${value}\r\n`);
    return [`--${BOUNDARY}\r\n${lines.join("")}\r\n`, readFileSync(fileURLToPath(part.uri)), "\r\n"];
  });
  return Buffer.concat([...parts, `--${BOUNDARY}--\r\n`].map((chunk) => Buffer.from(chunk)));
}

async function send(method: string, url: string, headers: Record<string, string>, data) {
  if (!network.isUp) throw new Error("The network is down.");
  if (!url.startsWith(`${process.env.EXPO_PUBLIC_API_URL}/`)) throw new Error(`Not the test server: ${url}`);
  const body = data?.getParts ? multipart(data, headers) : (data ?? undefined);
  if (network.isCaptive)
    return { status: 200, headers: { "content-type": "text/html" }, body: "<h1>Log in</h1>" };
  if (network.isBusy) {
    const error = { code: "server_busy", message: "We're very busy right now." };
    const busyHeaders = { "content-type": "application/json", "retry-after": "30" };
    return { status: 503, headers: busyHeaders, body: JSON.stringify({ error }) };
  }
  const answer = await exchange(method, url, headers, body);
  if (network.losesAnswers) throw new Error("The answer was lost.");
  return answer;
}

const events = new EventEmitter().setMaxListeners(0);
let lastId = 0;

/** The native half of React Native's XMLHttpRequest, so that axios and FormData run as they do on a phone. */
export const nativeNetworking = {
  addListener(name: string, listener: (event: unknown[]) => void) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
  sendRequest(method, _name, url, headers, data, _type, _incremental, _timeout, onCreated) {
    const id = ++lastId;
    const sent: (typeof network.requests)[number] = { method, url };
    network.requests.push(sent);
    onCreated(id);
    void asNativeWork(
      send(method, url, { ...headers }, data).then(
        (answer) => {
          sent.status = answer.status;
          events.emit("didReceiveNetworkResponse", [id, answer.status, answer.headers, url]);
          events.emit("didReceiveNetworkData", [id, answer.body]);
          events.emit("didCompleteNetworkResponse", [id, "", false]);
        },
        (error) => events.emit("didCompleteNetworkResponse", [id, error.message, false]),
      ),
    );
  },
  abortRequest: () => undefined,
};
