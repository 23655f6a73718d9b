import type { AreaFilters, SectionOrder } from "@student-deals/shared/contracts/finding";
import type { Point } from "@student-deals/shared/rules/geo";
import { PAGE_SIZES } from "@student-deals/shared/rules/limits";
import { SECTION_ORDERS } from "@student-deals/shared/rules/ranking";
import { hashKey } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { memo, type ReactNode, useDeferredValue } from "react";

import { palette } from "@/config";
import { useAreaFilters } from "@/hooks/finding/useAreaFilters";
import { type KnownDeals, useKnownDeals } from "@/hooks/finding/useKnownDeals";
import { useSections } from "@/hooks/finding/useSections";
import { useViewerId } from "@/stores/account";
import { useAskedDay, useSearch } from "@/stores/filters";
import { noDealsText } from "@/utils/filterText";

import { Box } from "../bases/Box";
import { IconButton } from "../bases/Button";
import { ChipChoice, type ChipOption } from "../bases/Chip";
import { DeferredMount } from "../bases/DeferredMount";
import { EmptyView } from "../bases/EmptyView";
import { NoDealsActions } from "../finding/NoDeals";
import { SectionList } from "../finding/SectionList";
import { FinderPage } from "../layout/FinderPage";

const ORDER_NAMES: Record<SectionOrder, string> = {
  newest: "Newest",
  nearest: "Nearest",
  cheapest: "Cheapest",
};

const ORDERS = SECTION_ORDERS.map((value): ChipOption<SectionOrder> => ({
  value,
  label: ORDER_NAMES[value],
  "aria-label": `${ORDER_NAMES[value]} first`,
  color: palette.ink,
  fillsRow: true,
  limitScaling: true,
}));

/** Behind another screen the rows stay as they were, and they catch up when the student returns. */
const FrozenWhenUnfocused = memo(
  function FrozenWhenUnfocused(props: { isUnfocused: boolean; children: ReactNode }) {
    return props.children;
  },
  (_before, { isUnfocused }) => isUnfocused,
);

function DealList({ known, centre, filters }: { known: KnownDeals; centre: Point; filters: AreaFilters }) {
  const { groups, order, ...source } = useSections(known, filters);
  const isFocused = useIsFocused();
  const day = useAskedDay();
  const viewerId = useViewerId();
  const list = (
    <SectionList
      // Another search, or another account, starts from the top.
      key={hashKey([filters, order, viewerId])}
      groups={groups}
      dealsPerSection={PAGE_SIZES.dealsPerSection}
      day={day}
      centre={centre}
      source={source}
      header={
        <Box className="-mb-2 flex-row items-center justify-between gap-1 pt-0.5">
          <Box className="max-w-xs flex-1">
            <ChipChoice
              label="Order"
              options={ORDERS}
              value={order}
              onChange={(chosen) => useSearch.setState({ order: chosen })}
            />
          </Box>
          <IconButton icon="refresh-outline" label="Refresh" className="-mr-2" onPress={source.reload} />
        </Box>
      }
      empty={
        <EmptyView icon="search-outline" title={noDealsText(filters)}>
          <NoDealsActions filters={filters} centre={centre} />
        </EmptyView>
      }
    />
  );
  return <FrozenWhenUnfocused isUnfocused={!isFocused}>{list}</FrozenWhenUnfocused>;
}

/** A tapped chip shows at once, and the rows follow. */
function SearchedList({ centre }: { centre: Point }) {
  return (
    <DealList known={useKnownDeals()} centre={centre} filters={useDeferredValue(useAreaFilters(centre))} />
  );
}

export const ListScreen = () => (
  <FinderPage title="Deals list">
    {(centre) => (
      <DeferredMount>
        <SearchedList centre={centre} />
      </DeferredMount>
    )}
  </FinderPage>
);
