import type { Deal } from "@student-deals/shared/contracts/shapes";
import { statusAt } from "@student-deals/shared/rules/status";
import { View } from "react-native";

import { hoursText } from "@/utils/hoursText";
import { statusText } from "@/utils/statusText";

import { Pill } from "../bases/Pill";

export function DealPills({ deal, now }: { deal: Deal; now: number }) {
  const hours =
    deal.hours && statusAt(deal, now) === "active" && hoursText(deal.hours, deal.restaurant.timeZone, now);
  return (
    <View className="flex-row flex-wrap gap-1">
      <Pill {...statusText(deal, now)} />
      {hours && <Pill icon="time-outline" text={hours.text} tone={hours.isOn ? "action" : "quiet"} />}
      {deal.official && <Pill icon="shield-checkmark-outline" text="Official" tone="action" />}
    </View>
  );
}
