import type { Deal } from "@student-deals/shared/contracts/shapes";
import type { Point } from "@student-deals/shared/rules/geo";
import { useIsFocused } from "expo-router";
import { type ReactNode, useMemo, useState } from "react";
import { View } from "react-native";
import { useDebouncedCallback } from "use-debounce";

import { openDealMenu } from "@/actions/marks";
import { isUnreachable } from "@/api/errors";
import { useNow } from "@/hooks/device/useNow";
import { useLiveDeals } from "@/hooks/finding/useLiveDeals";
import { openDeal, openRestaurant } from "@/services/navigation";
import { numberText } from "@/utils/countText";
import type { DealGroup } from "@/utils/visibility";

import { Button } from "../bases/Button";
import { FailureNote } from "../bases/Callout";
import { type ListSource, LongList } from "../bases/LongList";
import { DealCard } from "../cards/DealCard";
import { RestaurantHeading } from "../cards/RestaurantHeading";

const SCROLL_SETTLE_MS = 600;

type Row = { key: string } & ({ type: "deal"; deal: Deal } | { type: "heading" | "more"; group: DealGroup });

// Headings are rows like any other, so one can never be out of step with the deals under it.
const rowsOf = (group: DealGroup): Row[] => [
  { key: `heading ${group.restaurant.id}`, type: "heading", group },
  ...group.deals.map((deal): Row => ({ key: deal.id, type: "deal", deal })),
  ...(group.dealCount > group.deals.length
    ? [{ key: `more ${group.restaurant.id}`, type: "more" as const, group }]
    : []),
];

interface SectionListProps {
  groups: DealGroup[] | undefined;
  centre: Point | null;
  source: ListSource;
  header?: ReactNode;
  empty: ReactNode;
}

/** Deals under their restaurants' headings. The rows on screen are kept live. */
export function SectionList({ groups, centre, header, ...list }: SectionListProps) {
  const now = useNow();
  const rows = useMemo(() => groups?.flatMap(rowsOf), [groups]);

  const [firstShown, setFirstShown] = useState(0);
  const noteFirstShown = useDebouncedCallback(setFirstShown, SCROLL_SETTLE_MS);
  const liveIds = useMemo(() => dealsAround(rows ?? [], firstShown), [rows, firstShown]);
  useLiveDeals(liveIds, useIsFocused());

  // Being offline has its banner, and a list with no rows its error state.
  const staleBecause = rows && !isUnreachable(list.source.error) && list.source.error;

  function renderRow(row: Row) {
    if (row.type === "deal")
      return <DealCard deal={row.deal} now={now} onOpen={openDeal} onMenu={openDealMenu} />;
    const { restaurant, dealCount } = row.group;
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
      <View className="px-1 pt-3">
        <RestaurantHeading restaurant={restaurant} centre={centre} />
      </View>
    );
  }

  return (
    <LongList
      {...list}
      header={
        <>
          {staleBecause && (
            <View className="pt-2">
              <FailureNote error={staleBecause} />
            </View>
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
  );
}

// Whole blocks, so that a small scroll asks for nothing new; three are more than any screen shows.
const LIVE_BLOCK_ROWS = 15;

function dealsAround(rows: Row[], firstShown: number): string[] {
  const start = firstShown - (firstShown % LIVE_BLOCK_ROWS);
  return rows
    .slice(start, start + 3 * LIVE_BLOCK_ROWS)
    .flatMap((row) => (row.type === "deal" ? row.deal.id : []));
}
