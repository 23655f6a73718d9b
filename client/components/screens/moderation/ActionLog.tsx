import type { LogEntry } from "@student-deals/shared/contracts/moderation";

import { useNow } from "@/hooks/device/useNow";
import { useLog } from "@/hooks/moderation/useModeration";
import { dateTimeText } from "@/utils/timeText";

import { AppText } from "../../bases/AppText";
import { Card } from "../../bases/Card";
import { EmptyView } from "../../bases/EmptyView";
import { LongList } from "../../bases/LongList";

function actionText(entry: LogEntry): string {
  const deal = entry.deal ? `“${entry.deal.title}”` : "a deleted deal";
  const user = entry.claimantEmail ?? entry.user?.displayName ?? "a deleted account";
  const restaurant = entry.restaurant?.name ?? "a deleted restaurant";
  return {
    dismiss: `Dismissed reports or an appeal on ${deal}`,
    remove: `Removed ${deal}`,
    restore: `Restored ${deal}`,
    suspend: `Suspended ${user}`,
    unsuspend: `Lifted the suspension of ${user}`,
    correctDeal: `Corrected ${deal}`,
    correctRestaurant: `Corrected ${restaurant}`,
    mergeRestaurant: `Merged ${restaurant} into another`,
    confirmClaim: `Confirmed the claim of ${user} to ${restaurant}`,
    releaseClaim: `Released the claim of ${user} to ${restaurant}`,
    other: "Another action",
  }[entry.action];
}

function EntryCard({ entry }: { entry: LogEntry }) {
  const moderator = entry.moderator?.displayName ?? "a former moderator";
  return (
    <Card accessible className="px-4 py-3">
      <AppText variant="strong">{actionText(entry)}</AppText>
      <AppText variant="note">{`By ${moderator}, ${dateTimeText(entry.createdAt, useNow())}`}</AppText>
    </Card>
  );
}

export function ActionLog() {
  const { pages, ...source } = useLog();
  return (
    <LongList
      items={pages?.flatMap(({ entries }) => entries)}
      keyOf={({ id }) => id}
      renderRow={(entry) => <EntryCard entry={entry} />}
      source={source}
      empty={<EmptyView icon="receipt-outline" title="No actions yet" />}
    />
  );
}
