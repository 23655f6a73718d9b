import type { Point } from "@student-deals/shared/rules/geo";
import { Redirect, useIsFocused } from "expo-router";
import { type ReactNode, useState } from "react";

import { useAppSettings } from "@/hooks/useAppSettings";
import { useCentre } from "@/stores/searchLocation";

import { AppText } from "../bases/AppText";
import { Box } from "../bases/Box";
import { LoadingView } from "../bases/EmptyView";
import { FilterBar } from "../header/FilterBar";
import type { FilterMenuName } from "../header/FilterChips";
import { FilterMenu } from "../header/FilterMenu";
import { PartialMatchNote } from "../header/PartialMatchNote";
import { SearchPill } from "../header/SearchPill";
import { TopBar } from "../header/TopBar";
import { TownSuggestions } from "../header/TownSuggestions";
import { ScreenBackground } from "./Page";

/** What Map and List share: the search, the filters, and the need for a search centre. */
export function FinderPage({ title, children }: { title: string; children: (centre: Point) => ReactNode }) {
  const centre = useCentre();
  const settings = useAppSettings();
  const isFocused = useIsFocused();
  const [isTyping, setTyping] = useState(false);
  const [menu, setMenu] = useState<FilterMenuName | null>(null);
  if (menu && !isFocused) setMenu(null);

  if (!centre) {
    if (settings.isPending || settings.data?.demoCampus || !isFocused) return <LoadingView />;
    return <Redirect href="/welcome" />;
  }
  return (
    <ScreenBackground>
      <AppText level={1} className="absolute size-px overflow-hidden">
        {title}
      </AppText>
      <TopBar>
        <SearchPill onTyping={setTyping} />
      </TopBar>
      <TownSuggestions isTyping={isTyping} />
      <FilterBar openMenu={menu} onMenu={setMenu} />
      <Box className="flex-1">
        {menu && <FilterMenu name={menu} onClose={() => setMenu(null)} />}
        <PartialMatchNote centre={centre} />
        {children(centre)}
      </Box>
    </ScreenBackground>
  );
}
