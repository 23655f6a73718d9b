import { dealsApi } from "@student-deals/shared/contracts/deals";
import type { Deal } from "@student-deals/shared/contracts/shapes";
import { levelFor, POINTS } from "@student-deals/shared/rules/points";

import { call } from "@/api/call";
import { isNotFound } from "@/api/errors";
import { refreshAll } from "@/data/queryClient";
import { showsPoints, useAccount } from "@/stores/account";
import { tickNow } from "@/stores/clock";
import { storeDeals, storeMissing } from "@/stores/deals";
import { discardEdit, keepEdit, useDraft } from "@/stores/draft";
import { confirmFirst, showFailure, showToast } from "@/stores/overlays";
import { changedContent, type DealFormValues, type Submission } from "@/utils/dealForm";

import { isSaved, mark } from "./marks";
import { uploadPhoto } from "./postDeal";

export async function editDeal(id: string, before: DealFormValues, submission: Submission): Promise<void> {
  const { values, timeZone, signal } = submission;
  const photoKey = values.photoUri ? await uploadPhoto(values.photoUri, signal) : undefined;
  const tried = useDraft.getState().edits[id]?.tried ?? [];
  keepEdit(id, { before, values, tried: [...tried, values] });
  // An unanswered try may have got through, so what has been changed back since is sent too.
  const changes = changedContent([before, ...tried], values, { timeZone, now: Date.now() });
  storeDeals([(await call(dealsApi.edit, { path: { id }, body: { ...changes, photoKey }, signal })).deal]);
  await discardEdit(id);
  void refreshAll();
  showToast({ message: "Changes saved." });
}

/** For its poster, or the restaurant's confirmed owner. */
export async function endDeal({ id, poster }: Deal): Promise<void> {
  const keeps = showsPoints() ? ` You keep its ${POINTS.post} points.` : "";
  const message =
    poster.id === useAccount.getState().user?.id
      ? `It leaves the map and the list.${keeps} A later end date brings it back.`
      : "It leaves the map and the list, and its poster is told. Only a moderator can bring it back.";
  if (!(await confirmFirst("End this deal?", message, "End deal"))) return;
  try {
    storeDeals([(await call(dealsApi.end, { path: { id } })).deal]);
    tickNow();
    showToast({ message: "Deal ended." });
  } catch (error) {
    showFailure(error);
  }
  void refreshAll();
}

function deletionWarning(points: number): string {
  if (!showsPoints()) return "This can't be undone.";
  const [before, after] = [levelFor(points), levelFor(points - POINTS.post)];
  const levelLoss = before === after ? "" : ` and drop from ${before.name} to ${after.name}`;
  return `You'll lose its ${POINTS.post} points${levelLoss}. This can't be undone. Ending a deal keeps the points.`;
}

/** Tells whether the deal was deleted. */
export async function deleteDeal({ id }: Deal): Promise<boolean> {
  const warning = deletionWarning(useAccount.getState().user?.points ?? 0);
  if (!(await confirmFirst("Delete this deal?", warning, "Delete deal"))) return false;
  try {
    await call(dealsApi.delete, { path: { id } });
    showToast({ message: showsPoints() ? `Deal deleted. −${POINTS.post} points.` : "Deal deleted." });
  } catch (error) {
    if (!isNotFound(error)) {
      showFailure(error);
      return false;
    }
    showToast({ message: "That deal was already deleted." });
  }
  storeMissing([id]);
  if (isSaved(id)) mark({ kind: "save", id, on: false });
  void refreshAll();
  return true;
}
