import type { Point } from "@student-deals/shared/rules/geo";
import { Redirect, useIsFocused } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { useAppSettings } from "@/hooks/useAppSettings";
import { useCentre } from "@/stores/whereabouts";

import { Waiting } from "../bases/Blank";
import { Unhurried } from "../bases/Unhurried";
import { Words } from "../bases/Words";
import { Band } from "./Band";
import { FilterBar } from "./FilterBar";
import { Surface } from "./Page";
import { SearchPill } from "./SearchPill";
import { TownSuggestions } from "./TownSuggestions";

/** What Map and List share: the search, the filters, and the need for a search centre. */
export function FinderPage({ title, children }: { title: string; children: (centre: Point) => ReactNode }) {
  const centre = useCentre();
  const settings = useAppSettings();
  const isFocused = useIsFocused();
  const [isTyping, setTyping] = useState(false);

  if (!centre) {
    if (settings.isPending || settings.data?.demoCampus || !isFocused) return <Waiting />;
    return <Redirect href="/welcome" />;
  }
  return (
    <Surface>
      <Words level={1} className="absolute size-px overflow-hidden">
        {title}
      </Words>
      <Band>
        <SearchPill onTyping={setTyping} />
      </Band>
      <TownSuggestions isTyping={isTyping} />
      <FilterBar />
      <View className="flex-1">
        <Unhurried>{children(centre)}</Unhurried>
      </View>
    </Surface>
  );
}
