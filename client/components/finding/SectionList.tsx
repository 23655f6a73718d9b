import type { FlashListRef } from "@shopify/flash-list";
import type { Deal, Restaurant } from "@student-deals/shared/contracts/shapes";
import type { Point } from "@student-deals/shared/rules/geo";
import { type ReactNode, useMemo, useRef, useState } from "react";
import { View } from "react-native";
import { useDebouncedCallback } from "use-debounce";

import { openDealMenu } from "@/actions/marks";
import { isUnreachable } from "@/api/errors";
import { shadows, timing } from "@/config";
import { useLiveDeals } from "@/hooks/deals/useLiveDeals";
import { useNow } from "@/hooks/device/useNow";
import { useAreaCopy } from "@/hooks/finding/useAreaCopy";
import { useSteadyGroups } from "@/hooks/finding/useSteadyGroups";
import { openDeal, openRestaurant } from "@/services/navigation";
import { numberText, pluralize } from "@/utils/countText";
import type { DealGroup } from "@/utils/dealGroups";
import { without } from "@/utils/marks";

import { Box } from "../bases/Box";
import { Button } from "../bases/Button";
import { FailureNote } from "../bases/Callout";
import { type ListSource, LongList } from "../bases/LongList";
import { DealCard } from "../cards/DealCard";
import { RestaurantHeading } from "../cards/RestaurantHeading";

const SCROLL_SETTLE_MS = 600;

// Whole blocks, so that a small scroll asks for nothing new; three are more than any screen shows.
const LIVE_BLOCK_ROWS = 15;

type Row = { key: string } & (
  { type: "deal"; deal: Deal } | { type: "heading" | "more"; restaurant: Restaurant; dealCount: number }
);

// Headings are rows like any other, so one can never be out of step with the deals under it.
function rowsOf({ restaurant, deals }: DealGroup, limit: number, serverCount = 0): Row[] {
  const dealCount = Math.max(deals.length, serverCount);
  return [
    { key: `heading ${restaurant.id}`, type: "heading", restaurant, dealCount },
    ...deals.slice(0, limit).map((deal): Row => ({ key: deal.id, type: "deal", deal })),
    ...(dealCount > limit
      ? [{ key: `more ${restaurant.id}`, type: "more" as const, restaurant, dealCount }]
      : []),
  ];
}

interface SectionSource extends ListSource {
  polledIds: string[] | undefined;
  groupLimit?: number;
  dealCountAt?: (restaurant: Restaurant) => number;
}

interface SectionListProps {
  groups: DealGroup[] | undefined;
  /** A longer section ends with Show all. */
  dealsPerSection?: number;
  /** The weekday whose hours the cards show. */
  day?: number;
  centre: Point | null;
  source: SectionSource;
  header?: ReactNode;
  empty: ReactNode;
}

/** Deals under their restaurants' headings. The rows on screen are kept live, and stay put while scrolled. */
export function SectionList({
  groups,
  dealsPerSection = Infinity,
  day,
  centre,
  source,
  header,
  empty,
}: SectionListProps) {
  const now = useNow();
  const { polledIds, groupLimit = Infinity, dealCountAt } = source;
  const scroller = useRef<FlashListRef<Row>>(null);
  const [isScrolled, setScrolled] = useState(false);
  const steady = useSteadyGroups(groups, groupLimit, isScrolled);
  // The compiler leaves this out, and new rows make the list render and measure all that it shows again.
  const rows = useMemo(
    () => steady.groups?.flatMap((group) => rowsOf(group, dealsPerSection, dealCountAt?.(group.restaurant))),
    [steady.groups, dealsPerSection, dealCountAt],
  );

  const [liveStart, setLiveStart] = useState(0);
  const noteFirstShown = useDebouncedCallback(
    (index: number) => setLiveStart(index - (index % LIVE_BLOCK_ROWS)),
    SCROLL_SETTLE_MS,
  );
  const liveRows = rows?.slice(liveStart, liveStart + 3 * LIVE_BLOCK_ROWS) ?? [];
  const liveIds = liveRows.flatMap((row) => (row.type === "deal" ? row.deal.id : []));
  useLiveDeals(liveIds, polledIds);
  // Only the first page is polled. Further down, it is the area's copy that tells of a deal that has come.
  useAreaCopy(liveStart > 0 && without(liveIds, polledIds ?? liveIds).length > 0, timing.liveRefreshMs / 2);

  // Being offline has its banner, and a list with no rows its error state.
  const staleBecause = rows && !isUnreachable(source.error) && source.error;

  function renderRow(row: Row) {
    if (row.type === "deal")
      return <DealCard deal={row.deal} now={now} day={day} onOpen={openDeal} onMenu={openDealMenu} />;
    const { restaurant, dealCount } = row;
    if (row.type === "more") {
      return (
        <Button
          variant="outline"
          label={`Show all ${numberText(dealCount)} deals`}
          onPress={() => openRestaurant(restaurant.id, "filtered")}
        />
      );
    }
    return (
      <Box className="-mb-1 px-1 pt-1">
        <RestaurantHeading restaurant={restaurant} centre={centre} isBrief={dealsPerSection < Infinity} />
      </Box>
    );
  }

  return (
    <Box className="flex-1">
      <LongList
        source={source}
        empty={empty}
        ref={scroller}
        onScrolledChange={setScrolled}
        header={
          <>
            {staleBecause && (
              <Box className="pt-2">
                <FailureNote error={staleBecause} />
              </Box>
            )}
            {header}
          </>
        }
        items={rows}
        keyOf={({ key }) => key}
        getItemType={({ type }) => type}
        renderRow={renderRow}
        onViewableItemsChanged={({ viewableItems }) => noteFirstShown(viewableItems[0]?.index ?? 0)}
      />
      {steady.newCount > 0 && (
        <View pointerEvents="box-none" className="absolute inset-x-0 top-2 items-center">
          <Button
            icon="arrow-up"
            label={pluralize(steady.newCount, "new deal")}
            limitScaling
            className="min-h-11 rounded-full"
            style={shadows.raised}
            onPress={() => scroller.current?.scrollToOffset({ offset: 0, animated: false })}
          />
        </View>
      )}
    </Box>
  );
}
