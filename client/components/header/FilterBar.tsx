import { DEAL_CATEGORIES } from "@student-deals/shared/rules/categories";
import { router } from "expo-router";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { twMerge } from "tailwind-merge";

import { categoryStyles, palette } from "@/config";
import { useIsCompact } from "@/hooks/ui/useIsCompact";
import { chooseRadius, toggleCategory, useFilters, useRadius } from "@/stores/filters";
import { useCentreName } from "@/stores/searchLocation";

import { AppIcon } from "../bases/AppIcon";
import { AppText } from "../bases/AppText";
import { Chip } from "../bases/Chip";
import { Touchable } from "../bases/Touchable";
import { RadiusPicker } from "../selectors/RadiusPicker";

// From here the categories fit without "On now", which spares a mouse from scrolling sideways.
const WIDE_FROM = 680;

function OnNowChip() {
  const onNow = useFilters((filters) => filters.onNow);
  return (
    <Chip
      role="checkbox"
      label="On now"
      icon="time-outline"
      color={palette.action}
      limitScaling
      chosen={onNow}
      onPress={() => useFilters.setState({ onNow: !onNow })}
    />
  );
}

export function FilterBar() {
  const categories = useFilters((filters) => filters.categories);
  const near = `Near ${useCentreName()}`;
  const isWide = useWindowDimensions().width >= WIDE_FROM;
  const isCompact = useIsCompact();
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
          {!isWide && <OnNowChip />}
          {DEAL_CATEGORIES.map((category) => (
            <Chip
              key={category}
              role="checkbox"
              {...categoryStyles[category]}
              limitScaling
              fillsRow={isWide}
              chosen={categories.includes(category)}
              onPress={() => toggleCategory(category)}
            />
          ))}
        </ScrollView>
      </View>
    </View>
  );
}
