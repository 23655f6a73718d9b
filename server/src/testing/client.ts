import { randomUUID } from "node:crypto";

import type { Endpoint } from "@student-deals/shared/contracts/endpoint";
import { type Deal, errorBody } from "@student-deals/shared/contracts/shapes";
import sharp from "sharp";
import supertest from "supertest";

import { endpointAt } from "./endpoints";

export const CAMPUS = { lat: 42.278, lng: -83.738 };

export const blankImage = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: "orange" } });

/** Keys in order, so that two values can be compared as text. */
const canonical = (value: unknown) =>
  JSON.stringify(value, (_key, part: unknown) =>
    part && typeof part === "object" && !Array.isArray(part)
      ? Object.fromEntries(Object.entries(part).sort(([a], [b]) => a.localeCompare(b)))
      : part,
  );

/** Every answer in every test must fit its contract, and hold nothing more. */
function checkContract(endpoint: Endpoint | undefined, { status, body }: supertest.Response) {
  const schema = status >= 400 ? errorBody : status < 300 ? endpoint?.response : undefined;
  if (schema && canonical(schema.parse(body)) !== canonical(body)) {
    throw new Error(`The answer has fields that its contract lacks: ${JSON.stringify(body)}`);
  }
}

/** Calls the API as one person. Each request is a supertest `Test`. */
export function createClient(url: string, headers: Record<string, string> = {}) {
  const send = (method: Endpoint["method"], path: string, body?: object) =>
    supertest(url)
      [method](path)
      .set(headers)
      .send(body)
      .expect((response) => checkContract(endpointAt(method, path), response));

  const upload = (bytes: Buffer) => send("post", "/photos").attach("photo", bytes, "photo.jpg");
  const newPhotoKey = async (): Promise<string> =>
    (await upload(await blankImage().jpeg().toBuffer()).expect(201)).body.photoKey;

  /** A valid body for `POST /deals`, at a restaurant of its own unless the fields name one. */
  const draft = async (fields: object = {}) => ({
    photoKey: await newPhotoKey(),
    title: "Two tacos for $3",
    category: "food",
    ...(!("restaurantId" in fields) && { restaurant: { name: `Place ${randomUUID()}`, ...CAMPUS } }),
    ...fields,
  });

  return {
    send,
    upload,
    newPhotoKey,
    draft,
    get: (path: string, query: object = {}) => send("get", path).query(query),
    post: (path: string, body?: object) => send("post", path, body),
    put: (path: string) => send("put", path),
    patch: (path: string, body: object) => send("patch", path, body),
    delete: (path: string) => send("delete", path),
    /** The body of a GET that must succeed. */
    read: async (path: string, query: object = {}) => (await send("get", path).query(query).expect(200)).body,
    postDeal: async (fields?: object): Promise<Deal> =>
      (await send("post", "/deals", await draft(fields)).expect(201)).body.deal,
    vote: (deal: { id: string }, kind: string) => send("post", `/deals/${deal.id}/votes`, { kind }),
    report: (deal: { id: string }, note?: string) =>
      send("post", "/reports", { dealId: deal.id, reason: "fake", note }),
  };
}

export type Client = ReturnType<typeof createClient>;

/** Every page of a list. */
export async function readAllPages(client: Client, path: string, query: object = {}) {
  const pages = [await client.read(path, query)];
  while (pages.at(-1).nextCursor)
    pages.push(await client.read(path, { ...query, cursor: pages.at(-1).nextCursor }));
  return pages;
}
