import { useLocalSearchParams } from "expo-router";
import { useMemo } from "react";

import { ALL_DEALS, useRestaurantDeals } from "@/hooks/finding/useRestaurantDeals";
import { useDealFilters } from "@/hooks/finding/useSearchFilters";
import { useCentre } from "@/stores/searchLocation";

import { EmptyView } from "../bases/EmptyView";
import { SectionList } from "../finding/SectionList";
import { Page } from "../layout/Page";

export function RestaurantScreen() {
  const { id, filtered } = useLocalSearchParams<{ id: string; filtered?: string }>();
  const filters = useDealFilters();
  const { restaurant, deals, ...source } = useRestaurantDeals(id, filtered ? filters : ALL_DEALS);
  const groups = useMemo(
    () => restaurant && deals && (deals.length > 0 ? [{ restaurant, deals, dealCount: deals.length }] : []),
    [restaurant, deals],
  );
  return (
    <Page title="Restaurant">
      <SectionList
        groups={groups}
        centre={useCentre()}
        source={source}
        empty={
          <EmptyView
            icon="storefront-outline"
            title={`No deals at ${restaurant?.name ?? "this restaurant"} right now`}
          />
        }
      />
    </Page>
  );
}
