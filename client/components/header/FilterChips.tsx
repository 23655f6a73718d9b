import { DEAL_CATEGORIES } from "@student-deals/shared/rules/categories";
import { type QueryChip, readQuery } from "@student-deals/shared/rules/search/query";
import type { ComponentProps } from "react";

import { categoryStyles, palette } from "@/config";
import { useDelayedWhenCovered } from "@/hooks/ui/useDelayedWhenCovered";
import {
  removeTypedChip,
  setFilter,
  toggleCategory,
  useAskedFilters,
  useDealFilters,
} from "@/stores/filters";
import { filtersText } from "@/utils/filterText";

import { Chip } from "../bases/Chip";

export type FilterMenuName = "When" | "Price";

const ICONS = { When: "time-outline", Price: "cash-outline" } as const;

/** It is unlit while a partial match leaves it out. */
function TypedChip({ chip }: { chip: QueryChip }) {
  const { q = "" } = useDealFilters();
  const label = filtersText(chip.filter);
  return (
    <Chip
      role="button"
      label={label}
      aria-label={`Remove ${label}`}
      endIcon="close"
      limitScaling
      chosen={readQuery(q).chips.some(({ text }) => text === chip.text)}
      onPress={() => removeTypedChip(chip)}
    />
  );
}

export interface QuestionChipsProps {
  openMenu: FilterMenuName | null;
  onMenu: (menu: FilterMenuName | null) => void;
}

/** When and Price. A day or a price that was typed in the search takes the place of its chip, unless that is on too. */
export function QuestionChips({ openMenu, onMenu }: QuestionChipsProps) {
  const { q = "", onNow, day, maxPriceCents } = useDelayedWhenCovered(useAskedFilters());
  const { chips } = readQuery(q);
  const answers = { When: filtersText({ onNow, day }), Price: filtersText({ maxPriceCents }) };
  return (["When", "Price"] as const).flatMap((menu) => {
    const typed = chips.filter(({ filter }) => "maxPriceCents" in filter === (menu === "Price"));
    const answer = answers[menu];
    return [
      (answer || typed.length === 0) && (
        <Chip
          key={menu}
          role="button"
          label={answer || menu}
          aria-label={answer ? `${menu}: ${answer}` : menu}
          aria-expanded={openMenu === menu}
          icon={answer ? undefined : ICONS[menu]}
          endIcon={openMenu === menu ? "chevron-up" : "chevron-down"}
          limitScaling
          chosen={answer !== ""}
          onPress={() => onMenu(openMenu === menu ? null : menu)}
        />
      ),
      ...typed.map((chip) => <TypedChip key={chip.text} chip={chip} />),
    ];
  });
}

export type Toggle = Pick<ComponentProps<typeof Chip>, "label" | "icon" | "color" | "chosen" | "onPress">;

/** The chips that one tap switches on or off. */
export function useToggles(): Toggle[] {
  const { category: chosen = [], needsCheck = false, hideAlcohol } = useDelayedWhenCovered(useAskedFilters());
  return [
    ...DEAL_CATEGORIES.filter((category) => !hideAlcohol || category !== "alcohol").map((category) => ({
      ...categoryStyles[category],
      chosen: chosen.includes(category),
      onPress: () => toggleCategory(category),
    })),
    {
      label: "Needs checking",
      color: palette.ink,
      chosen: needsCheck,
      onPress: () => setFilter("needsCheck", !needsCheck || undefined),
    },
  ];
}
