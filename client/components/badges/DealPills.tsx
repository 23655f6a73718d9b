import type { Deal } from "@student-deals/shared/contracts/shapes";
import { isOnNow } from "@student-deals/shared/rules/schedule";
import { statusAt } from "@student-deals/shared/rules/status";

import { hoursText } from "@/utils/hoursText";
import { statusText } from "@/utils/statusText";

import { Box } from "../bases/Box";
import { Pill } from "../bases/Pill";

/** Plain values, so that a tick of the clock that changes no word draws nothing again. */
export function pillsOf(deal: Deal, now: number, day?: number) {
  const { text, tone } = statusText(deal, now);
  const { timeZone } = deal.restaurant;
  return {
    status: text,
    tone,
    hours: statusAt(deal, now) === "active" ? hoursText(deal, timeZone, now, day) : null,
    isOn: isOnNow(deal, timeZone, now),
    isOfficial: deal.official,
  };
}

export function DealPills({ status, tone, hours, isOn, isOfficial }: ReturnType<typeof pillsOf>) {
  return (
    <Box className="flex-row flex-wrap gap-x-1 gap-y-0.5">
      <Pill text={status} tone={tone} />
      {hours && (
        <Pill
          icon={isOn ? "time-outline" : "calendar-outline"}
          text={hours}
          tone={isOn ? "action" : "quiet"}
        />
      )}
      {isOfficial && <Pill icon="shield-checkmark-outline" text="Official" tone="action" />}
    </Box>
  );
}
