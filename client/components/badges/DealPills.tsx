import type { Deal } from "@student-deals/shared/contracts/shapes";
import { isOnNow } from "@student-deals/shared/rules/schedule";
import { statusAt } from "@student-deals/shared/rules/status";

import { hoursText } from "@/utils/hoursText";
import { statusText } from "@/utils/statusText";

import { Box } from "../bases/Box";
import { Pill } from "../bases/Pill";

export const dealHoursText = (deal: Deal, now: number, day?: number) =>
  statusAt(deal, now) === "active" ? hoursText(deal, deal.restaurant.timeZone, now, day) : null;

export function DealPills({ deal, now, day }: { deal: Deal; now: number; day?: number }) {
  const hours = dealHoursText(deal, now, day);
  const isOn = isOnNow(deal, deal.restaurant.timeZone, now);
  return (
    <Box className="flex-row flex-wrap gap-x-1 gap-y-0.5">
      <Pill {...statusText(deal, now)} />
      {hours && (
        <Pill
          icon={isOn ? "time-outline" : "calendar-outline"}
          text={hours}
          tone={isOn ? "action" : "quiet"}
        />
      )}
      {deal.official && <Pill icon="shield-checkmark-outline" text="Official" tone="action" />}
    </Box>
  );
}
