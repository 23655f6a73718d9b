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

import { AppText } from "../../bases/AppText";
import { LeafletMarker } from "./LeafletMarker";

const RING_MILES = [0.1, 0.25, 0.5, 1, 2, 5, 10, 25];
const SMALLEST_RING_POINTS = 60;
/** How far a marker must be from a label. One above needs more, for its name. */
const LABEL_ROOM = { beside: 58, below: 28, above: 44 };
// A browser stalls on dashing a circle far larger than the screen.
const LARGEST_RING_POINTS = 20_000;

/** Degrees from north, the best first. */
const LABEL_BEARINGS = [0, 10, 20, 30, 45, 180, 170, 160, 150, 135, 60, 120, 90].flatMap((turn) => [
  -turn,
  turn,
]);

/** A point on the ring where no marker would cover its label, if there is one. */
function labelSpot(centre: Point, miles: number, zoom: number, markers: Point[]) {
  const { north, east } = boundsAround(centre, miles);
  const spotAt = (degrees: number) => ({
    lat: centre.lat + (north - centre.lat) * Math.cos((degrees * Math.PI) / 180),
    lng: centre.lng + wrapLongitude(east - centre.lng) * Math.sin((degrees * Math.PI) / 180),
  });
  const isClear = (spot: Point) =>
    markers
      .map((marker) => screenOffset({ ...spot, zoom }, marker))
      .every(({ x, y }) => Math.abs(x) > LABEL_ROOM.beside || y > LABEL_ROOM.below || -y > LABEL_ROOM.above);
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
  markers,
  hasStreets,
}: {
  map: LeafletMap;
  camera: Camera;
  centre: Point;
  radius: Radius;
  markers: Point[];
  hasStreets: boolean;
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
      labelAt={labelSpot(centre, miles, camera.zoom, markers)}
    />
  ));
}
