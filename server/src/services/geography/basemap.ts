import {
  BASE_TILE_EXTENT,
  MAX_BASE_ZOOM,
  pixelsPerMetre,
  readBaseTile,
  TILE_PX,
  type Layer,
  type Tile,
} from "./basemapData";
import { townLabels } from "./basemapLabels";
import { pixelBox, STREET_ZOOMS } from "./streetData";
import { LAND, WATER } from "./streetStyle";
import { drawStreets, type MapSheet } from "./streetTiles";

// The outlines can be a kilometre or two out. From city zooms on, the land therefore steps down into the water
// over that distance, and at street zooms no outline is drawn at all.
const SOFT_SHORE = { fromZoom: 9, metres: 1200, steps: 3 };
const PALER_WATER_BY_ZOOM: Record<number, string> = { 11: "#cae1ea", 12: "#d1e4ea", 13: "#dde9ea" };
const STREET_ZOOM = 14;
const GRID = { fromZoom: 10, stepPx: 32 };
// The US and world atlases disagree on the border by up to this much, which would show as a channel.
const BORDER_SEAM_METRES = 7000;

const BOUNDARIES = [
  { layer: "counties", colour: "#ded8c7", widthPx: 1, fromZoom: 6, toZoom: 11 },
  { layer: "states", colour: "#c9c2b2", widthPx: 1.1, fromZoom: 2, toZoom: 11 },
  { layer: "countries", colour: "#b7af9f", widthPx: 1.1, fromZoom: 0, toZoom: 8 },
] as const;

export function isTile({ z, x, y }: Tile): boolean {
  const isBelow = (value: number, limit: number) => Number.isInteger(value) && value >= 0 && value < limit;
  return isBelow(z, STREET_ZOOMS.last + 1) && isBelow(x, 2 ** z) && isBelow(y, 2 ** z);
}

/** A 512 px slippy-map tile as SVG: the bundled outlines, and over them any imported maps. */
export function basemapTile(tile: Tile, sheets: MapSheet[] = []): string {
  const { z } = tile;
  // Close up, an imported map names its own towns, clear of its other names.
  const selfNamed = z >= STREET_ZOOMS.firstNamed ? sheets.map(({ bounds }) => pixelBox(bounds, z)) : [];
  const base = baseTileHolding(tile);
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_PX}" height="${TILE_PX}" viewBox="0 0 ${TILE_PX} ${TILE_PX}">`,
    wholeTile(`fill="${LAND}"`),
    z < STREET_ZOOM ? geography(tile, base) : "",
    z >= GRID.fromZoom ? dotGrid() : "",
    sheets.length > 0 ? drawStreets(tile, sheets) : "",
    townLabels(tile, base.contents.towns ?? [], selfNamed),
    "</svg>",
  ].join("");
}

/** The base tile that holds a tile, which is one square of it when it is split `parts` ways across and down. */
function baseTileHolding({ z, x, y }: Tile) {
  const parts = 2 ** Math.max(0, z - MAX_BASE_ZOOM);
  const base = { z: Math.min(z, MAX_BASE_ZOOM), x: Math.floor(x / parts), y: Math.floor(y / parts) };
  return { ...base, parts, contents: readBaseTile(base) };
}

type HoldingTile = ReturnType<typeof baseTileHolding>;

const wholeTile = (attributes: string) => `<rect width="${TILE_PX}" height="${TILE_PX}" ${attributes}/>`;

/** Dots, as lines would pass for streets. */
function dotGrid(): string {
  const { stepPx } = GRID;
  const dot = `<circle cx="${stepPx / 2}" cy="${stepPx / 2}" r="1.2" fill="#6b6550" fill-opacity=".2"/>`;
  const pattern = `<pattern id="grid" width="${stepPx}" height="${stepPx}" patternUnits="userSpaceOnUse">${dot}</pattern>`;
  return pattern + wholeTile('fill="url(#grid)"');
}

function geography(tile: Tile, base: HoldingTile): string {
  const { z } = tile;
  const water = PALER_WATER_BY_ZOOM[z] ?? WATER;
  const { draw, metresToPx } = outlinePainter(tile, base);
  const fill = (layer: Layer, colour: string) => draw(layer, `fill="${colour}"`);
  const stroke = (layer: Layer, colour: string, widthPx: number, opacity = 1) =>
    draw(layer, `fill="none" stroke="${colour}" stroke-opacity="${opacity}"`, widthPx);
  const softShore = (layer: Layer) =>
    Array.from({ length: z >= SOFT_SHORE.fromZoom ? SOFT_SHORE.steps : 0 }, (_, step) => {
      const reach = metresToPx((SOFT_SHORE.metres * (step + 1)) / SOFT_SHORE.steps);
      // Each band covers those inside it, and these opacities add up to an even ramp.
      return stroke(layer, LAND, 2 * reach, Number((1 / (step + 2)).toFixed(3)));
    }).join("");

  return [
    wholeTile(`fill="${water}"`),
    fill("worldLand", LAND),
    softShore("worldLand"),
    stroke("usBorder", LAND, Math.max(1.5, metresToPx(BORDER_SEAM_METRES))),
    fill("greatLakes", water),
    softShore("greatLakes"),
    fill("usLand", LAND),
    softShore("usLand"),
    z < SOFT_SHORE.fromZoom ? fill("lakes", water) : "",
    ...BOUNDARIES.filter(({ fromZoom, toZoom }) => z >= fromZoom && z <= toZoom).map(
      ({ layer, colour, widthPx }) => stroke(layer, colour, widthPx),
    ),
  ].join("");
}

/** Draws layers of the base tile that holds `tile`, enlarged to fit. Each layer's path is written once. */
function outlinePainter({ z, x, y }: Tile, { parts, contents, ...base }: HoldingTile) {
  const scale = (parts * TILE_PX) / BASE_TILE_EXTENT;
  const transform = `translate(${-(x % parts) * TILE_PX} ${-(y % parts) * TILE_PX}) scale(${scale})`;
  const written = new Set<Layer>();

  function draw(layer: Layer, paint: string, strokePx = 0): string {
    const path = contents[layer];
    if (!path) return "";
    const definition = written.has(layer)
      ? ""
      : `<defs><path id="${layer}" transform="${transform}" stroke-linejoin="round" d="${path}"/></defs>`;
    written.add(layer);
    return `${definition}<use href="#${layer}" ${paint} stroke-width="${(strokePx / scale).toPrecision(4)}"/>`;
  }
  return { draw, metresToPx: (metres: number) => metres * pixelsPerMetre(z, (base.y + 0.5) / 2 ** base.z) };
}
