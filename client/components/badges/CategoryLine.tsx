import type { ListedDeal } from "@student-deals/shared/contracts/shapes";
import { View } from "react-native";

import { categoryLooks } from "@/config";
import { ageText } from "@/utils/timeText";

import { Glyph } from "../bases/Glyph";
import { Words } from "../bases/Words";

export function CategoryLine({ deal, now }: { deal: ListedDeal; now: number }) {
  const { label, icon, color } = categoryLooks[deal.category];
  return (
    <View className="flex-row items-center gap-1">
      <Glyph name={icon} size={14} color={color} />
      <Words look="note" className="shrink">{`${label} · ${ageText(deal.createdAt, now)}`}</Words>
    </View>
  );
}
