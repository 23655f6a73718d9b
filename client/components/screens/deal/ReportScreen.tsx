import { moderationApi, REPORT_REASONS, type ReportReason } from "@student-deals/shared/contracts/moderation";
import type { Deal } from "@student-deals/shared/contracts/shapes";
import { isImported } from "@student-deals/shared/rules/campusList";
import { TEXT_LIMITS } from "@student-deals/shared/rules/limits";
import { useState } from "react";

import { blockPoster, hideDeal } from "@/actions/marks";
import { useReportDeal } from "@/hooks/deals/useComplaints";
import { goBack } from "@/services/navigation";
import { useUnreachable } from "@/stores/connection";
import { ask } from "@/stores/overlays";
import { posterOf } from "@/utils/posterOf";
import { problemWith } from "@/utils/problems";
import { REASON_TEXTS } from "@/utils/reportText";

import { AppText } from "../../bases/AppText";
import { Button } from "../../bases/Button";
import { FailureNote } from "../../bases/Callout";
import { ChipChoice } from "../../bases/Chip";
import { Field, TextField } from "../../bases/Field";
import { ScrollColumn } from "../../bases/ScrollColumn";
import { Page } from "../../layout/Page";
import { MembersOnly } from "../MembersOnly";
import { DealFromRoute } from "./DealFromRoute";

const REASONS = REPORT_REASONS.map((value) => ({ value, label: REASON_TEXTS[value] }));

async function offerToHide(deal: Deal) {
  goBack();
  const hide = { answer: "hide", label: "Hide this deal" };
  const block = { answer: "block", label: `Block ${posterOf(deal).displayName}` };
  const answer = await ask({
    title: "Thanks for reporting",
    message: "A moderator will look at it within 24 hours. Until then, you don't have to see it.",
    // One wrong row is no reason to lose the campus's whole list.
    choices: isImported(deal) ? [hide] : [hide, block],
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
    <ScrollColumn>
      <AppText variant="heading">{deal.title}</AppText>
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
    </ScrollColumn>
  );
}

export function ReportScreen() {
  return (
    <Page title="Report deal" isWhite>
      <MembersOnly to="report a deal">
        {() => <DealFromRoute>{({ deal }) => <ReportForm deal={deal} />}</DealFromRoute>}
      </MembersOnly>
    </Page>
  );
}
