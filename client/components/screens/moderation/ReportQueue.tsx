import type { OpenReport, ReportAction } from "@student-deals/shared/contracts/moderation";
import { View } from "react-native";

import { useDecide, useOpenReports } from "@/hooks/deals/useModeration";
import { useNow } from "@/hooks/device/useNow";
import { openDeal } from "@/hooks/navigation";
import { REASON_TEXTS, reviewTimer } from "@/utils/reportText";

import { Blank } from "../../bases/Blank";
import { Button } from "../../bases/Button";
import { Callout } from "../../bases/Callout";
import { LongList } from "../../bases/LongList";
import { Pill } from "../../bases/Pill";
import { Words } from "../../bases/Words";
import { DealCard } from "../../cards/DealCard";

const ACTIONS: { action: ReportAction; label: string; look: "plain" | "wary" }[] = [
  { action: "dismiss", label: "Dismiss", look: "plain" },
  { action: "remove", label: "Remove deal", look: "wary" },
  { action: "suspend", label: "Suspend poster", look: "wary" },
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
          <Words look="strong">{`Reported as ${REASON_TEXTS[reason].toLowerCase()}`}</Words>
          <Pill icon="time-outline" text={timer.text} tone={timer.isOverdue ? "bad" : "quiet"} />
        </View>
        {note ? <Words>{note}</Words> : null}
        {isEditedSince && (
          <Callout tone="warning" icon="create-outline" text="Edited after it was reported" />
        )}
        {deal.description ? <Words look="note">{`Deal text: ${deal.description}`}</Words> : null}
        <Words look="note">{`Posted by ${deal.poster.displayName}${posterSuspended ? ", who is suspended" : ""}`}</Words>
        <View className="flex-row flex-wrap gap-2">
          {ACTIONS.filter(({ action }) => action !== "suspend" || !posterSuspended).map(
            ({ action, ...look }) => (
              <Button
                key={action}
                {...look}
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
      draw={(report) => <ReportCard report={report} />}
      source={source}
      empty={<Blank icon="checkmark-done-outline" title="No open reports" />}
    />
  );
}
