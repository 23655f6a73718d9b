import type { Area, Pin } from "@student-deals/shared/contracts/finding";
import { useDeferredValue, useMemo } from "react";

import type { Camera } from "@/utils/camera";
import { indexPins, markersInView } from "@/utils/clusters";

import type { CanvasProps } from "./canvasProps";
import { MapCanvas } from "./MapCanvas";

interface ClusteredMapProps extends Omit<CanvasProps, "markers"> {
  points: (Pin | Area)[];
  camera: Camera;
}

/**
 * Renders markers at low priority, so that touches stay responsive. It must read no store or query:
 * a change in one during that render makes React redo it synchronously.
 */
export function ClusteredMap({ points, camera, ...canvas }: ClusteredMapProps) {
  const { size } = canvas;
  const drawnPoints = useDeferredValue(points);
  const drawnCamera = useDeferredValue(camera);
  const index = useMemo(() => indexPins(drawnPoints), [drawnPoints]);
  const markers = useMemo(() => markersInView(index, drawnCamera, size), [index, drawnCamera, size]);
  return <MapCanvas {...canvas} markers={markers} />;
}
