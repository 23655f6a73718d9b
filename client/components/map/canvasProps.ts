import type { AppSettings } from "@student-deals/shared/contracts/service";
import type { Point, Radius } from "@student-deals/shared/rules/geo";

import type { Camera, Size } from "@/utils/camera";
import type { Rect } from "@/utils/mapControls";
import type { MapMarker } from "@/utils/markers";

/** The props of both the native map and the web map. They only draw; the logic is shared. */
export interface CanvasProps {
  size: Size;
  /** The map goes here when this changes. Otherwise the map controls its own camera, so `onSettle` never causes a move. */
  destination: Camera;
  markers: MapMarker[];
  /** The buttons over the map, for labels of its own to avoid. */
  controls?: Rect[];
  selectedKey?: string;
  /** The search centre, and the radius drawn around it. */
  search?: { centre: Point; radius: Radius; isDevice: boolean };
  /** They say which tiles the web map has. */
  settings?: AppSettings;
  /** When this ends, the web map asks again for the tiles that failed. */
  isOffline?: boolean;
  /** Called all through a move, so it must not cause a render. */
  onMove: (camera: Camera) => void;
  onSettle: (camera: Camera) => void;
  onMarkerPress?: (marker: MapMarker) => void;
  onBackgroundPress?: () => void;
}
