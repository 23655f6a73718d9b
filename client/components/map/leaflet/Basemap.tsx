import { type AppSettings, BASEMAP_TILE_PX } from "@student-deals/shared/contracts/service";
import { type Bounds, type Point, wrapLongitude } from "@student-deals/shared/rules/geo";
import { latLngBounds, type Map as LeafletMap, type TileLayer, tileLayer } from "leaflet";
import { useEffect, useRef } from "react";

import { serverUrl } from "@/services/serverUrl";
import { MAX_ZOOM } from "@/utils/camera";

import { AppText } from "../../bases/AppText";

/** Where our own tiles have streets. */
const streetAreas = (settings?: AppSettings) => (settings?.mapTileUrl ? [] : (settings?.streetAreas ?? []));

const toLeaflet = ({ west, south, east, north }: Bounds) => latLngBounds([south, west], [north, east]);

export const hasStreetsAt = (settings: AppSettings | undefined, { lat, lng }: Point) =>
  streetAreas(settings).some((area) => toLeaflet(area).contains([lat, wrapLongitude(lng)]));

interface BasemapProps {
  map: LeafletMap;
  settings: AppSettings;
  isOffline?: boolean;
}

/** The tiles under the markers, and the credit that OpenStreetMap's licence asks for wherever its data shows. */
export function Basemap({ map, settings, isOffline }: BasemapProps) {
  const { mapTileUrl, mapVersion = "0" } = settings;
  const withGaps = useRef<TileLayer>(undefined);
  useEffect(() => {
    // The version keeps the browser and the service worker from showing tiles from before an import.
    const tiles = mapTileUrl
      ? tileLayer(mapTileUrl, { maxZoom: MAX_ZOOM })
      : tileLayer(`${serverUrl}/basemap/{z}/{x}/{y}?v=${mapVersion}`, {
          maxZoom: MAX_ZOOM,
          tileSize: BASEMAP_TILE_PX,
          zoomOffset: -1,
        });
    tiles.on("tileerror", () => (withGaps.current = tiles)).addTo(map);
    return () => void tiles.remove();
  }, [map, mapTileUrl, mapVersion]);

  // Leaflet never asks again for a tile that failed.
  useEffect(() => {
    if (isOffline) return;
    withGaps.current?.redraw();
    withGaps.current = undefined;
  }, [isOffline]);

  if (streetAreas(settings).length === 0) return null;
  return (
    <a
      href="https://www.openstreetmap.org/copyright"
      target="_blank"
      rel="noreferrer"
      className="absolute bottom-0 left-0 rounded-tr-md bg-card/80 px-1.5 py-1 flex no-underline"
    >
      <AppText variant="tiny" limitScaling className="font-normal">
        © OpenStreetMap contributors
      </AppText>
    </a>
  );
}
