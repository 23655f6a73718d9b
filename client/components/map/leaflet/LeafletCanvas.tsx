import "leaflet/dist/leaflet.css";

import { type Point, wrapLongitude } from "@student-deals/shared/rules/geo";
import { map as createMap, type Map as LeafletMap } from "leaflet";
import { useDeferredValue, useEffect, useEffectEvent, useRef, useState } from "react";

import { palette } from "@/config";
import { type Camera, MAX_ZOOM, MIN_ZOOM, withinZooms } from "@/utils/camera";
import { isOnScreen, labelShift, markerRect } from "@/utils/markers";

import { DeferredMount } from "../../bases/DeferredMount";
import type { CanvasProps } from "../canvasProps";
import { CentreDot, faceOf, MarkerFace, markerLabel } from "../MarkerFace";
import { Basemap, hasStreetsAt } from "./Basemap";
import { DistanceRings } from "./DistanceRings";
import { LeafletMarker, nearestCopy } from "./LeafletMarker";

const cameraAt = ({ lat, lng }: Point, zoom: number): Camera => ({ lat, lng: wrapLongitude(lng), zoom });

export function LeafletCanvas({
  size,
  destination,
  markers,
  controls = [],
  selectedKey,
  search,
  settings,
  isOffline,
  ...events
}: CanvasProps) {
  const container = useRef<HTMLDivElement>(null);
  // Not wrapped: past the date line, Leaflet's longitudes keep counting.
  const [view, setView] = useState<{ map: LeafletMap; camera: Camera }>();
  const map = view?.map;
  // At the start, the markers that wait beyond the edges follow those in sight.
  const drawsAll = useDeferredValue(map !== undefined);
  const drawn = drawsAll
    ? markers
    : markers.filter((marker) => isOnScreen(marker, { camera: destination, size }));
  // Leaflet starts a zoom a frame after it is asked, and loses any move asked for until the zoom ends.
  const isZooming = useRef(false);
  const queuedMove = useRef<() => void>(undefined);

  const settle = useEffectEvent((moved: LeafletMap) => {
    const { lat, lng } = moved.getCenter();
    const camera = { lat, lng, zoom: moved.getZoom() };
    setView({ map: moved, camera });
    events.onSettle(cameraAt(camera, camera.zoom));
  });
  const follow = useEffectEvent((centre: Point, zoom: number) => events.onMove(cameraAt(centre, zoom)));
  const start = useEffectEvent((created: LeafletMap) => {
    created.setView(destination, destination.zoom);
    settle(created);
  });
  const pressBackground = useEffectEvent(() => events.onBackgroundPress?.());

  useEffect(() => {
    if (!container.current) return;
    const created = createMap(container.current, {
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      zoomControl: false,
      attributionControl: false,
      // The size comes as a prop; Leaflet would measure nothing while another screen covers this one.
      trackResize: false,
    });
    start(created);
    created
      .on("move", () => follow(created.getCenter(), created.getZoom()))
      // An animated zoom has no frames to report, but tells where it will end.
      .on("zoomanim", ({ center, zoom }) => follow(center, zoom))
      .on("zoomstart", () => (isZooming.current = true))
      .on("zoomend", () => (isZooming.current = false))
      .on("moveend", () => {
        // Reporting a stop on the way would make the next tap start from there.
        if (isZooming.current) return;
        const move = queuedMove.current;
        queuedMove.current = undefined;
        if (move) move();
        else settle(created);
      })
      .on("click", () => pressBackground());
    return () => {
      // Leaflet's zoom animation ends on a timer that `remove` does not cancel.
      Object.assign(created, { _animatingZoom: false }).remove();
      isZooming.current = false;
    };
  }, []);

  useEffect(() => void map?.invalidateSize(), [map, size]);

  useEffect(() => {
    if (!map) return;
    const move = () => {
      const zoom = withinZooms(Math.round(destination.zoom));
      isZooming.current = zoom !== map.getZoom();
      map.setView(nearestCopy(destination, map.getCenter().lng), zoom);
    };
    if (isZooming.current) queuedMove.current = move;
    else move();
    return () => void (queuedMove.current = undefined);
  }, [map, destination]);

  return (
    <>
      <div
        ref={container}
        role="group"
        aria-label="Map"
        style={{ position: "absolute", inset: 0, zIndex: 0, background: palette.page }}
      />
      {map && settings && (
        // The markers come first: the browser draws each SVG tile on the main thread.
        <DeferredMount>
          <Basemap map={map} settings={settings} isOffline={isOffline} />
        </DeferredMount>
      )}
      {view && search && (
        <>
          <DistanceRings
            {...view}
            centre={nearestCopy(search.centre, view.camera.lng)}
            radius={search.radius}
            hasStreets={hasStreetsAt(settings, search.centre)}
            taken={[...controls, ...markers.map((marker) => markerRect(marker, view.camera))]}
          />
          <LeafletMarker map={view.map} at={nearestCopy(search.centre, view.camera.lng)}>
            <CentreDot isDevice={search.isDevice} />
          </LeafletMarker>
        </>
      )}
      {view &&
        drawn.map((marker) => (
          <LeafletMarker
            key={marker.key}
            map={view.map}
            at={nearestCopy(marker, view.camera.lng)}
            label={markerLabel(marker)}
            shift={labelShift(marker.label)}
            onPress={() => events.onMarkerPress?.(marker)}
          >
            <MarkerFace {...faceOf(marker, marker.key === selectedKey)} />
          </LeafletMarker>
        ))}
    </>
  );
}
