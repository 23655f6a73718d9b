import * as z from "zod";

import { endpoint } from "./endpoint";

/** The web map's own tiles: SVG, 512 px square, numbered like any slippy map. */
export const BASEMAP_TILE_PX = 512;

export const serviceApi = {
  health: endpoint({
    method: "get",
    path: "/health",
    summary: "200 when the database answers",
    response: z.object({ ok: z.literal(true) }),
    status: 200,
  }),
  settings: endpoint({
    method: "get",
    path: "/app-settings",
    summary: "What the app needs to know of this server",
    response: z.object({
      publicUrl: z.string(),
      /** The first of `GOOGLE_CLIENT_IDS`, which the web app signs in with. */
      googleClientId: z.string().nullable(),
      mapTileUrl: z.string().nullable(),
      /** Set in demo mode: where the sample deals are. */
      demoCampus: z.object({ name: z.string(), lat: z.number(), lng: z.number() }).nullable(),
    }),
    status: 200,
  }),
  basemap: endpoint({
    method: "get",
    path: "/basemap/:z/:x/:y",
    summary: "An SVG tile of land, county outlines and town names",
    status: 200,
  }),
};
