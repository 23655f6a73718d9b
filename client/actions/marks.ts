import type { Deal, Person } from "@student-deals/shared/contracts/shapes";
import { HOLDING_LIMITS } from "@student-deals/shared/rules/limits";

import { syncMarks } from "@/data/outbox";
import { useAccount } from "@/stores/account";
import { addMark } from "@/stores/marks";
import { ask, confirmFirst, showFailure, showToast } from "@/stores/overlays";
import { addToStash, removeFromStash, useStash } from "@/stores/stash";
import type { MarkChange } from "@/utils/marks";

import { goSignIn } from "./account";

const viewerId = () => useAccount.getState().user?.id ?? null;

/** Takes effect on the device at once, and reaches the server when it can. */
function mark(change: MarkChange): void {
  addMark(change, viewerId() === null);
  void syncMarks();
}

export function unhideDeal(deal: Deal): void {
  mark({ kind: "hide", targetId: deal.id, on: false, deal });
  showToast({ message: "The deal is back." });
}

export function hideDeal(deal: Deal): void {
  mark({ kind: "hide", targetId: deal.id, on: true, deal });
  showToast({ message: "Deal hidden.", undo: () => unhideDeal(deal) });
}

export function unblockPoster(person: Person): void {
  mark({ kind: "block", targetId: person.id, on: false, person });
  showToast({ message: `${person.displayName} is unblocked.` });
}

/** Tells whether the poster was blocked. */
export async function blockPoster({ id: dealId, poster: person }: Deal): Promise<boolean> {
  if (viewerId() === null) {
    const answer = await ask({
      title: "Sign in to block",
      message: "Blocking a poster needs a free account. You can hide this deal without one.",
      choices: [{ answer: "sign-in", label: "Sign in", variant: "primary" }],
    });
    if (answer) goSignIn(`/deal/${dealId}`);
    return false;
  }
  const consequence =
    "You won't see their deals, now or later. They won't be told, and you can unblock them in Settings.";
  if (!(await confirmFirst(`Block ${person.displayName}?`, consequence, "Block"))) return false;
  mark({ kind: "block", targetId: person.id, on: true, person });
  showToast({ message: `${person.displayName} is blocked.`, undo: () => unblockPoster(person) });
  return true;
}

export const isSaved = (dealId: string) => useStash.getState().saved.some(({ deal }) => deal.id === dealId);

export function toggleSaved(deal: Deal): void {
  const on = !isSaved(deal.id);
  const ownerId = viewerId();
  if (!on) removeFromStash(deal.id);
  else if (!addToStash({ deal, ownerId })) {
    showFailure(new Error(`Your Stash holds ${HOLDING_LIMITS.favorites} deals. Remove one to save another.`));
    return;
  }
  // A guest's favorites stay on the device.
  if (ownerId) mark({ kind: "save", targetId: deal.id, on, deal });
  showToast(
    on
      ? { message: "Saved to your Stash." }
      : { message: "Removed from your Stash.", undo: () => toggleSaved(deal) },
  );
}

/** The menu of a deal's card. */
export async function openDealMenu(deal: Deal): Promise<void> {
  const isOwn = deal.poster.id === viewerId();
  const answer = await ask({
    title: deal.title,
    message: deal.restaurant.name,
    choices: [
      { answer: "save", label: isSaved(deal.id) ? "Remove from Stash" : "Save to Stash" },
      { answer: "hide", label: "Hide this deal" },
      ...(isOwn ? [] : [{ answer: "block" as const, label: `Block ${deal.poster.displayName}` }]),
    ],
  });
  if (answer === "save") toggleSaved(deal);
  if (answer === "hide") hideDeal(deal);
  if (answer === "block") await blockPoster(deal);
}
