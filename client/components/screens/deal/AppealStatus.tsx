import { router } from "expo-router";

import { useViewer } from "@/stores/account";
import { useUnreachable } from "@/stores/connection";

import { Button } from "../../bases/Button";
import { Callout } from "../../bases/Callout";
import type { ShownDeal } from "./DealFromRoute";

/** For the poster of a removed deal: the way to ask for a review, or how that stands. */
export function AppealStatus({ deal, viewer }: ShownDeal) {
  const isOffline = useUnreachable();
  const isSuspended = useViewer()?.suspended;
  if (deal.status !== "removed") return null;
  if (viewer.appeal === "open")
    return (
      <Callout tone="new" icon="time-outline" text="You asked for a review. A moderator will look at it." />
    );
  if (viewer.appeal === "decided")
    return (
      <Callout tone="quiet" icon="shield-outline" text="This deal has had its one review, and stays gone." />
    );
  return (
    viewer.canAppeal && (
      <Button
        icon="shield-outline"
        label="Ask for a review"
        disabled={isOffline || isSuspended}
        onPress={() => router.push(`/deal/${deal.id}/appeal`)}
      />
    )
  );
}
