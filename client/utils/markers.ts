// Which markers a view has, and where their labels go. Phones and the web only draw the result.
import type { Pin } from "@student-deals/shared/contracts/finding";
import { isInBox, type Point } from "@student-deals/shared/rules/geo";

import { boxInView, type Camera, MAX_ZOOM, MIN_ZOOM, screenOffset, type Size, TILE_POINTS } from "./camera";
import { betterOffer, type Cluster, type ClusterIndex, mergeClusters, namesOffer } from "./clusters";
import { controlRects, overlaps, type Rect } from "./mapControls";
import { labelText, textWidth } from "./markerText";

export const MAX_MARKERS = 150;
export const MARKER_POINTS = 44;
export const LABEL_STYLE = { titleSize: 13, detailSize: 11, padding: 10 };

const OFFSCREEN_MARGINS = [TILE_POINTS / 2, MARKER_POINTS / 2];
/** The least fits "From $10.50". A longer name is cut rather than let it crowd out other offers. */
const DETAIL_WIDTHS = { least: 66, most: 84 };
const CENTRE_DOT = { width: 16, height: 16 };
const SIDES = [1, -1] as const;

export interface MarkerLabel {
  title: string;
  detail: string;
  width: number;
  /** 1 is to the right of the disc, and -1 to its left. */
  side: (typeof SIDES)[number];
}

/** A disc at the position, and beside it a label where there is room. */
export interface MapMarker extends Cluster {
  /** Stays the same across pans and refreshes, so that a marker is not drawn again. */
  key: string;
  label?: MarkerLabel;
}

export interface MapView {
  camera: Camera;
  size: Size;
  /** Nothing is drawn under these. */
  controls?: Rect[];
  /** No label covers the search centre's dot. */
  centre?: Point;
}

/** Gives up the off-screen margin first, then detail, until the clusters are few enough. */
function fewEnoughClusters(index: ClusterIndex, { camera, size }: MapView) {
  // A pinch on a phone can go past MAX_ZOOM.
  for (let zoom = Math.min(MAX_ZOOM, Math.round(camera.zoom)); zoom >= MIN_ZOOM; zoom--) {
    for (const margin of OFFSCREEN_MARGINS) {
      const clusters = index(zoom, boxInView(camera, size, margin));
      if (clusters.length <= MAX_MARKERS) return clusters;
    }
  }
  return index(MIN_ZOOM - 1, boxInView(camera, size));
}

const discAt = (camera: Camera, point: Point): Rect => ({
  ...screenOffset(camera, point),
  width: MARKER_POINTS,
  height: MARKER_POINTS,
});

/** How far the middle of a whole marker lies to the right of its position. */
export const labelShift = (label?: Pick<MarkerLabel, "width" | "side">) =>
  label ? (label.side * label.width) / 2 : 0;

const withLabel = (disc: Rect, label?: Pick<MarkerLabel, "width" | "side">): Rect => ({
  x: disc.x + labelShift(label),
  y: disc.y,
  width: disc.width + (label?.width ?? 0),
  height: disc.height,
});

export const markerRect = (marker: MapMarker, camera: Camera) =>
  withLabel(discAt(camera, marker), marker.label);

export function isOnScreen(point: Point, { camera, size }: MapView): boolean {
  const { x, y } = screenOffset(camera, point);
  return Math.abs(x) * 2 <= size.width && Math.abs(y) * 2 <= size.height;
}

function widthFor({ title, detail }: { title: string; detail: string }) {
  const { titleSize, detailSize, padding } = LABEL_STYLE;
  const detailWidth = Math.min(DETAIL_WIDTHS.most, textWidth(detail, detailSize));
  return Math.max(textWidth(title, titleSize), detailWidth, DETAIL_WIDTHS.least) + padding;
}

const keyOf = ({ best, lat, lng }: Cluster) => best?.restaurantId ?? `${lat.toFixed(6)},${lng.toFixed(6)}`;

