import type { dealsApi } from "@student-deals/shared/contracts/deals";

import { readPhotoBody } from "../middlewares/bodies";
import { readDeal } from "../models/deals";
import { parseId } from "../models/ids";
import { checkPhotoAccess, uploadPhoto } from "../models/photos";
import { deleteDeal, editDeal, endDeal, postDeal, settlePost } from "../models/posting";
import type { Viewer } from "../models/visibility";
import { castVote } from "../models/votes";
import { photoFileName } from "../services/photos/photoStore";
import type { Controller } from "./types";

type Api = typeof dealsApi;

export const read: Controller<Api["read"], Viewer> = ({ context, caller, path }) =>
  readDeal(context, caller, parseId("deal", path.id));

export const post: Controller<Api["post"]> = ({ context, caller, body, request }) =>
  postDeal(context, caller, body, request.get("Idempotency-Key"));

export const settle: Controller<Api["settlePost"]> = ({ context, caller, body }) =>
  settlePost(context, caller, body.idempotencyKey);

export const edit: Controller<Api["edit"]> = ({ context, caller, path, body }) =>
  editDeal(context, caller, parseId("deal", path.id), body);

export const end: Controller<Api["end"]> = ({ context, caller, path }) =>
  endDeal(context, caller, parseId("deal", path.id));

export const remove: Controller<Api["delete"]> = ({ context, caller, path }) =>
  deleteDeal(context, caller, parseId("deal", path.id));

export const vote: Controller<Api["vote"]> = ({ context, caller, path, body, request }) =>
  castVote(context, caller, parseId("deal", path.id), body, request.get("Idempotency-Key"));

export const upload: Controller<Api["uploadPhoto"]> = async ({ context, caller, request, response }) =>
  uploadPhoto(context, caller, await readPhotoBody(request, response));

export const photo: Controller<Api["photo"], Viewer> = async ({ context, caller, path, query, response }) => {
  const { restricted } = await checkPhotoAccess(context, caller.user, path.photoKey);
  // A key's bytes never change. It is private because no shared cache may outlive a moderator's removal.
  response.set("Cache-Control", restricted ? "no-store" : "private, max-age=31536000, immutable");
  response.sendFile(photoFileName(path.photoKey, query.size ?? "full"), { root: context.photos.folder });
};
