import type { Request } from "express";

import type { Context } from "../context";
import { badInput, sessionEnded } from "../errors";
import { isUuid } from "../models/ids";
import { findSessionUser } from "../models/sessions";
import { asViewer, type Viewer } from "../models/visibility";

export function bearerTokenOf(request: Request): string {
  const token = /^Bearer +(\S+)$/i.exec(request.get("Authorization") ?? "")?.[1];
  if (!token) throw sessionEnded();
  return token;
}

/** A refused token is a 401 even where guests are welcome, so that the app learns of it. */
export async function identify(context: Context, request: Request): Promise<Viewer> {
  if (request.get("Authorization")) return asViewer(await findSessionUser(context, bearerTokenOf(request)));
  const deviceId = request.get("X-Device-Id")?.toLowerCase() || null;
  if (deviceId && !isUuid(deviceId)) throw badInput("X-Device-Id", "The device id must be a UUID.");
  return { user: null, deviceId };
}
