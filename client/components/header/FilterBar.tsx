import { DEAL_CATEGORIES } from "@student-deals/shared/rules/categories";
import type { PerFilter } from "@student-deals/shared/rules/filters";
import { router } from "expo-router";
import { Fragment, type ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { twMerge } from "tailwind-merge";

import { categoryStyles, palette } from "@/config";
import { useIsCompact } from "@/hooks/ui/useIsCompact";
import { chooseRadius, setFilter, toggleCategory, useDealFilters, useRadius } from "@/stores/filters";
import { useCentreName } from "@/stores/searchLocation";

import { AppIcon } from "../bases/AppIcon";
import { AppText } from "../bases/AppText";
import { Chip } from "../bases/Chip";
import { Touchable } from "../bases/Touchable";
import { RadiusPicker } from "../selectors/RadiusPicker";

// From here the categories fit without "On now", which spares a mouse from scrolling sideways.
const WIDE_FROM = 680;

function OnNowChip() {
  const { onNow = false } = useDealFilters();
  return (
    <Chip
      role="checkbox"
      label="On now"
      icon="time-outline"
      color={palette.action}
      limitScaling
      chosen={onNow}
      onPress={() => setFilter("onNow", !onNow || undefined)}
    />
  );
}

function CategoryChips({ fillsRow }: { fillsRow: boolean }) {
  const { category: chosen = [] } = useDealFilters();
  return DEAL_CATEGORIES.map((category) => (
    <Chip
      key={category}
      role="checkbox"
      {...categoryStyles[category]}
      limitScaling
      fillsRow={fillsRow}
      chosen={chosen.includes(category)}
      onPress={() => toggleCategory(category)}
    />
  ));
}

export function FilterBar() {
  const near = `Near ${useCentreName()}`;
  const isWide = useWindowDimensions().width >= WIDE_FROM;
  const isCompact = useIsCompact();
  const controls: PerFilter<ReactNode> = {
    // Typed in the search field above.
    q: null,
    day: null,
    maxPriceCents: null,
    needsCheck: null,
    hideAlcohol: null,
    onNow: !isWide && <OnNowChip />,
    category: <CategoryChips fillsRow={isWide} />,
  };
  return (
    <View className="border-b border-line bg-card">
      <View className="w-full max-w-column self-center">
        <View
          className={twMerge(
            "flex-row items-center gap-1 px-3 pt-0.5",
            isWide && "gap-2",
            isCompact && "gap-0 px-1",
          )}
        >
          <Touchable
            aria-label={`${near}. Change place`}
            onPress={() => router.push("/place")}
            className="mr-auto shrink flex-row items-center gap-0.5"
          >
            <AppText
              variant="label"
              limitScaling
              numberOfLines={2}
              className="shrink pl-1 leading-4 web:leading-[1.15]"
            >
              {near}
            </AppText>
            <AppIcon name="chevron-down" size={14} color={palette.muted} />
          </Touchable>
          {isWide && <OnNowChip />}
          <RadiusPicker label="Search radius" value={useRadius()} onChange={chooseRadius} />
        </View>
        <ScrollView
          horizontal
          // Brings a focused chip wholly into view.
          className="web:scroll-px-28"
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName={twMerge("gap-x-1.5 px-3 pb-0.5", isWide && "w-full flex-wrap")}
        >
          {Object.entries(controls).map(([name, control]) => (
            <Fragment key={name}>{control}</Fragment>
          ))}
        </ScrollView>
      </View>
    </View>
  );
}
