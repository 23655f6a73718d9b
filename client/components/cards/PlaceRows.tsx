import type { Place } from "@student-deals/shared/contracts/finding";

import { palette } from "@/config";

import { MenuRow } from "../bases/MenuRow";

const ICONS = {
  restaurant: "storefront-outline",
  landmark: "location-outline",
  city: "business-outline",
  zip: "mail-outline",
} as const;

interface PlaceRowsProps {
  places: Place[];
  detailOf?: (place: Place) => string | null;
  onPick: (place: Place) => void;
}

export function PlaceRows({ places, detailOf, onPick }: PlaceRowsProps) {
  return places.map((place) => (
    <MenuRow
      key={place.restaurantId ?? `${place.name} ${place.lat}`}
      icon={ICONS[place.kind]}
      iconColor={palette.muted}
      label={place.name}
      detail={detailOf?.(place)}
      onPress={() => onPick(place)}
    />
  ));
}
