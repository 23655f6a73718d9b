import type { ListedDeal } from "@student-deals/shared/contracts/shapes";
import { View } from "react-native";

import { categoryStyles } from "@/config";
import { ageText } from "@/utils/timeText";

import { AppIcon } from "../bases/AppIcon";
import { AppText } from "../bases/AppText";

export function CategoryLine({ deal, now }: { deal: ListedDeal; now: number }) {
  const { label, icon, color } = categoryStyles[deal.category];
  return (
    <View className="flex-row items-center gap-1">
      <AppIcon name={icon} size={14} color={color} />
      <AppText variant="note" className="shrink">{`${label} · ${ageText(deal.createdAt, now)}`}</AppText>
    </View>
  );
}
