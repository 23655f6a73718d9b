import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import type { DealDetail } from "@/hooks/cache/cachedDeals";
import { useDeal } from "@/hooks/deals/useDeal";
import { unblockPoster, unhideDeal } from "@/hooks/marks/markActions";
import { returnTo } from "@/hooks/navigation";

import { Blank, Waiting } from "../../bases/Blank";
import { Button } from "../../bases/Button";

export type ShownDeal = Pick<DealDetail, "deal" | "viewer">;

/** The deal that the route names, or what stands in its place: loading, missing, hidden or blocked. */
export function WithRoutedDeal({ children }: { children: (detail: ShownDeal) => ReactNode }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { detail, isMissing, error, reload } = useDeal(id);
  const toMap = <Button look="plain" label="See deals nearby" onPress={() => returnTo("/")} />;

  if (isMissing) {
    return (
      <Blank
        icon="help-outline"
        title="This deal isn't available"
        message="It was deleted, or it is being reviewed."
      >
        {toMap}
      </Blank>
    );
  }
  if (!detail) return <Waiting error={error} onRetry={reload} />;

  const { deal, viewer } = detail;
  if (!viewer.blocked && !viewer.hidden) return children(detail);
  return (
    <Blank
      icon="eye-off-outline"
      title={viewer.blocked ? "You blocked this deal's poster" : "You hid this deal"}
    >
      {viewer.blocked ? (
        <Button label="Unblock" onPress={() => unblockPoster(deal.poster)} />
      ) : (
        <Button label="Unhide" onPress={() => unhideDeal(deal)} />
      )}
      {toMap}
    </Blank>
  );
}
