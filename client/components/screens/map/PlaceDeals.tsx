import type { Pin } from "@student-deals/shared/contracts/finding";
import type { Point } from "@student-deals/shared/rules/geo";
import { PAGE_SIZES } from "@student-deals/shared/rules/limits";
import { bestFirst } from "@student-deals/shared/rules/ranking";
import type { ReactNode } from "react";

import { openDealMenu } from "@/actions/marks";
import { useLiveDeals } from "@/hooks/deals/useLiveDeals";
import { useNow } from "@/hooks/device/useNow";
import { useRestaurantDeals } from "@/hooks/finding/useRestaurantDeals";
import { openDeal, openRestaurant } from "@/services/navigation";
import { useAskedDay, useDealFilters } from "@/stores/filters";

import { AppText } from "../../bases/AppText";
import { Box } from "../../bases/Box";
import { Button } from "../../bases/Button";
import { LoadingView } from "../../bases/EmptyView";
import { DealCard } from "../../cards/DealCard";
import { RestaurantHeading } from "../../cards/RestaurantHeading";

interface PlaceDealsProps {
  pin: Pin;
  centre: Point;
  /** Buttons on either side of the heading. */
  before?: ReactNode;
  after?: ReactNode;
}

/** A restaurant in the map's sheet. The deal that its pin names comes first. */
export function PlaceDeals({ pin, centre, before, after }: PlaceDealsProps) {
  const { restaurant, deals, polledIds, error, reload } = useRestaurantDeals(
    pin.restaurantId,
    useDealFilters(),
  );
  const now = useNow();
  const day = useAskedDay();
  const shown = deals && bestFirst(deals, now).slice(0, PAGE_SIZES.dealsPerSection);
  useLiveDeals(shown?.map(({ id }) => id) ?? [], polledIds);
  return (
    <>
      <Box className="flex-row items-center">
        {before}
        <Box className="flex-1">
          <RestaurantHeading restaurant={restaurant ?? pin} centre={centre} />
        </Box>
        {after}
      </Box>
      {!shown && <LoadingView error={error} onRetry={reload} />}
      {shown?.length === 0 && <AppText className="py-4 text-muted">No deals left here.</AppText>}
      {shown?.map((deal) => (
        <DealCard key={deal.id} deal={deal} now={now} day={day} onOpen={openDeal} onMenu={openDealMenu} />
      ))}
      {deals && deals.length > PAGE_SIZES.dealsPerSection && (
        <Button
          variant="outline"
          label="Show all"
          onPress={() => openRestaurant(pin.restaurantId, "filtered")}
        />
      )}
    </>
  );
}
