import { useLocalSearchParams } from "expo-router";

import { useRestaurantDeals } from "@/hooks/finding/useRestaurantDeals";
import { NO_FILTERS, useDealFilters } from "@/stores/filters";
import { useCentre } from "@/stores/searchLocation";
import { groupByRestaurant } from "@/utils/dealGroups";

import { EmptyView } from "../bases/EmptyView";
import { SectionList } from "../finding/SectionList";
import { Page } from "../layout/Page";

export function RestaurantScreen() {
  const { id, filtered } = useLocalSearchParams<{ id: string; filtered?: string }>();
  const filters = useDealFilters();
  const { restaurant, deals, ...source } = useRestaurantDeals(id, filtered ? filters : NO_FILTERS);
  const groups = deals && groupByRestaurant(deals);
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
