import type { Point } from "@student-deals/shared/rules/geo";
import { divIcon, type Map as LeafletMap, marker as createMarker } from "leaflet";
import { type ReactNode, useEffect, useEffectEvent, useLayoutEffect, useState } from "react";
import { createPortal } from "react-dom";

import { MARKER_POINTS } from "@/utils/clusters";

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
  onPress?: () => void;
  children: ReactNode;
}

/** Draws React children as a Leaflet marker, so that both maps share one marker face. */
export function LeafletMarker({ map, at: { lat, lng }, label, onPress, children }: LeafletMarkerProps) {
  const [{ marker, content }] = useState(() => {
    const html = document.createElement("div");
    html.className = "pointer-events-none absolute left-1/2 top-0 w-max -translate-x-1/2";
    html.ariaHidden = "true";
    const interactive = label !== undefined;
    const icon = divIcon({ html, className: "", iconSize: [MARKER_POINTS, MARKER_POINTS] });
    const options = {
      icon,
      interactive,
      keyboard: interactive,
      autoPanOnFocus: false,
      zIndexOffset: interactive ? 0 : -9999,
    };
    return { marker: createMarker([lat, lng], options), content: html };
  });
  const press = useEffectEvent(() => onPress?.());

  useLayoutEffect(() => {
    marker
      .on("click", () => press())
      .on("keypress", ({ originalEvent }) => ["Enter", " "].includes(originalEvent.key) && press())
      .addTo(map);
    return () => void marker.off("click keypress").remove();
  }, [map, marker]);
  useLayoutEffect(() => void marker.setLatLng([lat, lng]), [marker, lat, lng]);
  useEffect(() => {
    if (label) marker.getElement()?.setAttribute("aria-label", label);
  }, [marker, label]);

  return createPortal(children, content);
}
