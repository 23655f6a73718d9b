import type { Area, Pin } from "@student-deals/shared/contracts/finding";
import type { Point } from "@student-deals/shared/rules/geo";
import { NO_PRICE } from "@student-deals/shared/rules/ranking";
import Supercluster from "supercluster";

import { type Box, type Camera, cameraMovedBy, MAX_ZOOM, screenOffset, TILE_POINTS } from "./camera";

export const CLUSTER_RADIUS_POINTS = 50;
/** From here a cluster's places are a short walk apart, so a few of them can stand behind one offer. */
export const STREET_ZOOM = 14;
export const FEW_PLACES = 8;

const WHOLE_WORLD: Box = [-180, -90, 180, 90];
const LARGEST_SHARE_AFTER_TAP = 0.7;
/** Up to this many, one tap zooms all the way to named offers. It aims low, as touching clusters merge again. */
const DOWNTOWN_PLACES = 50;

interface Totals {
  /** Deals, not restaurants. */
  count: number;
  /** Infinity with a counted area among them, which does not say. */
  places: number;
  lowestPriceCents: number | null;
  /** The restaurant with the best offer. */
  best?: Pin;
}

/** One restaurant, or all that are too close to tell apart. */
export interface Cluster extends Point, Totals {
  members: () => (Pin | Area)[];
}

export const isPin = (point: object): point is Pin => "restaurantId" in point;

export const isQuiet = ({ isOnNow, isStale }: Pick<Pin, "isOnNow" | "isStale">) => !isOnNow || isStale;

/** As within a restaurant: on now first, then cheapest. */
export const betterOffer = (a: Pin, b: Pin) =>
  Number(b.isOnNow) - Number(a.isOnNow) ||
  (a.priceCents ?? NO_PRICE) - (b.priceCents ?? NO_PRICE) ||
  Number(a.isStale) - Number(b.isStale) ||
  (a.restaurantId < b.restaurantId ? -1 : 1);

const totalsOf = (point: Pin | Area): Totals => ({
  count: point.count,
  lowestPriceCents: point.lowestPriceCents,
  ...(isPin(point) ? { places: 1, best: point } : { places: Infinity }),
});

function addTo(total: Totals, { count, places, lowestPriceCents, best }: Totals) {
  total.count += count;
  total.places += places;
  if ((lowestPriceCents ?? NO_PRICE) < (total.lowestPriceCents ?? NO_PRICE))
    total.lowestPriceCents = lowestPriceCents;
  if (best && (!total.best || betterOffer(best, total.best) < 0)) total.best = best;
}

/** It stands where the first does. */
export function mergeClusters(first: Cluster, others: Cluster[]): Cluster {
  if (others.length === 0) return first;
  const merged = { ...first, members: () => [first, ...others].flatMap(({ members }) => members()) };
  for (const other of others) addTo(merged, other);
  return merged;
}

/** Gives the clusters in a box, at a whole zoom. */
export type ClusterIndex = (zoom: number, box: Box) => Cluster[];

function clusterAt(zoom: number, points: (Pin | Area)[]) {
  return new Supercluster<Pin | Area, Totals>({
    minZoom: zoom,
    maxZoom: zoom,
    radius: CLUSTER_RADIUS_POINTS,
    extent: TILE_POINTS,
    map: totalsOf,
    reduce: addTo,
  }).load(
    points.map((point) => ({
      type: "Feature",
      properties: point,
      geometry: { type: "Point", coordinates: [point.lng, point.lat] },
    })),
  );
}

/** Building an index is the slow part, so each zoom level is clustered only when it is first shown. */
export function indexPins(points: (Pin | Area)[]): ClusterIndex {
  const byZoom: Partial<Record<number, ReturnType<typeof clusterAt>>> = {};
  return (zoom, box) => {
    const clusters = (byZoom[zoom] ??= clusterAt(zoom, points));
    return clusters.getClusters(box, zoom).map(({ geometry, properties }): Cluster => {
      const [lng = 0, lat = 0] = geometry.coordinates;
      if (!("cluster_id" in properties))
        return { lat, lng, ...totalsOf(properties), members: () => [properties] };
      const { count, places, lowestPriceCents, best, cluster_id } = properties;
      const members = () => clusters.getLeaves(cluster_id, Infinity).map((leaf) => leaf.properties);
      return { lat, lng, count, places, lowestPriceCents, best, members };
    });
  };
}

export const namesOffer = ({ places }: Totals, zoom: number) =>
  places === 1 || (places <= FEW_PLACES && Math.round(zoom) >= STREET_ZOOM);

/** The first zoom that breaks up most of a cluster, if any splits it at all. */
function zoomToSplit(members: (Pin | Area)[], zoom: number): number | undefined {
  const index = indexPins(members);
  const largestAt = (closer: number) =>
    Math.max(...index(closer, WHOLE_WORLD).map((part) => part.members().length));
  const core = largestAt(MAX_ZOOM);
  // Zooming only until one restaurant splits off would take too many taps.
  const share = members.length * LARGEST_SHARE_AFTER_TAP;
  const goal = Math.max(core, members.length <= DOWNTOWN_PLACES ? Math.min(share, FEW_PLACES / 2) : share);
  for (let closer = zoom + 1; closer <= MAX_ZOOM && core < members.length; closer++) {
    if (largestAt(closer) <= goal) return closer;
  }
}

/** Looks at the middle of the box around a cluster's members. */
function cameraOver(cluster: Point, members: Point[], zoom: number): Camera {
  const camera = { lat: cluster.lat, lng: cluster.lng, zoom };
  const offsets = members.map((member) => screenOffset(camera, member));
  const middle = (along: number[]) => (Math.min(...along) + Math.max(...along)) / 2;
  return cameraMovedBy(camera, middle(offsets.map(({ x }) => x)), middle(offsets.map(({ y }) => y)));
}

/**
 * A tap zooms into a cluster that can split. It opens the places, best offer first, of one that cannot, and of
 * one that names an offer, so that what was tapped is always the next thing seen.
 */
export function tapOutcome(cluster: Cluster, zoom: number): { pins?: Pin[]; camera?: Camera } {
  const [members, whole] = [cluster.members(), Math.round(zoom)];
  const at = (closer: number) => cameraOver(cluster, members, Math.min(MAX_ZOOM, closer));
  if (members.length === 1 && !cluster.best) return { camera: at(whole + 2) };
  const closer = zoomToSplit(members, whole);
  const pins = members.filter(isPin).sort(betterOffer);
  if (closer === undefined) return { pins };
  return namesOffer(cluster, zoom) ? { pins, camera: at(whole + 1) } : { camera: at(closer) };
}
