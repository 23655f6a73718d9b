import type { Bounds } from "@student-deals/shared/rules/geo";

export type Tags = Partial<Record<string, string>>;

export interface OsmNode {
  type: "node";
  id: number;
  lat: number;
  lon: number;
  tags?: Tags;
}

export interface OsmWay {
  type: "way";
  id: number;
  refs: number[];
  tags?: Tags;
}

export interface OsmRelation {
  type: "relation";
  id: number;
  members: { type: string; ref: number; role?: string }[];
  tags?: Tags;
}

export type OsmElement = OsmNode | OsmWay | OsmRelation;

/** Takes what a reader finds in a file. */
export interface OsmSink {
  bounds: (bounds: Bounds) => void;
  element: (element: OsmElement) => void;
  /** How many of the file's bytes have been read. */
  progress: (bytes: number) => void;
}

/** Its message ends the sentence "FILE ...". */
export class BadMap extends Error {}

export const cutShort = () => new BadMap("is cut short. Download it again.");

export const notAMap = () =>
  new BadMap("is not an OpenStreetMap extract. Give an .osm.pbf file, or the .osm file that Export saves.");
