import { openSettings } from "expo-linking";
import { Platform } from "react-native";

import { LocationDeniedError, useSearchNearMe } from "@/hooks/device/useLocate";
import { showFailure } from "@/stores/overlays";
import { searchAround } from "@/stores/searchLocation";

import { Button } from "../bases/Button";
import { Callout } from "../bases/Callout";
import { TownFinder } from "./TownFinder";

export function CentreChooser({ onChosen }: { onChosen: () => void }) {
  const locating = useSearchNearMe("Type a city or ZIP code instead.");
  return (
    <>
      <Button
        icon="navigate-outline"
        label="Use my location"
        busy={locating.isPending}
        onPress={() => locating.mutate(undefined, { onSuccess: onChosen })}
      />
      {locating.error && <Callout tone="warning" icon="location-outline" text={locating.error.message} />}
      {locating.error instanceof LocationDeniedError && Platform.OS !== "web" && (
        <Button
          variant="outline"
          icon="settings-outline"
          label="Open Settings"
          onPress={() => void openSettings().catch(showFailure)}
        />
      )}
      <TownFinder
        onPick={(place) => {
          searchAround(place);
          onChosen();
        }}
      />
    </>
  );
}
