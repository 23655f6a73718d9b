import { milesBetween, type Point, type Radius } from "@student-deals/shared/rules/geo";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useDebouncedCallback } from "use-debounce";

import { timing } from "@/config";
import { type Box, boxToQuery, type Camera, cameraAround, screenOffset, type Size } from "@/utils/camera";

const WIDEST_MILES = 25;
const CLOSEST_MILES = 0.2;
/** Past this many restaurants, a new search opens on the nearest ones instead of on one big cluster. */
const RESTAURANTS_IN_FIRST_VIEW = 25;
const AWAY_POINTS = 80;

/** Where the map looks, and the box that it asks pins for once a pan has rested. */
export function useMapCamera(
  centre: Point,
  radius: Radius,
  size: Size,
  moveCanvas: (camera: Camera) => void,
) {
  const wholeRadius = () => cameraAround(centre, radius === "all" ? WIDEST_MILES : radius, size);
  const [camera, setCamera] = useState(wholeRadius);
  const [rested, setRested] = useState<{ box: Box; pans: number }>(() => ({
    box: boxToQuery(camera, size),
    pans: 0,
  }));
  const mayCloseIn = useRef(true);

  const rest = useDebouncedCallback(
    (at: Camera) => setRested(({ pans }) => ({ box: boxToQuery(at, size), pans: pans + 1 })),
    timing.panSettleMs,
  );

  const isAwayFrom = (point: Point, from: Camera, points: number) => {
    const { x, y } = screenOffset(from, point);
    return Math.hypot(x, y) > points;
  };

  // A new search asks for its own box at once, without waiting for the map to get there.
  const [search, setSearch] = useState({ centre, radius, target: camera });
  if (search.centre !== centre || search.radius !== radius) {
    const staysPut = search.radius === radius && !isAwayFrom(centre, camera, 2);
    const target = staysPut ? camera : wholeRadius();
    setSearch({ centre, radius, target });
    setRested({ box: boxToQuery(target, size), pans: rested.pans });
  }
  const searched = useRef(search);
  const follow = useEffectEvent(() => {
    if (searched.current === search) return;
    const moves = search.target !== camera;
    mayCloseIn.current = moves && searched.current.radius === search.radius;
    searched.current = search;
    rest.cancel();
    if (moves) moveCanvas(search.target);
  });
  useEffect(() => follow(), [search]);

  return {
    camera,
    ...rested,
    isAwayFromCentre: isAwayFrom(centre, camera, AWAY_POINTS),
    settle: (at: Camera) => {
      // The phone's map also reports where it starts, and a resize reports without moving.
      if (Math.abs(at.zoom - camera.zoom) < 0.1 && !isAwayFrom(at, camera, 1)) return;
      if (Math.abs(at.zoom - search.target.zoom) > 0.5 || isAwayFrom(at, search.target, 8))
        mayCloseIn.current = false;
      setCamera(at);
      rest(at);
    },
    /** Call with a search's first pins. Does nothing once the student has moved the map. */
    closeInOn: (points: Point[]) => {
      if (!mayCloseIn.current) return;
      mayCloseIn.current = false;
      const miles = points.map((point) => milesBetween(centre, point)).sort((a, b) => a - b)[
        RESTAURANTS_IN_FIRST_VIEW
      ];
      const closer =
        miles === undefined ? search.target : cameraAround(centre, Math.max(miles, CLOSEST_MILES), size);
      if (closer.zoom > search.target.zoom) moveCanvas(closer);
    },
  };
}
