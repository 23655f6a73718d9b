import { promisify } from "node:util";

import { PHOTO_LIMITS } from "@student-deals/shared/rules/limits";
import express, { type Request, type Response } from "express";
import multer, { MulterError } from "multer";

import { fieldsOf } from "../services/fieldsOf";
import { badInput, Refusal } from "../services/refusal";

const MAX_JSON_KB = 128;
const FORM_OVERHEAD_BYTES = 16 * 1024;

const parseJson = promisify<Request, Response>(express.json({ limit: `${MAX_JSON_KB}kb` }));
const parseForm = promisify(
  multer({ limits: { fileSize: PHOTO_LIMITS.bytes, files: 1, fields: 10, fieldSize: 1024 } }).single("photo"),
);

export async function readJsonBody(request: Request, response: Response): Promise<unknown> {
  await parseJson(request, response).catch((error: unknown) => {
    throw fieldsOf(error).status === 413
      ? new Refusal(413, "too_large", `The request can be at most ${MAX_JSON_KB} KB.`)
      : badInput(undefined, "The request's body is not valid JSON.");
  });
  if (request.body === undefined)
    throw badInput(undefined, "Send a JSON body, with Content-Type: application/json.");
  return request.body;
}

const photoTooLarge = () =>
  new Refusal(413, "too_large", `The photo can be at most ${PHOTO_LIMITS.bytes / 2 ** 20} MB.`, {
    field: "photo",
  });
const noPhoto = () => badInput("photo", 'Send one JPEG in the multipart field "photo".');

export async function readPhotoBody(request: Request, response: Response): Promise<Buffer> {
  if (Number(request.get("Content-Length")) > PHOTO_LIMITS.bytes + FORM_OVERHEAD_BYTES) throw photoTooLarge();
  await parseForm(request, response).catch((error: unknown) => {
    throw error instanceof MulterError && error.code === "LIMIT_FILE_SIZE" ? photoTooLarge() : noPhoto();
  });
  if (!request.file) throw noPhoto();
  return request.file.buffer;
}
