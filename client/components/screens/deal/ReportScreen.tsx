import { moderationApi, REPORT_REASONS, type ReportReason } from "@student-deals/shared/contracts/moderation";
import type { Deal } from "@student-deals/shared/contracts/shapes";
import { TEXT_LIMITS } from "@student-deals/shared/rules/limits";
import { useState } from "react";

import { useReportDeal } from "@/hooks/deals/useModeration";
import { blockPoster, hideDeal } from "@/hooks/marks/markActions";
import { goBack } from "@/hooks/navigation";
import { useUnreachable } from "@/stores/connection";
import { ask } from "@/stores/overlays";
import { problemWith } from "@/utils/problems";
import { REASON_TEXTS } from "@/utils/reportText";

import { Button } from "../../bases/Button";
import { FailureNote } from "../../bases/Callout";
import { ChipChoice } from "../../bases/Chip";
import { Column } from "../../bases/Column";
import { Field, TextField } from "../../bases/Field";
import { Words } from "../../bases/Words";
import { Page } from "../../header/Page";
import { MembersOnly } from "../MembersOnly";
import { WithRoutedDeal } from "./WithRoutedDeal";

const REASONS = REPORT_REASONS.map((value) => ({ value, label: REASON_TEXTS[value] }));

async function offerToHide(deal: Deal) {
  goBack();
  const answer = await ask({
    title: "Thanks for reporting",
    message: "A moderator will look at it within 24 hours. Until then, you don't have to see it.",
    choices: [
      { answer: "hide", label: "Hide this deal" },
      { answer: "block", label: `Block ${deal.poster.displayName}` },
    ],
    dismissLabel: "Done",
    outlivesScreen: true,
  });
  if (answer === "hide") hideDeal(deal);
  if (answer === "block") await blockPoster(deal);
}

function ReportForm({ deal }: { deal: Deal }) {
  const [reason, setReason] = useState<ReportReason>();
  const [note, setNote] = useState("");
  const [wasTried, setTried] = useState(false);
  const reporting = useReportDeal(deal.id);
  const noteProblem = problemWith(moderationApi.report.body.shape.note, note);

  function send() {
    setTried(true);
    if (reason && !noteProblem)
      reporting.mutate({ reason, note }, { onSuccess: () => void offerToHide(deal) });
  }

  return (
    <Column>
      <Words look="heading">{deal.title}</Words>
      <Field label="What's wrong with it?" error={wasTried && !reason ? "Choose a reason." : undefined}>
        <ChipChoice label="Reason" options={REASONS} value={reason} onChange={setReason} />
      </Field>
      <TextField
        multiline
        label="Note (optional)"
        value={note}
        limit={TEXT_LIMITS.reportNote.max}
        error={noteProblem}
        onChangeText={setNote}
      />
      <FailureNote error={reporting.error} />
      <Button label="Send report" busy={reporting.isPending} disabled={useUnreachable()} onPress={send} />
    </Column>
  );
}

export function ReportScreen() {
  return (
    <Page title="Report deal" isWhite>
      <MembersOnly to="report a deal">
        {() => <WithRoutedDeal>{({ deal }) => <ReportForm deal={deal} />}</WithRoutedDeal>}
      </MembersOnly>
    </Page>
  );
}
