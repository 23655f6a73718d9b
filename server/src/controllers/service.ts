import type { serviceApi } from "@student-deals/shared/contracts/service";
import { sql } from "drizzle-orm";

import { notFound } from "../errors";
import type { Viewer } from "../models/visibility";
import { basemapTile } from "../services/geography/basemap";
import type { Controller } from "./types";

type Api = typeof serviceApi;

export const health: Controller<Api["health"], Viewer> = async ({ context }) => {
  await context.db.execute(sql`select 1`);
  return { ok: true };
};

export const settings: Controller<Api["settings"], Viewer> = ({ context }) => {
  const { googleClientIds, mapTileUrl, demoCampus } = context.settings;
  return { publicUrl: context.publicUrl, googleClientId: googleClientIds[0] ?? null, mapTileUrl, demoCampus };
};

export const basemap: Controller<Api["basemap"], Viewer> = ({ path: { z, x, y }, response }) => {
  const tile =
    [z, x, y].every((part) => /^\d{1,9}$/.test(part)) && basemapTile(Number(z), Number(x), Number(y));
  if (!tile) throw notFound("tile");
  // A release may redraw the tiles under the same addresses.
  response.set("Cache-Control", "public, max-age=604800").type("svg").send(tile);
};
