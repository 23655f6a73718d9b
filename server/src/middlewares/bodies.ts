import { promisify } from "node:util";

import { PHOTO_LIMITS } from "@student-deals/shared/rules/limits";
import express, { type Request, type Response } from "express";
import multer, { MulterError } from "multer";

import { badInput, RequestError } from "../errors";
import { asRecord } from "../utils/asRecord";

const MAX_JSON_KB = 128;
const FORM_OVERHEAD_BYTES = 16 * 1024;
const STALL_MS = 10_000;

const parseJson = promisify<Request, Response>(express.json({ limit: `${MAX_JSON_KB}kb` }));
const parseForm = promisify(
  multer({ limits: { fileSize: PHOTO_LIMITS.bytes, files: 1, fields: 10, fieldSize: 1024 } }).single("photo"),
);

const jsonTooLarge = () =>
  new RequestError(413, "too_large", `The request can be at most ${MAX_JSON_KB} KB.`);
const photoTooLarge = () =>
  new RequestError(413, "too_large", `The photo can be at most ${PHOTO_LIMITS.bytes / 2 ** 20} MB.`, {
    field: "photo",
  });
const noPhoto = () => badInput("photo", 'Send one JPEG in the multipart field "photo".');
const stalled = () =>
  new RequestError(408, "stalled", "Sending stopped partway. Check your connection and try again.");

/** Rejects as soon as the body passes the limit or stops coming. Both parsers would first wait for its end. */
const watchBody = (request: Request, maxBytes: number, tooLarge: () => RequestError) =>
  new Promise<never>((_resolve, reject) => {
    if (Number(request.get("Content-Length")) > maxBytes) reject(tooLarge());
    const stall = setTimeout(() => reject(stalled()), STALL_MS).unref();
    request.once("close", () => clearTimeout(stall));
    let bytes = 0;
    request.on("data", function count(chunk: Buffer) {
      stall.refresh();
      bytes += chunk.length;
      if (bytes <= maxBytes) return;
      request.off("data", count);
      reject(tooLarge());
    });
  });

export async function readJsonBody(request: Request, response: Response): Promise<unknown> {
  const parsing = parseJson(request, response).catch((error: unknown) => {
    throw asRecord(error).status === 413
      ? jsonTooLarge()
      : badInput(undefined, "The request's body is not valid JSON.");
  });
  await Promise.race([parsing, watchBody(request, MAX_JSON_KB * 1024, jsonTooLarge)]);
  if (request.body === undefined)
    throw badInput(undefined, "Send a JSON body, with Content-Type: application/json.");
  return request.body;
}

export async function readPhotoBody(request: Request, response: Response): Promise<Buffer> {
  const parsing = parseForm(request, response).catch((error: unknown) => {
    throw error instanceof MulterError && error.code === "LIMIT_FILE_SIZE" ? photoTooLarge() : noPhoto();
  });
  await Promise.race([parsing, watchBody(request, PHOTO_LIMITS.bytes + FORM_OVERHEAD_BYTES, photoTooLarge)]);
  if (!request.file) throw noPhoto();
  return request.file.buffer;
}
