import type { QueuedDeal } from "@student-deals/shared/contracts/moderation";
import type { Deal } from "@student-deals/shared/contracts/shapes";
import { isImported } from "@student-deals/shared/rules/campusList";
import { priceText } from "@student-deals/shared/rules/price";
import { windowsOf } from "@student-deals/shared/rules/schedule";
import { scheduleText } from "@student-deals/shared/rules/scheduleText";
import { router } from "expo-router";

import { useNow } from "@/hooks/device/useNow";
import { type QueueDecision, useQueueDecision } from "@/hooks/moderation/useModeration";
import type { QueueCard } from "@/hooks/moderation/useQueue";
import { openDeal } from "@/services/navigation";
import { pluralize } from "@/utils/countText";
import { changeText, REASON_TEXTS, reportedCopies, reviewTimer } from "@/utils/reportText";
import { whyEndedText } from "@/utils/statusText";
import { ageText } from "@/utils/timeText";

import { AppText } from "../../bases/AppText";
import { Box } from "../../bases/Box";
import { Button } from "../../bases/Button";
import { Callout } from "../../bases/Callout";
import { Card } from "../../bases/Card";
import { Pill } from "../../bases/Pill";
import { DealCard } from "../../cards/DealCard";
import { HeroPhoto } from "../deal/HeroPhoto";

const BUTTONS = {
  restore: { label: "Restore", variant: "outline" },
  keepRemoved: { label: "Keep it removed", variant: "outline" },
  dismiss: { label: "Dismiss", variant: "outline" },
  remove: { label: "Remove deal", variant: "dangerOutline" },
  suspend: { label: "Suspend poster", variant: "dangerOutline" },
} as const;

function decisionsFor({ current, reports, posterSuspended }: QueuedDeal): QueueDecision[] {
  const isAppealed = current !== null && reports.some(({ reason }) => reason === "appeal");
  const isReported = reports.some(({ reason }) => reason !== "appeal");
  const decisions: QueueDecision[] = isAppealed ? ["restore", "keepRemoved"] : ["dismiss"];
  if (isReported && current && current.endedBy !== "moderator") decisions.push("remove");
  if (!posterSuspended && !(current && isImported(current))) decisions.push("suspend");
  return decisions;
}

function ReportedCopy({ deal }: { deal: Deal }) {
  const terms = [
    deal.priceCents !== null && priceText(deal.priceCents),
    ...windowsOf(deal).map(scheduleText),
  ].filter(Boolean);
  return (
    <Box className="gap-1 rounded-xl border border-line px-4 py-2">
      <AppText variant="label">As it was reported</AppText>
      {/* Its photo may be one that only moderators are given, like a held deal's. */}
      {deal.photoKey && <HeroPhoto deal={{ ...deal, held: true }} />}
      <AppText variant="strong">{deal.title}</AppText>
      <AppText variant="note">{`${deal.restaurant.name}, ${deal.restaurant.address}`}</AppText>
      {terms.length > 0 && <AppText variant="note">{terms.join(" · ")}</AppText>}
      {deal.description ? <AppText>{deal.description}</AppText> : null}
    </Box>
  );
}

export function ReportCard({ shown, latest, onCatchUp }: QueueCard & { onCatchUp: () => void }) {
  const { dealId, current, reports, posterName, posterSuspended } = shown;
  const now = useNow();
  const deciding = useQueueDecision(shown, onCatchUp);
  const copies = reportedCopies(shown);
  const timer = reports[0] && reviewTimer(reports[0], now);
  const whyEnded = current && whyEndedText(current, now, false);
  const change = deciding.isPending ? null : changeText(shown, latest);

  const body = (
    <Box className="gap-2 px-3 pb-3">
      {current?.description ? <AppText variant="note">{`Deal text: ${current.description}`}</AppText> : null}
      <AppText variant="note">{`Posted by ${posterName}${posterSuspended ? ", who is suspended" : ""}`}</AppText>
      {whyEnded && <AppText variant="note">{whyEnded}</AppText>}
      {copies.length > 0 && (
        <Callout
          tone="warning"
          icon={current ? "create-outline" : "trash-outline"}
          text={`${current ? "Edited" : "Deleted"} after it was reported`}
        />
      )}
      {copies.map((copy, index) => (
        <ReportedCopy key={index} deal={copy} />
      ))}
      {/* Its height is fixed, so that word of a change moves nothing. */}
      <Box className="h-12 flex-row items-center justify-between gap-2 border-t border-line">
        {change ? (
          <Button
            variant="text"
            icon="refresh-outline"
            label={change}
            limitScaling
            onPress={onCatchUp}
            className="min-h-11 px-0 py-0"
          />
        ) : (
          <>
            <AppText variant="strong" limitScaling>
              {pluralize(reports.length, "report")}
            </AppText>
            {timer && <Pill icon="time-outline" text={timer.text} tone={timer.isOverdue ? "bad" : "quiet"} />}
          </>
        )}
      </Box>
      {reports.map(({ id, reason, note, createdAt }) => (
        <Box key={id} className="border-l-2 border-line pl-2">
          <AppText variant="label">{`${REASON_TEXTS[reason]} · ${ageText(createdAt, now)}`}</AppText>
          {note ? <AppText>{note}</AppText> : null}
        </Box>
      ))}
      <Box className="flex-row flex-wrap gap-2">
        {decisionsFor(shown).map((decision) => (
          <Button
            key={decision}
            {...BUTTONS[decision]}
            disabled={!latest}
            busy={deciding.isPending && deciding.variables === decision}
            onPress={() => deciding.isPending || deciding.mutate(decision)}
            className="min-h-11 grow basis-2/5 px-2"
          />
        ))}
        {current && (
          <Button
            variant="outline"
            label="Correct deal"
            onPress={() => router.push(`/deal/${dealId}/edit`)}
            className="min-h-11 grow basis-2/5 px-2"
          />
        )}
      </Box>
    </Box>
  );
  return current ? (
    <DealCard deal={current} now={now} centre={null} onOpen={openDeal}>
      {body}
    </DealCard>
  ) : (
    <Card className="pt-3">{body}</Card>
  );
}
