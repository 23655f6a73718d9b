import { once } from "node:events";
import { request } from "node:http";
import { json } from "node:stream/consumers";

import { blankImage } from "../../server/src/testing/client";
import { peakMemory } from "./support/memory";
import { newStorage, startProcess } from "./support/processes";

const MB = 2 ** 20;
const FORM_START = '--edge\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n';
const BODIES = [
  { path: "/deals", type: "application/json", start: '{"title":"' },
  { path: "/photos", type: "multipart/form-data; boundary=edge", start: FORM_START },
];

/** Sends the start of a body that never ends, so only a server that stops reading can answer. */
async function sendEndlessBody(url, token, { path, type, start }, length) {
  const headers = {
    Authorization: `Bearer ${token}`,
    "Content-Type": type,
    ...(length && { "Content-Length": length }),
  };
  const sending = request(url + path, { method: "POST", headers, signal: AbortSignal.timeout(30_000) });
  sending.write(start + "x".repeat(3 * MB));
  const [response] = await once(sending, "response");
  const { error } = await json(response);
  sending.on("error", () => undefined).destroy();
  return [response.statusCode, error.message];
}

/** A tiny JPEG whose header claims other dimensions. */
async function jpegClaiming(side) {
  const jpeg = await blankImage().jpeg().toBuffer();
  const frame = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(side, frame + 5);
  jpeg.writeUInt16BE(side, frame + 7);
  return jpeg;
}

test("an oversized body is refused before it has all arrived, with or without a length", async () => {
  const server = await startProcess(await newStorage());
  const student = await server.signIn();
  for (const body of BODIES) {
    for (const length of [4096 * MB, undefined]) {
      expect(await sendEndlessBody(server.url, student.token, body, length)).toEqual([
        413,
        expect.stringMatching(/at most/),
      ]);
    }
  }
  await student.postDeal();
});

/** A server set up as in production, and how far its peak memory has risen since. */
async function watchedServer() {
  const storage = await newStorage();
  // The first start's migrations have a peak of their own, which would hide later ones.
  await (await startProcess(storage)).stop("SIGTERM");
  const server = await startProcess({ ...storage, MALLOC_ARENA_MAX: "2" });
  const student = await server.signIn();
  await student.postDeal();
  const before = peakMemory(server);
  return { student, rise: () => peakMemory(server) - before };
}

test("many huge images at once are refused without being decoded", async () => {
  const { student, rise } = await watchedServer();
  const sides = Array.from({ length: 24 }, (_, index) => 8000 + index * 2500);
  const answers = await Promise.all(
    sides.map(async (side) => student.upload(await jpegClaiming(side)).expect(413)),
  );
  for (const { body } of answers) expect(body.error.message).toMatch(/megapixels/);
  expect(rise()).toBeLessThan(150 * MB);
});

test("many of the costliest images that are allowed, all at once, keep memory capped", async () => {
  const { student, rise } = await watchedServer();
  const jpeg = await blankImage(4000, 2000)
    .jpeg({ progressive: true, chromaSubsampling: "4:4:4" })
    .toBuffer();
  await Promise.all(Array.from({ length: 20 }, () => student.upload(jpeg).expect(201)));
  expect(rise()).toBeLessThan(300 * MB);
});
