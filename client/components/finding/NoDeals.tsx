import type { AreaFilters } from "@student-deals/shared/contracts/finding";
import { milesBetween, type Point, RADII } from "@student-deals/shared/rules/geo";
import { router } from "expo-router";

import { useLeftOut } from "@/hooks/finding/useLeftOut";
import { openDeal } from "@/services/navigation";
import { useUnreachable } from "@/stores/connection";
import { chooseRadius, clearFilters, removeFilter } from "@/stores/filters";
import { pluralize } from "@/utils/countText";
import { milesText } from "@/utils/distanceText";
import { namedFilters } from "@/utils/filterText";

import { Box } from "../bases/Box";
import { Button } from "../bases/Button";
import { HiddenNote } from "./HiddenNote";

const MOST_SUGGESTIONS = 2;

/** What to do about an empty search. With filters on, it offers only what would bring deals. */
export function NoDealsActions({ filters, centre }: { filters: AreaFilters; centre: Point }) {
  const { hiddenCount, nearest, countWithout } = useLeftOut(filters);
  const isOffline = useUnreachable();
  const named = namedFilters(filters);
  const hasFilters = named.length > 0;
  const nearestMiles = nearest ? milesBetween(filters, nearest.restaurant) : Infinity;
  const widerRadii = RADII.slice(RADII.indexOf(filters.radius) + 1);
  const wider = hasFilters
    ? nearest && widerRadii.find((radius) => radius === "all" || radius >= nearestMiles)
    : widerRadii[0];
  // Removing the only filter is Clear filters.
  const suggestions = (named.length > 1 ? named : [])
    .map((filter) => ({ ...filter, count: countWithout(filter.name) }))
    .filter(({ count }) => count > 0)
    .slice(-MOST_SUGGESTIONS);
  return (
    <>
      {suggestions.map(({ name, label, count }) => (
        <Button
          key={name}
          variant="outline"
          label={`Without ${label}: ${pluralize(count, "deal")}`}
          onPress={() => removeFilter(name)}
        />
      ))}
      <Box className="flex-row flex-wrap gap-2">
        {wider && <Button label="Widen radius" onPress={() => chooseRadius(wider)} className="grow" />}
        {hasFilters ? (
          <Button
            variant={wider ? "outline" : "primary"}
            label="Clear filters"
            onPress={clearFilters}
            className="grow"
          />
        ) : (
          <Button
            variant="outline"
            label="Post a deal"
            disabled={isOffline}
            onPress={() => router.navigate("/post")}
            className="grow"
          />
        )}
      </Box>
      {nearest && (
        <Button
          variant="text"
          icon="walk-outline"
          label={`Nearest ${hasFilters ? "match" : "deal"}: ${milesText(milesBetween(centre, nearest.restaurant))} away`}
          onPress={() => openDeal(nearest)}
        />
      )}
      <HiddenNote count={hiddenCount} />
    </>
  );
}
