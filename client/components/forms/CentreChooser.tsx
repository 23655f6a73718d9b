import { openSettings } from "expo-linking";
import { Platform } from "react-native";

import { LocationDeniedError, useSearchNearMe } from "@/hooks/device/useLocate";
import { useAppSettings } from "@/hooks/useAppSettings";
import { showFailure } from "@/stores/overlays";
import { type NamedPoint, searchAround } from "@/stores/searchLocation";

import { Button } from "../bases/Button";
import { Callout } from "../bases/Callout";
import { TownFinder } from "./TownFinder";

/** More campuses than this are found by typing. */
const MAX_CAMPUSES = 3;

export function CentreChooser({ onChosen }: { onChosen: () => void }) {
  const locating = useSearchNearMe("Type a city or ZIP code instead.");
  const campuses = useAppSettings().data?.campuses ?? [];
  function choose(place: NamedPoint) {
    searchAround(place);
    onChosen();
  }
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
      {campuses.length <= MAX_CAMPUSES &&
        campuses.map((campus) => (
          <Button
            key={`${campus.name} ${campus.lat}`}
            variant="outline"
            icon="school-outline"
            label={campus.name}
            onPress={() => choose(campus)}
          />
        ))}
      <TownFinder onPick={choose} />
    </>
  );
}
