import { DEAL_CATEGORIES } from "@student-deals/shared/rules/categories";
import { router } from "expo-router";
import { ScrollView, View } from "react-native";

import { categoryLooks, palette } from "@/config";
import { chooseRadius, toggleCategory, useFilters, useRadius } from "@/stores/filters";
import { useCentreName } from "@/stores/whereabouts";

import { Chip } from "../bases/Chip";
import { Glyph } from "../bases/Glyph";
import { Tap } from "../bases/Tap";
import { Words } from "../bases/Words";
import { RadiusPicker } from "../selectors/RadiusPicker";

export function FilterBar() {
  const categories = useFilters((filters) => filters.categories);
  const onNow = useFilters((filters) => filters.onNow);
  const near = `Near ${useCentreName()}`;
  return (
    <View className="border-b border-line bg-card">
      <View className="flex-row items-center justify-between gap-1 px-3 pt-0.5">
        <Tap
          aria-label={`${near}. Change place`}
          onPress={() => router.push("/place")}
          className="shrink flex-row items-center gap-0.5"
        >
          <Words look="label" numberOfLines={2} className="shrink pl-1 leading-4">
            {near}
          </Words>
          <Glyph name="chevron-down" size={14} color={palette.muted} />
        </Tap>
        <RadiusPicker label="Search radius" value={useRadius()} onChange={chooseRadius} />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-1.5 px-3 pb-0.5"
      >
        <Chip
          role="checkbox"
          label="On now"
          icon="time-outline"
          color={palette.action}
          chosen={onNow}
          onPress={() => useFilters.setState({ onNow: !onNow })}
        />
        {DEAL_CATEGORIES.map((category) => (
          <Chip
            key={category}
            role="checkbox"
            {...categoryLooks[category]}
            chosen={categories.includes(category)}
            onPress={() => toggleCategory(category)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
