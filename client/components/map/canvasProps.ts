import type { Point, Radius } from "@student-deals/shared/rules/geo";
import type { Ref } from "react";

import type { Camera, Size } from "@/utils/camera";
import type { MapMarker } from "@/utils/clusters";

export interface CanvasHandle {
  moveTo(camera: Camera): void;
}

/** All that the phone's map and the web's must do. They only draw; everything else is shared. */
export interface CanvasProps {
  ref?: Ref<CanvasHandle>;
  size: Size;
  /** Read once. The map owns its camera after that, so a report can never loop back into a move. */
  initialCamera: Camera;
  markers: MapMarker[];
  selectedKey?: string;
  /** The search centre, and the radius drawn around it. */
  search?: { centre: Point; radius: Radius; isDevice: boolean };
  /** The operator's own tiles, on the web. */
  tileUrl?: string | null;
  onSettle: (camera: Camera) => void;
  onMarkerPress?: (marker: MapMarker) => void;
  onBackgroundPress?: () => void;
}
