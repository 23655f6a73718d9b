import type { Place } from "@student-deals/shared/contracts/finding";
import type { Point } from "@student-deals/shared/rules/geo";
import { TEXT_LIMITS } from "@student-deals/shared/rules/limits";
import { useIsFocused } from "expo-router";
import { useState } from "react";

import { useNearestRestaurants } from "@/hooks/finding/useNearestRestaurants";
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
  const [pinStart, setPinStart] = useState<{ at: Point | null; isApproximate?: boolean }>();
  // A browser's Back button can leave this screen while the pin is being placed.
  const isFocused = useIsFocused();
  const [pickedName, setPickedName] = useState<string>();
  const isBlank = value.name.trim() === "";
  const nearest = useNearestRestaurants(isBlank ? (value.position ?? centre) : null);
  // A town is only a start for placing the pin.
  const { places } = usePlaces(
    value.name === pickedName ? "" : value.name,
    value.position ? ["restaurant"] : undefined,
  );
  const suggestions = isBlank ? nearest : places.slice(0, MAX_SUGGESTIONS);
  const problems = showsProblems ? restaurantProblems(value) : undefined;
  const change = (changes: Partial<RestaurantChoice>) => onChange((current) => ({ ...current, ...changes }));

  const detailOf = (place: Place) =>
    place.restaurantId
      ? [place.address, distanceText(centre, place)?.miles].filter(Boolean).join(" · ")
      : "Place a pin there";

  function pick(place: Place) {
    if (!place.restaurantId) {
      setPinStart({ at: place });
      return;
    }
    setPickedName(place.name);
    onPickExisting(place);
  }

  return (
    <>
      <TextField
        label="Restaurant name"
        placeholder={nearest.length > 0 ? "Type a name, or pick one nearby" : undefined}
        value={value.name}
        limit={TEXT_LIMITS.restaurantName.max}
        error={problems?.name}
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={(name) => change({ name })}
      />
      {suggestions.length > 0 && (
        <Card className="-mt-2">
          <PlaceRows places={suggestions} detailOf={detailOf} onPick={pick} />
        </Card>
      )}
      {(!isBlank || value.position) && (
        <>
          <PositionPicker
            position={value.position}
            error={problems?.position}
            onChange={(position) => change({ position })}
            onApproximate={(at) => setPinStart({ at, isApproximate: true })}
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
          isApproximate={pinStart.isApproximate}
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
