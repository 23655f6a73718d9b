import type { OpenReport, ReportAction } from "@student-deals/shared/contracts/moderation";
import { View } from "react-native";

import { useDecide, useOpenReports } from "@/hooks/deals/useModeration";
import { useNow } from "@/hooks/device/useNow";
import { openDeal } from "@/services/navigation";
import { REASON_TEXTS, reviewTimer } from "@/utils/reportText";

import { AppText } from "../../bases/AppText";
import { Button } from "../../bases/Button";
import { Callout } from "../../bases/Callout";
import { EmptyView } from "../../bases/EmptyView";
import { LongList } from "../../bases/LongList";
import { Pill } from "../../bases/Pill";
import { DealCard } from "../../cards/DealCard";

const ACTIONS: { action: ReportAction; label: string; variant: "outline" | "dangerOutline" }[] = [
  { action: "dismiss", label: "Dismiss", variant: "outline" },
  { action: "remove", label: "Remove deal", variant: "dangerOutline" },
  { action: "suspend", label: "Suspend poster", variant: "dangerOutline" },
];

function ReportCard({ report }: { report: OpenReport }) {
  const { id, deal, reason, note, posterSuspended } = report;
  const now = useNow();
  const timer = reviewTimer(report, now);
  const isEditedSince = deal.editedAt !== null && Date.parse(deal.editedAt) > Date.parse(report.createdAt);
  const deciding = useDecide(id);
  return (
    <DealCard deal={deal} now={now} centre={null} onOpen={openDeal}>
      <View className="gap-2 border-t border-line p-3">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <AppText variant="strong">{`Reported as ${REASON_TEXTS[reason].toLowerCase()}`}</AppText>
          <Pill icon="time-outline" text={timer.text} tone={timer.isOverdue ? "bad" : "quiet"} />
        </View>
        {note ? <AppText>{note}</AppText> : null}
        {isEditedSince && (
          <Callout tone="warning" icon="create-outline" text="Edited after it was reported" />
        )}
        {deal.description ? <AppText variant="note">{`Deal text: ${deal.description}`}</AppText> : null}
        <AppText variant="note">{`Posted by ${deal.poster.displayName}${posterSuspended ? ", who is suspended" : ""}`}</AppText>
        <View className="flex-row flex-wrap gap-2">
          {ACTIONS.filter(({ action }) => action !== "suspend" || !posterSuspended).map(
            ({ action, ...appearance }) => (
              <Button
                key={action}
                {...appearance}
                busy={deciding.isPending && deciding.variables === action}
                onPress={() => deciding.mutate(action)}
                className="min-h-11 grow px-2"
              />
            ),
          )}
        </View>
      </View>
    </DealCard>
  );
}

export function ReportQueue() {
  const { pages, ...source } = useOpenReports();
  return (
    <LongList
      items={pages?.flatMap(({ reports }) => reports)}
      keyOf={({ id }) => id}
      renderRow={(report) => <ReportCard report={report} />}
      source={source}
      empty={<EmptyView icon="checkmark-done-outline" title="No open reports" />}
    />
  );
}