const bestFirst = (a: Cluster, b: Cluster) =>
  a.best && b.best ? betterOffer(a.best, b.best) : Number(!!b.best) - Number(!!a.best) || b.count - a.count;

/**
 * Places the best offers first. A label goes to the side where it covers the fewest others, and at street zooms
 * it may take in a few that it does cover, since a named offer says more than two bare discs.
 */
export function markersInView(index: ClusterIndex, view: MapView): MapMarker[] {
  const { camera, size, controls = [], centre } = view;
  const taken = [...controls];
  const dot = centre && { ...screenOffset(camera, centre), ...CENTRE_DOT };
  let waiting = fewEnoughClusters(index, view)
    .sort(bestFirst)
    .map((cluster) => ({ cluster, disc: discAt(camera, cluster) }))
    .filter(({ disc }) => !controls.some((control) => overlaps(control, disc)));

  function placing(first: Cluster, disc: Rect, label?: Pick<MarkerLabel, "width" | "side">) {
    const rect = withLabel(disc, label);
    const covered = waiting.filter((other) => overlaps(other.disc, rect)).map(({ cluster }) => cluster);
    return { rect, label, covered, cluster: mergeClusters(first, covered) };
  }

  function labelled(first: Cluster, bare: ReturnType<typeof placing>) {
    const text = labelText(bare.cluster, camera.zoom);
    if (!text) return;
    const width = widthFor(text);
    const coversDot = (rect: Rect) => dot && overlaps(dot, rect) && !overlaps(dot, bare.rect);
    const isInside = (x: number) => Math.abs(x) * 2 <= size.width;
    function hasRoom(side: MarkerLabel["side"]) {
      const rect = withLabel(bare.rect, { width, side });
      const crossesEdge = isInside(rect.x + (side * rect.width) / 2) !== isInside(bare.rect.x);
      return !crossesEdge && !coversDot(rect) && !taken.some((other) => overlaps(other, rect));
    }
    return SIDES.filter(hasRoom)
      .map((side) => placing(first, bare.rect, { width, side }))
      .filter(
        ({ covered, cluster }) => covered.length === bare.covered.length || namesOffer(cluster, camera.zoom),
      )
      .sort((a, b) => a.cluster.places - b.cluster.places)[0];
  }

  const markers: MapMarker[] = [];
  for (let next = waiting.shift(); next; next = waiting.shift()) {
    const bare = placing(next.cluster, next.disc);
    const { rect, label, covered, cluster } = labelled(next.cluster, bare) ?? bare;
    const text = label && labelText(cluster, camera.zoom);
    markers.push({ ...cluster, key: keyOf(cluster), label: text && { ...label, ...text } });
    taken.push(rect);
    if (covered.length > 0) waiting = waiting.filter((other) => !covered.includes(other.cluster));
  }
  return markers;
}

/** The markers, and the pins that none in sight stands for. The button that lists those needs room too. */
export function layOutMap(index: ClusterIndex, pins: Pin[], view: MapView, searchArea: boolean) {
  const layOut = (hasButton: boolean) => {
    const controls = controlRects(view.size, { searchArea, offScreen: hasButton });
    const markers = markersInView(index, { ...view, controls });
    return { markers, controls, inSight: markers.filter((marker) => isOnScreen(marker, view)) };
  };
  const placesIn = (markers: MapMarker[]) => markers.reduce((sum, { places }) => sum + places, 0);
  const box = boxInView(view.camera, view.size, MARKER_POINTS);
  // A pin far outside settles it without laying out twice.
  const plain = pins.every((pin) => isInBox(pin, box)) && layOut(false);
  if (plain && placesIn(plain.inSight) >= pins.length) return { ...plain, offScreen: [] };

  const { inSight, ...layout } = layOut(true);
  const seen = new Set(inSight.flatMap(({ members }) => members()));
  return { ...layout, offScreen: pins.filter((pin) => !seen.has(pin)) };
}
