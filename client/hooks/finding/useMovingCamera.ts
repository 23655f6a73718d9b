import { useLayoutEffect, useRef, useState } from "react";

import { type Camera, pointsApart, withinZooms } from "@/utils/camera";

/**
 * Where a map is sent, and where it last rested, which is what markers are drawn for. A tap may come while the
 * map is still moving, so actions start from its `heading` instead.
 */
export function useMovingCamera(start: () => Camera) {
  const [destination, moveTo] = useState(start);
  const [camera, setCamera] = useState(destination);
  const course = useRef({ heading: destination, wasSent: false });
  useLayoutEffect(() => {
    if (course.current.heading !== destination) course.current = { heading: destination, wasSent: true };
  }, [destination]);

  return {
    camera,
    destination,
    moveTo,
    /** The destination until the map gets there; otherwise wherever the student has moved it so far. */
    heading: () => course.current.heading,
    zoomBy: (steps: number) => {
      const { heading } = course.current;
      moveTo({ ...heading, zoom: withinZooms(Math.round(heading.zoom) + steps) });
    },
    follow: (at: Camera) => {
      if (!course.current.wasSent) course.current.heading = at;
    },
    /** False if the map is where it was: the phone's also reports where it starts, and a resize reports too. */
    settle: (at: Camera) => {
      course.current = { heading: at, wasSent: false };
      const hasMoved = Math.abs(at.zoom - camera.zoom) >= 0.1 || pointsApart(camera, at) >= 1;
      if (hasMoved) setCamera(at);
      return hasMoved;
    },
  };
}
