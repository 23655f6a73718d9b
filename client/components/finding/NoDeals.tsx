import type { AreaFilters } from "@student-deals/shared/contracts/finding";
import { milesBetween, type Point, RADII } from "@student-deals/shared/rules/geo";
import { router } from "expo-router";
import { View } from "react-native";

import { useLeftOut } from "@/hooks/finding/useLeftOut";
import { openDeal } from "@/services/navigation";
import { useUnreachable } from "@/stores/connection";
import { chooseRadius, clearFilters, useHasFilters } from "@/stores/filters";
import { milesText } from "@/utils/distanceText";

import { Button } from "../bases/Button";
import { HiddenNote } from "./HiddenNote";

export const noDealsText = ({ radius }: AreaFilters) =>
  radius === "all"
    ? "No deals anywhere yet — post one."
    : `No deals within ${radius} miles — widen radius or post one.`;

/** What to do about an empty search. */
export function NoDealsActions({ filters, centre }: { filters: AreaFilters; centre: Point }) {
  const { hiddenCount, nearest } = useLeftOut(filters);
  const isOffline = useUnreachable();
  const hasFilters = useHasFilters();
  const wider = RADII[RADII.indexOf(filters.radius) + 1];
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {wider && <Button label="Widen radius" onPress={() => chooseRadius(wider)} className="grow" />}
        <Button
          variant="outline"
          label="Post a deal"
          disabled={isOffline}
          onPress={() => router.navigate("/post")}
          className="grow"
        />
      </View>
      {nearest && (
        <Button
          variant="text"
          icon="walk-outline"
          label={`Nearest deal: ${milesText(milesBetween(centre, nearest.restaurant))} away`}
          onPress={() => openDeal(nearest)}
        />
      )}
      {hasFilters && (
        <Button variant="text" icon="close-circle-outline" label="Clear filters" onPress={clearFilters} />
      )}
      <HiddenNote count={hiddenCount} />
    </>
  );
}
