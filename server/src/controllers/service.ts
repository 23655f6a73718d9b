import type { serviceApi } from "@student-deals/shared/contracts/service";
import { sql } from "drizzle-orm";

import { notFound } from "../errors";
import { describeMaps, readSheets } from "../models/maps/streetMaps";
import type { Viewer } from "../models/visibility";
import { basemapTile, isTile } from "../services/geography/basemap";
import type { Controller } from "./types";

type Api = typeof serviceApi;

export const health: Controller<Api["health"], Viewer> = async ({ context }) => {
  await context.db.execute(sql`select 1`);
  await context.photos.check();
  return { ok: true };
};

export const settings: Controller<Api["settings"], Viewer> = async ({ context }) => {
  const { googleClientIds, studentEmailDomains, mapTileUrl, contactEmail, demoCampus } = context.settings;
  return {
    publicUrl: context.publicUrl,
    googleClientId: googleClientIds[0] ?? null,
    studentEmailDomains,
    mapTileUrl,
    contactEmail,
    demoCampus,
    ...(await describeMaps(context.db)),
  };
};

export const basemap: Controller<Api["basemap"], Viewer> = async ({ context, path, query, response }) => {
  const toNumber = (part: string) => (/^\d{1,9}$/.test(part) ? Number(part) : NaN);
  const tile = { z: toNumber(path.z), x: toNumber(path.x), y: toNumber(path.y) };
  if (!isTile(tile)) throw notFound("tile");
  const svg = basemapTile(tile, await readSheets(context.db, tile));
  // An import changes the version. A release may redraw the tiles without one, so they still expire.
  const lifetime = query.v ? "max-age=604800" : "no-cache";
  response.set("Cache-Control", `public, ${lifetime}`).type("svg").send(svg);
};
