import type { SectionOrder } from "@student-deals/shared/contracts/finding";
import type { Point } from "@student-deals/shared/rules/geo";
import { PAGE_SIZES } from "@student-deals/shared/rules/limits";
import { hashKey } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { palette } from "@/config";
import { useAreaFilters } from "@/hooks/finding/useAreaFilters";
import { useSections } from "@/hooks/finding/useSections";
import { useViewer } from "@/stores/account";
import { useSearch } from "@/stores/filters";

import { IconButton } from "../bases/Button";
import { ChipChoice } from "../bases/Chip";
import { EmptyView } from "../bases/EmptyView";
import { NoDealsActions, noDealsText } from "../finding/NoDeals";
import { SectionList } from "../finding/SectionList";
import { FinderPage } from "../layout/FinderPage";

const ORDERS: { value: SectionOrder; label: string; color: string }[] = [
  { value: "newest", label: "Newest first", color: palette.ink },
  { value: "nearest", label: "Nearest first", color: palette.ink },
];

/** Behind another screen the rows stay as they were, and they catch up when the student returns. */
const FrozenWhenUnfocused = memo(
  function FrozenWhenUnfocused(props: { isUnfocused: boolean; children: ReactNode }) {
    return props.children;
  },
  (_before, { isUnfocused }) => isUnfocused,
);

function DealList({ centre }: { centre: Point }) {
  const filters = useAreaFilters(centre);
  const { groups, order, ...source } = useSections(filters);
  const isFocused = useIsFocused();
  const viewerId = useViewer()?.id;
  const list = (
    <SectionList
      // Another search, or another account, starts from the top.
      key={hashKey([filters, order, viewerId])}
      groups={groups}
      dealsPerSection={PAGE_SIZES.dealsPerSection}
      centre={centre}
      source={source}
      header={
        <View className="-mb-3 flex-row items-center justify-between pt-1">
          <View className="flex-1">
            <ChipChoice
              label="Order"
              options={ORDERS}
              value={order}
              onChange={(chosen) => useSearch.setState({ order: chosen })}
            />
          </View>
          <IconButton icon="refresh-outline" label="Refresh" onPress={source.reload} />
        </View>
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

export const ListScreen = () => (
  <FinderPage title="Deals list">{(centre) => <DealList centre={centre} />}</FinderPage>
);
