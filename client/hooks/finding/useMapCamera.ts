import type { Area, Pin } from "@student-deals/shared/contracts/finding";
import { milesBetween, type Point, type Radius } from "@student-deals/shared/rules/geo";
import { useEffect, useEffectEvent, useState } from "react";
import { useDebouncedCallback } from "use-debounce";

import { timing } from "@/config";
import { type Box, boxToQuery, type Camera, cameraAround, pointsApart, type Size } from "@/utils/camera";
import { isOnScreen } from "@/utils/markers";
import { openingView } from "@/utils/openingView";

import { useMovingCamera } from "./useMovingCamera";

const WIDEST_MILES = 25;
/** A new device position this near the last one does not disturb the map. */
const DRIFT_MILES = 0.25;
const OFF_CENTRE_POINTS = 80;

/**
 * The camera that follows a search, and the box that it asks pins for once panning stops. The first question has
 * no box, and is for the whole radius. If it has been answered already, the camera starts on those `firstPoints`.
 */
export function useMapCamera(
  centre: Point,
  radius: Radius,
  size: Size,
  firstPoints: (Pin | Area)[],
  askFor: (box: Box) => void,
) {
  const wholeRadius = () => cameraAround(centre, radius === "all" ? WIDEST_MILES : radius, size);
  const moving = useMovingCamera(() => openingView(firstPoints, wholeRadius(), size));
  const { camera, destination, moveTo, target } = moving;
  const [box, setBox] = useState(() => (radius === "all" ? boxToQuery(camera, size) : undefined));
  const [mayAutoZoom, setMayAutoZoom] = useState(firstPoints.length === 0);
  /** Where the app last showed the search from, which may lean away from its centre. */
  const [home, setHome] = useState<Point>(camera);
  const [search, setSearch] = useState({ centre, radius });

  const driftMiles = milesBetween(search.centre, centre);
  if (driftMiles > 0 || search.radius !== radius) {
    setSearch({ centre, radius });
    const isInPlace = driftMiles < DRIFT_MILES || pointsApart(camera, centre) < 1;
    if (driftMiles >= DRIFT_MILES) setHome(centre);
    if (search.radius !== radius || !isInPlace) {
      const whole = wholeRadius();
      moveTo(whole);
      // Asked for at once, without waiting for the map to get there.
      setBox(boxToQuery(whole, size));
      setMayAutoZoom(search.radius === radius);
    }
  }

  const rest = useDebouncedCallback((at: Camera) => {
    const reached = boxToQuery(at, size);
    // Without waiting for a render, and also when the pan stayed within the same box.
    askFor(reached);
    setBox(reached);
  }, timing.panSettleMs);
  // A map that started close in needs only the pins around it from then on.
  const narrowBox = useEffectEvent(() => camera.zoom > wholeRadius().zoom && rest(camera));
  useEffect(() => void narrowBox(), []);

  const isOffCentre = [centre, home].every((point) => pointsApart(camera, point) > OFF_CENTRE_POINTS);
  return {
    ...moving,
    box,
    isOffCentre,
    /** For making room for a sheet, which is no reason to offer another search. */
    nudgeTo: (to: Camera) => {
      if (!isOffCentre) setHome(to);
      moveTo(to);
    },
    settle: (at: Camera) => {
      const hasMoved = moving.settle(at);
      if (!hasMoved) return;
      const isByHand = Math.abs(at.zoom - destination.zoom) > 0.5 || pointsApart(destination, at) > 8;
      if (isByHand) setMayAutoZoom(false);
      rest(at);
      // Only a hand may go on moving.
      if (!isByHand) rest.flush();
    },
    /** For "Near me" when the search was there already, so that nothing else would move the map. */
    recentreOn: ({ lat, lng }: Point) => {
      if (milesBetween(centre, { lat, lng }) < DRIFT_MILES)
        moveTo({ lat, lng, zoom: Math.max(target().zoom, wholeRadius().zoom) });
    },
    /**
     * Opens a new search on its offers, unless the student has moved the map since. After a change of filters,
     * the map moves only if it would be blank.
     */
    showMatches: (points: (Pin | Area)[], areFiltersNew: boolean) => {
      const isBlank = () => !points.some((point) => isOnScreen(point, { camera: target(), size }));
      if (!mayAutoZoom && !(areFiltersNew && isBlank())) return;
      setMayAutoZoom(false);
      const opening = openingView(points, wholeRadius(), size);
      setHome(opening);
      moveTo(opening);
    },
  };
}
