import type { Area, Pin } from "@student-deals/shared/contracts/finding";
import { milesBetween, type Point } from "@student-deals/shared/rules/geo";

import { type Camera, cameraAround, cameraMovedBy, screenOffset, type Size } from "./camera";
import { indexPins, namesOffer } from "./clusters";
import { controlRects } from "./mapControls";
import { isOnScreen, MARKER_POINTS, markersInView } from "./markers";

const CLOSEST_ZOOM = 17;
const PLACES_WEIGHED = 60;
const ENOUGH_OFFERS = 6;
/** A wider view is taken while it scores this share of the best. */
const GOOD_ENOUGH = 0.8;
/** The nearest match must be well inside the screen, and clear of the buttons. */
const ROOM_AROUND_NEAREST = 1.5;

export const nearestFirst = <Place extends Point>(places: Place[], to: Point) =>
  places
    .map((place) => ({ place, miles: milesBetween(to, place) }))
    .sort((a, b) => a.miles - b.miles)
    .map(({ place }) => place);

/** Moves towards the places within a screen of the centre, as far as keeps the centre in sight. */
function leanTowards(places: Point[], camera: Camera, { width, height }: Size): Camera {
  const near = places
    .map((place) => screenOffset(camera, place))
    .filter(({ x, y }) => Math.abs(x) < width && Math.abs(y) < height);
  const lean = (offsets: number[], extent: number) => {
    const reach = Math.max(0, extent / 2 - MARKER_POINTS);
    const mean = offsets.reduce((sum, offset) => sum + offset, 0) / (offsets.length || 1);
    return Math.max(-reach, Math.min(reach, mean));
  };
  return cameraMovedBy(
    camera,
    lean(
      near.map(({ x }) => x),
      width,
    ),
    lean(
      near.map(({ y }) => y),
      height,
    ),
  );
}

/**
 * Where a search opens: the view that names the most offers, which for a few scattered places is the `whole` radius.
 * It is wider than that only to reach the nearest match.
 */
export function openingView(points: (Pin | Area)[], whole: Camera, size: Size): Camera {
  const places = nearestFirst(points, whole).slice(0, PLACES_WEIGHED);
  const [nearest] = places;
  if (!nearest) return whole;
  if (!isOnScreen(nearest, { camera: whole, size }))
    return cameraAround(whole, milesBetween(whole, nearest) * ROOM_AROUND_NEAREST, size);

  const index = indexPins(places);
  const controls = controlRects(size, { offScreen: true });
  const cameras = [whole];
  for (let zoom = whole.zoom + 1; zoom <= CLOSEST_ZOOM; zoom++)
    cameras.push(leanTowards(places, { ...whole, zoom }, size));
  const views = cameras.map((camera) => {
    const view = { camera, size, controls, centre: whole };
    const inSight = markersInView(index, view).filter((marker) => isOnScreen(marker, view));
    const named = inSight.filter((marker) => marker.label && namesOffer(marker, camera.zoom));
    // A label for several places is worth less than a label for each, and a marker with no offer half of one.
    const score = inSight.reduce((sum, one) => sum + (named.includes(one) ? Math.sqrt(one.places) : 0.5), 0);
    return { camera, offers: Math.min(named.length, ENOUGH_OFFERS), score };
  });
  const mostOffers = Math.max(...views.map(({ offers }) => offers));
  const candidates = views.filter(({ offers }) => offers === mostOffers);
  const goal = Math.max(...candidates.map(({ score }) => score)) * GOOD_ENOUGH;
  return candidates.find(({ score }) => score >= goal)?.camera ?? whole;
}
