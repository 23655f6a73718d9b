import type { Point, Radius } from "@student-deals/shared/rules/geo";

import type { Camera, Size } from "@/utils/camera";
import type { MapMarker } from "@/utils/clusters";

/** All that the phone's map and the web's must do. They only draw; everything else is shared. */
export interface CanvasProps {
  size: Size;
  /** The map goes here when this changes. It owns its camera otherwise, so a report never loops back into a move. */
  destination: Camera;
  markers: MapMarker[];
  selectedKey?: string;
  /** The search centre, and the radius drawn around it. */
  search?: { centre: Point; radius: Radius; isDevice: boolean };
  /** The operator's own tiles, on the web. */
  tileUrl?: string | null;
  /** Called all through a move, so it must not cause a render. */
  onMove: (camera: Camera) => void;
  onSettle: (camera: Camera) => void;
  onMarkerPress?: (marker: MapMarker) => void;
  onBackgroundPress?: () => void;
}
