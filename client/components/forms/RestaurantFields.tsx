import type { Place } from "@student-deals/shared/contracts/finding";
import type { Point } from "@student-deals/shared/rules/geo";
import { TEXT_LIMITS } from "@student-deals/shared/rules/limits";
import { useIsFocused } from "expo-router";
import { useState } from "react";

import { usePlaces } from "@/hooks/finding/usePlaces";
import { useCentre } from "@/stores/searchLocation";
import { type RestaurantChoice, restaurantProblems } from "@/utils/dealForm";
import { distanceText } from "@/utils/distanceText";

import { Card } from "../bases/Card";
import { TextField } from "../bases/Field";
import { PlaceRows } from "../cards/PlaceRows";
import { PinPlacer } from "../modals/PinPlacer";
import { PositionPicker } from "./PositionPicker";

const MAX_SUGGESTIONS = 5;

interface RestaurantFieldsProps {
  value: RestaurantChoice;
  showsProblems: boolean;
  addressLabel: string;
  /** Takes an updater function, so that a slow location fix cannot undo what was typed meanwhile. */
  onChange: (update: (current: RestaurantChoice) => RestaurantChoice) => void;
  onPickExisting: (place: Place) => void;
}

/** A restaurant's name with suggestions, and for a new one its position and address. */
export function RestaurantFields({
  value,
  showsProblems,
  addressLabel,
  onChange,
  onPickExisting,
}: RestaurantFieldsProps) {
  const centre = useCentre();
  const [pinStart, setPinStart] = useState<{ at: Point | null }>();
  // A browser's Back button can leave this screen while the pin is being placed.
  const isFocused = useIsFocused();
  const { places } = usePlaces(value.position ? "" : value.name);
  const problems = showsProblems ? restaurantProblems(value) : undefined;
  const change = (changes: Partial<RestaurantChoice>) => onChange((current) => ({ ...current, ...changes }));

  const detailOf = (place: Place) =>
    place.restaurantId
      ? [place.address, distanceText(centre, place)?.miles].filter(Boolean).join(" · ")
      : "Place a pin there";

  return (
    <>
      <TextField
        label="Restaurant name"
        value={value.name}
        limit={TEXT_LIMITS.restaurantName.max}
        error={problems?.name}
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={(name) => change({ name })}
      />
      {places.length > 0 && (
        <Card className="-mt-2">
          <PlaceRows
            places={places.slice(0, MAX_SUGGESTIONS)}
            detailOf={detailOf}
            onPick={(place) => (place.restaurantId ? onPickExisting(place) : setPinStart({ at: place }))}
          />
        </Card>
      )}
      {value.name.trim() !== "" && (
        <>
          <PositionPicker
            position={value.position}
            error={problems?.position}
            onChange={(position) => change({ position })}
            onPlacePin={() => setPinStart({ at: value.position ?? centre })}
          />
          <TextField
            label={addressLabel}
            value={value.address}
            limit={TEXT_LIMITS.address.max}
            error={problems?.address}
            autoComplete="off"
            onChangeText={(address) => change({ address })}
          />
        </>
      )}
      {pinStart && isFocused && (
        <PinPlacer
          start={pinStart.at}
          onCancel={() => setPinStart(undefined)}
          onPlace={(position) => {
            change({ position });
            setPinStart(undefined);
          }}
        />
      )}
    </>
  );
}
