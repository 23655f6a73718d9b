import * as z from "zod";

import { endpoint } from "./endpoint";

/** The web map's own tiles: SVG, 512 px square, numbered like any slippy map. */
export const BASEMAP_TILE_PX = 512;

const campus = z.object({ name: z.string(), lat: z.number(), lng: z.number() });
const bounds = z.object({ west: z.number(), south: z.number(), east: z.number(), north: z.number() });

/** The server always sends the optional fields, but an answer that the app stored may be older than they are. */
const appSettings = z.object({
  publicUrl: z.string(),
  /** The first of `GOOGLE_CLIENT_IDS`, which the web app signs in with. */
  googleClientId: z.string().nullable(),
  /** Where a new student's email address must be. Empty when any will do. */
  studentEmailDomains: z.array(z.string()).default([]),
  mapTileUrl: z.string().nullable(),
  /** Where users can reach the operator. */
  contactEmail: z.string().nullable().default(null),
  /** Set in demo mode: where the sample deals are. */
  demoCampus: campus.nullable(),
  /** The main campus of each imported map. */
  campuses: z.array(campus).optional(),
  /** Where the tiles have streets from an imported map. */
  streetAreas: z.array(bounds).optional(),
  /** Changes with each import. */
  mapVersion: z.string().optional(),
});
export type AppSettings = z.infer<typeof appSettings>;

export const serviceApi = {
  health: endpoint({
    method: "get",
    path: "/health",
    summary: "200 when the database answers and photos can be saved",
    response: z.object({ ok: z.literal(true) }),
    status: 200,
  }),
  settings: endpoint({
    method: "get",
    path: "/app-settings",
    summary: "What the app needs to know of this server",
    response: appSettings,
    status: 200,
  }),
  basemap: endpoint({
    method: "get",
    path: "/basemap/:z/:x/:y",
    summary: "An SVG tile: streets where a map was imported, and elsewhere outlines and town names",
    query: z.object({
      /** The settings' `mapVersion`. With it, the tile may be kept for a week. */
      v: z.string().optional(),
    }),
    status: 200,
  }),
};
