import { boundsAround, METRES_PER_MILE, type Point, type Radius } from "@student-deals/shared/rules/geo";
import { circle, type Map as LeafletMap } from "leaflet";
import { useEffect } from "react";

import { palette } from "@/config";
import { type Camera, pointsPerMile } from "@/utils/camera";
import { walkText } from "@/utils/distanceText";

import { Words } from "../../bases/Words";
import { LeafletMarker } from "./LeafletMarker";

const RING_MILES = [0.1, 0.25, 0.5, 1, 2, 5, 10, 25];
const SMALLEST_RING_POINTS = 60;
// A browser stalls on dashing a circle far larger than the screen.
const LARGEST_RING_POINTS = 20_000;

interface RingProps {
  map: LeafletMap;
  centre: Point;
  miles: number;
  isEdge: boolean;
}

function Ring({ map, centre: { lat, lng }, miles, isEdge }: RingProps) {
  useEffect(() => {
    const ring = circle([lat, lng], {
      radius: miles * METRES_PER_MILE,
      interactive: false,
      color: palette.band,
      weight: isEdge ? 2 : 1,
      opacity: isEdge ? 0.7 : 0.45,
      dashArray: isEdge ? undefined : "4 5",
      fill: false,
    }).addTo(map);
    return () => void ring.remove();
  }, [map, lat, lng, miles, isEdge]);

  return (
    <LeafletMarker map={map} at={{ lat: boundsAround({ lat, lng }, miles).north, lng }}>
      <Words look="tiny" className="mt-3.5 block rounded-full bg-bandTint px-1.5 text-band">
        {miles <= 1 ? walkText(miles) : `${miles} mi`}
      </Words>
    </LeafletMarker>
  );
}

/** With no streets to judge by, rings around the search centre say how far things are. */
export function DistanceRings({
  map,
  camera,
  centre,
  radius,
}: {
  map: LeafletMap;
  camera: Camera;
  centre: Point;
  radius: Radius;
}) {
  return RING_MILES.filter((miles) => {
    const points = miles * pointsPerMile(camera);
    const isLegible =
      points >= (miles === radius ? 8 : SMALLEST_RING_POINTS) && points <= LARGEST_RING_POINTS;
    return isLegible && (radius === "all" || miles <= radius);
  }).map((miles) => <Ring key={miles} map={map} centre={centre} miles={miles} isEdge={miles === radius} />);
}
