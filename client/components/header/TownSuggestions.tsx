import { Keyboard } from "react-native";

import { TOWN_KINDS, usePlaces } from "@/hooks/finding/usePlaces";
import { clearSearchText, useSearch } from "@/stores/filters";
import { searchAround } from "@/stores/searchLocation";

import { Box } from "../bases/Box";
import { Button } from "../bases/Button";

const MAX_TOWNS = 3;

/** Towns that match the search, offered as a new centre. They push the results down rather than cover them. */
export function TownSuggestions({ isTyping }: { isTyping: boolean }) {
  const typed = useSearch((search) => search.typed);
  const { places } = usePlaces(typed, TOWN_KINDS);
  // After Enter, "ann arbor" still offers its town, but "berk" no longer offers Berkeley.
  const offered = isTyping
    ? places.slice(0, MAX_TOWNS)
    : places.slice(0, 1).filter(({ partial }) => !partial);
  if (offered.length === 0) return null;
  return (
    <Box className="border-b border-line bg-card">
      <Box className="w-full max-w-column self-center">
        {offered.map((place) => (
          <Button
            key={`${place.name} ${place.lat}`}
            variant="text"
            icon="location-outline"
            label={`Go to ${place.name}`}
            limitScaling
            className="min-h-11 justify-start"
            onPress={() => {
              searchAround(place);
              clearSearchText();
              Keyboard.dismiss();
            }}
          />
        ))}
      </Box>
    </Box>
  );
}
