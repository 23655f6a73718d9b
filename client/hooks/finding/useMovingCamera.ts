import { useLayoutEffect, useRef, useState } from "react";

import { type Camera, pointsApart, withinZooms } from "@/utils/camera";

/**
 * A map's camera. `destination` is where the app last sent it, and `camera` is where it last stopped, which
 * markers are drawn for. A tap may come while the map is moving, so actions start from `target()`.
 */
export function useMovingCamera(start: () => Camera) {
  const [destination, moveTo] = useState(start);
  const [camera, setCamera] = useState(destination);
  const motion = useRef({ target: destination, wasSent: false });
  useLayoutEffect(() => {
    if (motion.current.target !== destination) motion.current = { target: destination, wasSent: true };
  }, [destination]);

  return {
    camera,
    destination,
    moveTo,
    /** The destination until the map gets there; otherwise wherever the student has moved it so far. */
    target: () => motion.current.target,
    zoomBy: (steps: number) => {
      const { target } = motion.current;
      moveTo({ ...target, zoom: withinZooms(Math.round(target.zoom) + steps) });
    },
    follow: (at: Camera) => {
      if (!motion.current.wasSent) motion.current.target = at;
    },
    /** Returns whether the map really moved: it also reports its start, and each resize. */
    settle: (at: Camera) => {
      motion.current = { target: at, wasSent: false };
      const hasMoved = Math.abs(at.zoom - camera.zoom) >= 0.1 || pointsApart(camera, at) >= 1;
      if (hasMoved) setCamera(at);
      return hasMoved;
    },
  };
}
