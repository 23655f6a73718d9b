import type { Point } from "@student-deals/shared/rules/geo";
import { useState } from "react";

import { usePlaces } from "@/hooks/finding/usePlaces";
import { useCentre } from "@/stores/searchLocation";
import { distanceText } from "@/utils/distanceText";

import { AppText } from "../../bases/AppText";
import { FailureNote } from "../../bases/Callout";
import { Card } from "../../bases/Card";
import { TextField } from "../../bases/Field";
import { PlaceRows } from "../../cards/PlaceRows";

interface RestaurantFinderProps {
  label: string;
  /** A restaurant to leave out, and to give distances from. */
  besides?: Point & { id: string };
  onPick: (restaurant: { id: string; name: string }) => void;
}

export function RestaurantFinder({ label, besides, onPick }: RestaurantFinderProps) {
  const [typed, setTyped] = useState("");
  const centre = useCentre();
  const near = besides ?? centre;
  const { places, isSettled, error } = usePlaces(typed, ["restaurant"], { near });
  const found = places.filter(({ restaurantId }) => restaurantId !== besides?.id);
  return (
    <>
      <TextField
        label={label}
        placeholder="Type its name"
        value={typed}
        autoCorrect={false}
        onChangeText={setTyped}
      />
      <FailureNote error={error} />
      {found.length > 0 ? (
        <Card className="-mt-2">
          <PlaceRows
            places={found}
            detailOf={(place) =>
              [place.address, distanceText(near, place)?.miles].filter(Boolean).join(" · ")
            }
            onPick={({ restaurantId, name }) => restaurantId && onPick({ id: restaurantId, name })}
          />
        </Card>
      ) : (
        isSettled && (
          <AppText variant="note">{`No ${besides ? "other " : ""}restaurant has that name.`}</AppText>
        )
      )}
    </>
  );
}
