import {
  boundsAround,
  METRES_PER_MILE,
  type Point,
  type Radius,
  wrapLongitude,
} from "@student-deals/shared/rules/geo";
import { circle, type Map as LeafletMap } from "leaflet";
import { useEffect } from "react";

import { palette } from "@/config";
import { type Camera, pointsPerMile, screenOffset } from "@/utils/camera";
import { walkText } from "@/utils/distanceText";
import { overlaps, type Rect } from "@/utils/mapControls";

import { AppText } from "../../bases/AppText";
import { LeafletMarker } from "./LeafletMarker";

const RING_MILES = [0.1, 0.25, 0.5, 1, 2, 5, 10, 25];
const SMALLEST_RING_POINTS = 60;
const LABEL_ROOM = { width: 100, height: 24 };
// A browser stalls on dashing a circle far larger than the screen.
const LARGEST_RING_POINTS = 20_000;

/** Degrees from north, the best first. */
const LABEL_BEARINGS = [0, 10, 20, 30, 45, 180, 170, 160, 150, 135, 60, 120, 90].flatMap((turn) => [
  -turn,
  turn,
]);

/** A point on the ring where no marker or button would cover its label, if there is one. */
function labelSpot(centre: Point, miles: number, camera: Camera, taken: Rect[]) {
  const { north, east } = boundsAround(centre, miles);
  const spotAt = (degrees: number) => ({
    lat: centre.lat + (north - centre.lat) * Math.cos((degrees * Math.PI) / 180),
    lng: centre.lng + wrapLongitude(east - centre.lng) * Math.sin((degrees * Math.PI) / 180),
  });
  const isClear = (spot: Point) =>
    !taken.some((rect) => overlaps(rect, { ...screenOffset(camera, spot), ...LABEL_ROOM }));
  return LABEL_BEARINGS.map(spotAt).find(isClear);
}

interface RingProps {
  map: LeafletMap;
  centre: Point;
  miles: number;
  isEdge: boolean;
  labelAt: Point | undefined;
}

function Ring({ map, centre: { lat, lng }, miles, isEdge, labelAt }: RingProps) {
  useEffect(() => {
    const ring = circle([lat, lng], {
      radius: miles * METRES_PER_MILE,
      interactive: false,
      color: palette.brand,
      weight: isEdge ? 2 : 1,
      opacity: isEdge ? 0.7 : 0.45,
      dashArray: isEdge ? undefined : "4 5",
      fill: false,
    }).addTo(map);
    return () => void ring.remove();
  }, [map, lat, lng, miles, isEdge]);

  if (!labelAt) return null;
  return (
    <LeafletMarker map={map} at={labelAt}>
      <AppText
        variant="tiny"
        limitScaling
        className="mt-3.5 block rounded-full bg-brandTint px-1.5 text-brand"
      >
        {miles <= 1 ? walkText(miles) : `${miles} mi`}
      </AppText>
    </LeafletMarker>
  );
}

/** With no streets to judge by, rings around the search centre say how far things are. Streets need only the radius. */
export function DistanceRings({
  map,
  camera,
  centre,
  radius,
  hasStreets,
  taken,
}: {
  map: LeafletMap;
  camera: Camera;
  centre: Point;
  radius: Radius;
  hasStreets: boolean;
  taken: Rect[];
}) {
  return RING_MILES.filter((miles) => {
    const points = miles * pointsPerMile(camera);
    const isLegible =
      points >= (miles === radius ? 8 : SMALLEST_RING_POINTS) && points <= LARGEST_RING_POINTS;
    return isLegible && (miles === radius || (!hasStreets && (radius === "all" || miles < radius)));
  }).map((miles) => (
    <Ring
      key={miles}
      map={map}
      centre={centre}
      miles={miles}
      isEdge={miles === radius}
      labelAt={labelSpot(centre, miles, camera, taken)}
    />
  ));
}
