import { useSearchNearMe } from "@/hooks/device/useLocate";
import { searchAround } from "@/stores/searchLocation";

import { Button } from "../bases/Button";
import { Callout } from "../bases/Callout";
import { TownFinder } from "./TownFinder";

export function CentreChooser({ onChosen }: { onChosen: () => void }) {
  const locating = useSearchNearMe();
  return (
    <>
      <Button
        icon="navigate-outline"
        label="Use my location"
        busy={locating.isPending}
        onPress={() => locating.mutate(undefined, { onSuccess: onChosen })}
      />
      {locating.error && (
        <Callout
          tone="warning"
          icon="location-outline"
          text={`${locating.error.message} Type a city or ZIP code instead.`}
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
