import type { Deal } from "@student-deals/shared/contracts/shapes";
import type { Point } from "@student-deals/shared/rules/geo";
import { POINTS } from "@student-deals/shared/rules/points";
import { router } from "expo-router";

import { useDealsToCheck } from "@/hooks/account/useScouting";
import { useNow } from "@/hooks/device/useNow";
import { openDeal } from "@/services/navigation";
import { useSearch } from "@/stores/filters";
import { distanceText } from "@/utils/distanceText";
import { statusText } from "@/utils/statusText";

import { AppText } from "../../bases/AppText";
import { Box } from "../../bases/Box";
import { Button } from "../../bases/Button";
import { Pill } from "../../bases/Pill";
import { Touchable } from "../../bases/Touchable";
import { DealPhoto } from "../../cards/DealPhoto";
import { ProfileCard } from "./ProfileCard";

function listAll() {
  useSearch.setState({ typed: "", filters: { needsCheck: true } });
  router.navigate("/list");
}

function DealRow({ deal, centre }: { deal: Deal; centre: Point }) {
  const place = [deal.restaurant.name, distanceText(centre, deal.restaurant)?.miles].join(" · ");
  const status = statusText(deal, useNow());
  return (
    <Touchable
      role="link"
      aria-label={`${deal.title}, ${place}, ${status.text}`}
      onPress={() => openDeal(deal)}
      className="flex-row items-center gap-3 px-4 py-1.5"
    >
      <DealPhoto deal={deal} size="thumb" className="size-16 rounded-lg" />
      <Box className="flex-1 items-start gap-0.5">
        <AppText variant="strong" numberOfLines={2} className="max-w-full leading-5">
          {deal.title}
        </AppText>
        <AppText variant="note" className="max-w-full">
          {place}
        </AppText>
        <Pill {...status} />
      </Box>
    </Touchable>
  );
}

export function NeedsChecking({ centre }: { centre: Point }) {
  const deals = useDealsToCheck(centre);
  if (!deals) return null;
  const hasAny = deals.length > 0;
  return (
    <ProfileCard
      title="Needs checking"
      aside={hasAny && <Pill tone="points" icon="sparkles-outline" text={`+${POINTS.vote} each`} />}
      note={hasAny ? "On today, close by. Are they still there?" : "Nothing near you needs your vote today."}
    >
      {deals.map((deal) => (
        <DealRow key={deal.id} deal={deal} centre={centre} />
      ))}
      {hasAny && (
        <Button variant="text" label="See all that need checking" onPress={listAll} className="min-h-11" />
      )}
    </ProfileCard>
  );
}
