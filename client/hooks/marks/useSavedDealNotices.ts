import type { Deal } from "@student-deals/shared/contracts/shapes";
import { statusAt } from "@student-deals/shared/rules/status";
import { HOUR_MS } from "@student-deals/shared/rules/time";
import { router } from "expo-router";
import { useEffect, useMemo, useRef } from "react";

import { localPush } from "@/services/localPush";
import { usePreferences } from "@/stores/preferences";
import { dateTimeText } from "@/utils/timeText";

import { useStableValue } from "../useStableValue";
import { useSavedDeals } from "./useMarkedDeals";

const WARN_BEFORE_MS = HOUR_MS;

async function planExpiryNotices(deals: Deal[]): Promise<void> {
  const now = Date.now();
  const planned = usePreferences.getState().noticeTimes;
  const notices = deals.flatMap(({ id: dealId, title, restaurant, status, expiresAt }) => {
    if (!expiresAt || statusAt({ status, expiresAt }, now) !== "active") return [];
    const at = Math.max(now, Date.parse(expiresAt) - WARN_BEFORE_MS);
    const body = `${title} at ${restaurant.name} ends ${dateTimeText(expiresAt, at)}.`;
    return { id: `ending ${dealId} ${expiresAt}`, title: "A saved deal ends soon", body, dealId, at };
  });
  usePreferences.setState({ noticeTimes: Object.fromEntries(notices.map(({ id, at }) => [id, at])) });
  const wasRaised = (id: string) => (planned[id] ?? Infinity) <= now;
  await localPush.schedule(notices.filter(({ at }) => at > now));
  await Promise.all(
    notices.filter(({ id, at }) => at <= now && !wasRaised(id)).map((notice) => localPush.raise(notice)),
  );
}

function announceGone({ id, title, restaurant }: Deal): Promise<void> {
  const body = `${title} at ${restaurant.name} is no longer on.`;
  return localPush.raise({ id: `gone ${id}`, title: "A saved deal is gone", body, dealId: id });
}

/** With notices on, tells the student when a saved deal is about to end or is found to be gone. */
export function useSavedDealNotices(): void {
  const noticesOn = usePreferences((preferences) => preferences.noticesOn);
  const { rows } = useSavedDeals();
  const deals = useStableValue(useMemo(() => rows.flatMap(({ deal }) => deal ?? []), [rows]));
  const lastSeen = useRef(deals);

  useEffect(() => {
    const wasActive = new Set(
      lastSeen.current.filter(({ status }) => status === "active").map(({ id }) => id),
    );
    lastSeen.current = deals;
    if (!noticesOn) return;
    const newlyGone = deals.filter(({ id, status }) => status === "removed" && wasActive.has(id));
    // Permission can be withdrawn at any time; Stash shows the same facts either way.
    void Promise.allSettled([planExpiryNotices(deals), ...newlyGone.map(announceGone)]);
  }, [deals, noticesOn]);

  useEffect(
    () => (noticesOn ? localPush.onMessage((dealId) => router.push(`/deal/${dealId}`)) : undefined),
    [noticesOn],
  );
}
