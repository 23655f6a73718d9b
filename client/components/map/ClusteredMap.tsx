import type { Area, Pin } from "@student-deals/shared/contracts/finding";
import { useDeferredValue, useMemo } from "react";

import type { Camera } from "@/utils/camera";
import { indexPins, isPin } from "@/utils/clusters";
import { CONTROL_GUTTER, CONTROL_SIZES } from "@/utils/mapControls";
import { layOutMap } from "@/utils/markers";

import { Box } from "../bases/Box";
import type { CanvasProps } from "./canvasProps";
import { OffScreenButton } from "./MapButtons";
import { MapCanvas } from "./MapCanvas";

interface ClusteredMapProps extends Omit<CanvasProps, "markers" | "controls"> {
  points: (Pin | Area)[];
  camera: Camera;
  hasSearchAreaButton: boolean;
  /** Left out while a sheet covers the buttons. */
  onShowOffScreen?: (pins: Pin[]) => void;
}

/**
 * Renders markers at low priority, so that touches stay responsive. It must read no store or query:
 * a change in one during that render makes React redo it synchronously.
 */
export function ClusteredMap({
  points,
  camera,
  hasSearchAreaButton,
  onShowOffScreen,
  ...canvas
}: ClusteredMapProps) {
  const { size } = canvas;
  const centre = canvas.search?.centre;
  const drawnPoints = useDeferredValue(points);
  const drawnCamera = useDeferredValue(camera);
  const index = useMemo(() => indexPins(drawnPoints), [drawnPoints]);
  const pins = useMemo(() => drawnPoints.filter(isPin), [drawnPoints]);
  const { markers, controls, offScreen } = useMemo(
    () => layOutMap(index, pins, { camera: drawnCamera, size, centre }, hasSearchAreaButton),
    [index, pins, drawnCamera, size, centre, hasSearchAreaButton],
  );
  return (
    <>
      <MapCanvas {...canvas} markers={markers} controls={controls} />
      {onShowOffScreen && offScreen.length > 0 && (
        <Box
          className="absolute"
          style={{
            left: CONTROL_GUTTER,
            bottom: CONTROL_SIZES.credit.height,
            maxWidth: CONTROL_SIZES.offScreen.width,
          }}
        >
          <OffScreenButton places={offScreen.length} onPress={() => onShowOffScreen(offScreen)} />
        </Box>
      )}
    </>
  );
}
