import { Keyboard, View } from "react-native";

import { TOWN_KINDS, usePlaces } from "@/hooks/finding/usePlaces";
import { useFilters } from "@/stores/filters";
import { searchAround } from "@/stores/whereabouts";

import { Button } from "../bases/Button";
import { clearSearch } from "./SearchPill";

const MOST_TOWNS = 3;

/** Towns that match the search, offered as a new centre. They push the results down rather than cover them. */
export function TownSuggestions() {
  const { places } = usePlaces(
    useFilters(({ typed }) => typed),
    TOWN_KINDS,
  );
  if (places.length === 0) return null;
  return (
    <View className="border-b border-line bg-card">
      <View className="w-full max-w-column self-center">
        {places.slice(0, MOST_TOWNS).map((place) => (
          <Button
            key={`${place.name} ${place.lat}`}
            look="bare"
            icon="location-outline"
            label={`Go to ${place.name}`}
            isCapped
            className="min-h-11 justify-start"
            onPress={() => {
              searchAround(place);
              clearSearch();
              Keyboard.dismiss();
            }}
          />
        ))}
      </View>
    </View>
  );
}
