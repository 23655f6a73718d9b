// What a scout's Profile and an owner's have in common.
import type { Allowance } from "@student-deals/shared/contracts/account";
import type { Deal, User } from "@student-deals/shared/contracts/shapes";
import { DAILY_LIMITS } from "@student-deals/shared/rules/limits";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { deleteDeal } from "@/actions/ownDeal";
import { palette } from "@/config";
import { refreshAll } from "@/data/queryClient";
import { useMyDeals } from "@/hooks/account/useProfile";
import { useUpdates } from "@/hooks/account/useUpdates";
import { useNow } from "@/hooks/device/useNow";
import { openDeal } from "@/services/navigation";
import { useNewUpdates } from "@/stores/account";
import { useUnreachable } from "@/stores/connection";
import { useCentre } from "@/stores/searchLocation";
import { pluralize } from "@/utils/countText";
import { dateTimeText } from "@/utils/timeText";
import { updateText } from "@/utils/updateText";

import { AppText } from "../../bases/AppText";
import { Box } from "../../bases/Box";
import { Button } from "../../bases/Button";
import { Callout } from "../../bases/Callout";
import { Card } from "../../bases/Card";
import { LongList } from "../../bases/LongList";
import { MenuRow } from "../../bases/MenuRow";
import { DealCard } from "../../cards/DealCard";

export function allowanceText(what: "posts" | "votes", { left, nextAt }: Allowance, now: number): string {
  return `${left} of ${DAILY_LIMITS[what]} ${what} left today${nextAt ? ` (next ${dateTimeText(nextAt, now)})` : ""}`;
}

export const openUpdates = () => router.push("/updates");

function NewUpdates({ count }: { count: number }) {
  const latest = useUpdates().updates?.[0];
  return (
    <Card className="border-accent py-1">
      <MenuRow
        icon="notifications"
        iconColor={palette.accent}
        label={pluralize(count, "new update")}
        detail={latest?.isNew ? updateText(latest).text : "On your deals and votes"}
        onPress={openUpdates}
      />
    </Card>
  );
}

export function ProfileNotices({ user }: { user: User }) {
  const newUpdates = useNewUpdates();
  return (
    <>
      {user.suspended && (
        <Callout
          tone="warning"
          icon="ban-outline"
          text="Your account is suspended. You can browse, but not post or vote."
        />
      )}
      {newUpdates > 0 && <NewUpdates count={newUpdates} />}
    </>
  );
}

export const ListHeading = ({ text }: { text: string }) => (
  <AppText variant="heading" level={2} className="px-1 pt-3">
    {text}
  </AppText>
);

function OwnDealCard({ deal, mayEdit }: { deal: Deal; mayEdit: boolean }) {
  const isOffline = useUnreachable();
  return (
    <DealCard deal={deal} now={useNow()} centre={useCentre()} onOpen={openDeal}>
      <Box className="flex-row border-t border-line">
        <Button
          variant="text"
          label="Edit"
          aria-label={`Edit ${deal.title}`}
          disabled={isOffline || !mayEdit}
          onPress={() => router.push(`/deal/${deal.id}/edit`)}
          className="min-h-11 flex-1"
        />
        <Button
          variant="dangerOutline"
          label="Delete"
          aria-label={`Delete ${deal.title}`}
          disabled={isOffline}
          onPress={() => deleteDeal(deal)}
          className="min-h-11 flex-1 border-transparent bg-transparent"
        />
      </Box>
    </DealCard>
  );
}

/** The whole Profile scrolls as the list of the user's own deals. */
export function OwnDeals({
  user,
  ...parts
}: { user: User } & Record<"header" | "footer" | "empty", ReactNode>) {
  const { deals, ...source } = useMyDeals(user.id);
  return (
    <LongList
      items={deals}
      keyOf={({ id }) => id}
      renderRow={(deal) => <OwnDealCard deal={deal} mayEdit={!user.suspended} />}
      source={{ ...source, reload: refreshAll }}
      {...parts}
    />
  );
}
