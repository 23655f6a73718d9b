import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, type RefObject, useRef, useState } from "react";
import { View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIncrementalRows } from "@/hooks/ui/useIncrementalRows";

import { asListRow } from "../keyboard/listRows";
import { Box } from "./Box";
import { Button } from "./Button";
import { LoadingView } from "./EmptyView";

export interface ListSource {
  error: Error | null;
  hasMore?: boolean;
  reload: () => Promise<unknown>;
  loadMore?: () => unknown;
}

interface LongListProps<Item> extends Pick<FlashListProps<Item>, "getItemType" | "onViewableItemsChanged"> {
  /** Undefined until the first answer. */
  items: Item[] | undefined;
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  source: ListSource;
  header?: ReactNode;
  footer?: ReactNode;
  empty: ReactNode;
  onScrolledChange?: (isScrolled: boolean) => void;
  ref?: RefObject<FlashListRef<Item> | null>;
}

const TOP_POINTS = 24;
/** FlashList's own on phones. On the web it keeps twice as many rows ready, and a fling draws them all in one task. */
const DRAW_DISTANCE = 250;

const InColumn = (props: ViewProps) => (
  <View {...props} className="w-full max-w-column self-center px-4 pb-2" />
);

/** A virtualised list with paging, pull to refresh, and its loading, empty and error states. */
export function LongList<Item>({
  items,
  keyOf,
  renderRow,
  source,
  header,
  footer,
  empty,
  onScrolledChange,
  ref,
  ...list
}: LongListProps<Item>) {
  const ownRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? ownRef;
  const [isPulling, setPulling] = useState(false);
  const [isScrolled, setScrolled] = useState(false);
  const { bottom } = useSafeAreaInsets();
  const { error, hasMore, reload, loadMore } = source;
  const given = useIncrementalRows(items);
  const hasAllRows = given === items;

  function ending() {
    if (!items) return <LoadingView error={error} onRetry={reload} />;
    if (hasMore && loadMore)
      return <Button variant="text" label={error ? "Try again" : "Show more"} onPress={loadMore} />;
    return items.length === 0 ? empty : footer;
  }

  return (
    <FlashList
      ref={listRef}
      data={given ?? []}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={keyOf}
      renderItem={({ item }) => <InColumn {...asListRow(keyOf(item))}>{renderRow(item)}</InColumn>}
      ListHeaderComponent={<InColumn>{header ?? <Box className="h-2" />}</InColumn>}
      ListFooterComponent={<InColumn>{hasAllRows && ending()}</InColumn>}
      contentContainerStyle={{ paddingBottom: 16 + bottom }}
      // At the top, new rows should come into view. Anywhere else, the rows in view should stay put.
      maintainVisibleContentPosition={{ disabled: !isScrolled }}
      onScroll={({ nativeEvent }) => {
        const isPastTop = nativeEvent.contentOffset.y > TOP_POINTS;
        // FlashList still remembers where a row was before the list rested at the top, and would jump by all that
        // came in since. This skips that one correction.
        if (isPastTop && !isScrolled) listRef.current?.prepareForLayoutAnimationRender();
        setScrolled(isPastTop);
        onScrolledChange?.(isPastTop);
      }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReachedThreshold={2}
      onEndReached={() => hasAllRows && void loadMore?.()}
      refreshing={isPulling}
      onRefresh={() => {
        setPulling(true);
        void reload().finally(() => setPulling(false));
      }}
      {...list}
    />
  );
}
