import type { Point } from "@student-deals/shared/rules/geo";
import { divIcon, type Map as LeafletMap, type Marker, marker as createMarker } from "leaflet";
import { type ReactNode, useEffectEvent, useLayoutEffect, useRef } from "react";

import { MARKER_POINTS } from "@/utils/markers";

/** Leaflet repeats the world sideways; this is the copy of a point that is nearest the view. */
export const nearestCopy = ({ lat, lng }: Point, viewLng: number): Point => ({
  lat,
  lng: lng + 360 * Math.round((viewLng - lng) / 360),
});

interface LeafletMarkerProps {
  map: LeafletMap;
  at: Point;
  /** Without one the marker is decoration, and lies under the rest. */
  label?: string;
  /** How far the middle of the face lies to the right of the position. */
  shift?: number;
  onPress?: () => void;
  children: ReactNode;
}

/**
 * Draws React children as a Leaflet marker, so that both maps share one marker face. React renders the face
 * here and Leaflet moves the element into its pane. A portal would add over a hundred listeners per marker.
 */
export function LeafletMarker({
  map,
  at: { lat, lng },
  label,
  shift = 0,
  onPress,
  children,
}: LeafletMarkerProps) {
  const face = useRef<HTMLDivElement>(null);
  const marker = useRef<Marker>(null);
  const press = useEffectEvent(() => onPress?.());
  const create = useEffectEvent((html: HTMLElement) => {
    const interactive = label !== undefined;
    return createMarker([lat, lng], {
      icon: divIcon({ html, className: "", iconSize: [MARKER_POINTS, MARKER_POINTS] }),
      interactive,
      keyboard: false,
      autoPanOnFocus: false,
      zIndexOffset: interactive ? 0 : -9999,
    });
  });

  useLayoutEffect(() => {
    if (!face.current) return;
    const added = create(face.current)
      .on("click", () => press())
      .on("keypress", ({ originalEvent }) => ["Enter", " "].includes(originalEvent.key) && press())
      .addTo(map);
    marker.current = added;
    return () => void added.remove();
  }, [map]);
  useLayoutEffect(() => void marker.current?.setLatLng([lat, lng]), [lat, lng]);

  return (
    <div hidden>
      <div
        ref={face}
        className="absolute left-1/2 top-0 w-max -translate-x-1/2"
        style={{ marginLeft: shift }}
      >
        <div aria-hidden>{children}</div>
        {/* Leaflet's own element is only as large as the disc. Clicks and keys bubble up to it. */}
        {label && (
          <div role="button" tabIndex={0} aria-label={label} className="absolute inset-0 rounded-full" />
        )}
      </div>
    </div>
  );
}
