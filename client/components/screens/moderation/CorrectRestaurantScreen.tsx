import type { Restaurant } from "@student-deals/shared/contracts/shapes";
import { TEXT_LIMITS } from "@student-deals/shared/rules/limits";
import { useMutation } from "@tanstack/react-query";
import { useIsFocused, useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { correctRestaurant, mergeRestaurant } from "@/actions/restaurants";
import { useRestaurantDeals } from "@/hooks/finding/useRestaurantDeals";
import { goBack } from "@/services/navigation";
import { NO_FILTERS } from "@/stores/filters";
import { showFailure } from "@/stores/overlays";
import { type RestaurantChoice, restaurantProblems } from "@/utils/dealForm";
import { distanceText } from "@/utils/distanceText";

import { AppText } from "../../bases/AppText";
import { Button } from "../../bases/Button";
import { Callout, FailureNote } from "../../bases/Callout";
import { LoadingView } from "../../bases/EmptyView";
import { Field, TextField } from "../../bases/Field";
import { ScrollColumn } from "../../bases/ScrollColumn";
import { Page } from "../../layout/Page";
import { PinPlacer } from "../../modals/PinPlacer";
import { MembersOnly } from "../MembersOnly";
import { RestaurantFinder } from "./RestaurantFinder";

function CorrectionForm({ restaurant }: { restaurant: Restaurant }) {
  // Only what was touched is sent, so a town that stands in for an address follows the pin.
  const [changes, setChanges] = useState<Partial<RestaurantChoice>>({});
  const [isPlacingPin, setPlacingPin] = useState(false);
  const isFocused = useIsFocused();
  const values = { ...restaurant, position: restaurant, ...changes };
  const problems = restaurantProblems(values);
  const saving = useMutation({
    mutationFn: ({ position, ...text }: typeof changes) =>
      correctRestaurant(restaurant.id, { ...text, ...position }),
  });
  const moved = changes.position && distanceText(restaurant, changes.position);

  return (
    <>
      <TextField
        label="Restaurant name"
        value={values.name}
        limit={TEXT_LIMITS.restaurantName.max}
        error={problems.name}
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={(name) => setChanges({ ...changes, name })}
      />
      <TextField
        label="Address"
        value={values.address}
        limit={TEXT_LIMITS.address.max}
        error={problems.address}
        autoComplete="off"
        onChangeText={(address) => setChanges({ ...changes, address })}
      />
      <Field label="Where is it?">
        {moved && (
          <Callout tone="good" icon="checkmark-circle-outline" text={`The pin will move ${moved.miles}.`} />
        )}
        <Button
          variant="outline"
          icon="location-outline"
          label="Move the pin"
          onPress={() => setPlacingPin(true)}
        />
      </Field>
      <FailureNote error={saving.error} />
      <Button
        label="Save changes"
        busy={saving.isPending}
        disabled={Object.keys(changes).length === 0 || Object.values(problems).some(Boolean)}
        onPress={() => saving.mutate(changes, { onSuccess: goBack })}
      />
      {isPlacingPin && isFocused && (
        <PinPlacer
          start={values.position}
          onCancel={() => setPlacingPin(false)}
          onPlace={({ lat, lng }) => {
            setChanges({ ...changes, position: { lat, lng } });
            setPlacingPin(false);
          }}
        />
      )}
    </>
  );
}

function Correction({ mayMerge }: { mayMerge: boolean }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { restaurant, error, reload } = useRestaurantDeals(id, NO_FILTERS);
  if (!restaurant) return <LoadingView error={error} onRetry={reload} />;
  return (
    <ScrollColumn>
      <CorrectionForm restaurant={restaurant} />
      {mayMerge && (
        <>
          <AppText variant="heading" level={2} className="mt-4">
            Is it listed twice?
          </AppText>
          <RestaurantFinder
            label="Merge it into"
            besides={restaurant}
            onPick={(kept) =>
              void mergeRestaurant(restaurant, kept).then((isMerged) => isMerged && goBack(), showFailure)
            }
          />
        </>
      )}
    </ScrollColumn>
  );
}

/** For moderators, a confirmed owner, and the poster who added it. The server refuses anyone else. */
export function CorrectRestaurantScreen() {
  return (
    <Page title="Correct restaurant" isWhite>
      <MembersOnly to="correct a restaurant">
        {({ role }) => <Correction mayMerge={role === "moderator"} />}
      </MembersOnly>
    </Page>
  );
}
