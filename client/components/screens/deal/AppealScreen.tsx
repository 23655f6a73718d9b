import { moderationApi } from "@student-deals/shared/contracts/moderation";
import { TEXT_LIMITS } from "@student-deals/shared/rules/limits";
import { useState } from "react";

import { useAppeal } from "@/hooks/deals/useComplaints";
import { goBack } from "@/services/navigation";
import { showToast } from "@/stores/overlays";
import { problemWith } from "@/utils/problems";

import { AppText } from "../../bases/AppText";
import { Button } from "../../bases/Button";
import { FailureNote } from "../../bases/Callout";
import { TextField } from "../../bases/Field";
import { ScrollColumn } from "../../bases/ScrollColumn";
import { Page } from "../../layout/Page";
import { MembersOnly } from "../MembersOnly";
import { DealFromRoute, type ShownDeal } from "./DealFromRoute";

function thankAndLeave() {
  goBack();
  showToast({ message: "Sent. The answer will be in your updates." });
}

function AppealForm({ deal }: ShownDeal) {
  const [note, setNote] = useState("");
  const appealing = useAppeal(deal.id);
  const problem = problemWith(moderationApi.appeal.body.shape.note, note);
  return (
    <ScrollColumn>
      <AppText variant="heading">{deal.title}</AppText>
      <AppText className="text-muted">
        A moderator will look at it, and can bring it back. You can ask once for each deal.
      </AppText>
      <TextField
        multiline
        label="Why should it be back? (optional)"
        placeholder="It runs on Tuesdays only, and I had it this week"
        value={note}
        limit={TEXT_LIMITS.reportNote.max}
        error={problem}
        onChangeText={setNote}
      />
      <FailureNote error={appealing.error} />
      <Button
        label="Send request"
        busy={appealing.isPending}
        onPress={() => problem ?? appealing.mutate(note, { onSuccess: thankAndLeave })}
      />
    </ScrollColumn>
  );
}

export function AppealScreen() {
  return (
    <Page title="Ask for a review" isWhite>
      <MembersOnly to="ask for a review">
        {() => <DealFromRoute>{(detail) => <AppealForm {...detail} />}</DealFromRoute>}
      </MembersOnly>
    </Page>
  );
}
