import type { Place } from "@student-deals/shared/contracts/finding";
import { useEffect, useEffectEvent, useState } from "react";

import { TOWN_KINDS, usePlaces } from "@/hooks/finding/usePlaces";
import { useAppSettings } from "@/hooks/useAppSettings";

import { AppText } from "../bases/AppText";
import { Box } from "../bases/Box";
import { Button } from "../bases/Button";
import { Card } from "../bases/Card";
import { TextField } from "../bases/Field";
import { PlaceRows } from "../cards/PlaceRows";

export function TownFinder({ onPick }: { onPick: (place: Place) => void }) {
  const [typed, setTyped] = useState("");
  const [submitted, setSubmitted] = useState<string>();
  const { places, isSettled, error, reload } = usePlaces(typed, TOWN_KINDS, { strict: false });
  const hasLandmarks = Boolean(useAppSettings().data?.streetAreas?.length);

  // Enter takes the best match, also when it is pressed before the matches are in. "MIT" must not go to Mitchell.
  const best = isSettled && submitted === typed ? places[0] : undefined;
  const pick = useEffectEvent(onPick);
  useEffect(() => {
    if (best && !best.partial) pick(best);
  }, [best]);

  const notFound =
    isSettled && places.length === 0
      ? "No city or ZIP code matches that. Check the spelling, or try a larger town nearby."
      : undefined;
  return (
    <Box className="gap-2">
      <TextField
        label="City or ZIP code"
        placeholder={hasLandmarks ? "Or a campus, hall or address" : "Ann Arbor MI, or 47907"}
        value={typed}
        error={error?.message ?? notFound}
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={setTyped}
        onSubmitEditing={() => setSubmitted(typed)}
      />
      {error && <Button variant="outline" label="Try again" onPress={reload} />}
      {best?.partial && (
        <AppText role="status" variant="note">
          No place has exactly that name. Choose one of these, or type the town.
        </AppText>
      )}
      {places.length > 0 && (
        <Card>
          <PlaceRows places={places} detailOf={({ address }) => address} onPick={onPick} />
        </Card>
      )}
    </Box>
  );
}
