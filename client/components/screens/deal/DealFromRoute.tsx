import type { DealViewer } from "@student-deals/shared/contracts/deals";
import type { Deal } from "@student-deals/shared/contracts/shapes";
import { isOnlyAlcohol } from "@student-deals/shared/rules/categories";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { unblockPoster, unhideDeal } from "@/actions/marks";
import { useDeal } from "@/hooks/deals/useDeal";
import { returnTo } from "@/services/navigation";
import { useViewer } from "@/stores/account";
import { usePreferences } from "@/stores/preferences";
import { posterOf } from "@/utils/posterOf";

import { Button } from "../../bases/Button";
import { EmptyView, LoadingView } from "../../bases/EmptyView";

export interface ShownDeal {
  deal: Deal;
  viewer: DealViewer;
}

/** The deal that the route names, or a placeholder: loading, missing, hidden or blocked. */
export function DealFromRoute({ children }: { children: (detail: ShownDeal) => ReactNode }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { detail, isMissing, error, reload } = useDeal(id);
  const hideAlcohol = usePreferences((preferences) => preferences.hideAlcohol);
  const user = useViewer();
  const toMap = <Button variant="outline" label="See deals nearby" onPress={() => returnTo("/")} />;

  if (isMissing) {
    return (
      <EmptyView
        icon="help-outline"
        title="This deal isn't available"
        message="It was deleted, or it is being reviewed."
      >
        {toMap}
      </EmptyView>
    );
  }
  if (!detail) return <LoadingView error={error} onRetry={reload} />;

  const { deal, viewer } = detail;
  // They must be able to reach it, to edit or judge it.
  if (deal.poster.id === user?.id || user?.role === "moderator") return children(detail);
  if (hideAlcohol && isOnlyAlcohol(deal)) {
    return (
      <EmptyView icon="eye-off-outline" title="This deal is only alcohol" message="Hide alcohol is on.">
        <Button label="Open Settings" onPress={() => router.push("/settings")} />
        {toMap}
      </EmptyView>
    );
  }
  if (!viewer.blocked && !viewer.hidden) return children(detail);
  return (
    <EmptyView
      icon="eye-off-outline"
      title={viewer.blocked ? "You blocked this deal's poster" : "You hid this deal"}
    >
      {viewer.blocked ? (
        <Button label="Unblock" onPress={() => unblockPoster(posterOf(deal))} />
      ) : (
        <Button label="Unhide" onPress={() => unhideDeal(deal)} />
      )}
      {toMap}
    </EmptyView>
  );
}
