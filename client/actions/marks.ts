import type { Deal, Person } from "@student-deals/shared/contracts/shapes";
import { isImported } from "@student-deals/shared/rules/campusList";
import { HOLDING_LIMITS } from "@student-deals/shared/rules/limits";

import { lookUpDeals } from "@/data/deals";
import { sendMarks } from "@/data/outbox";
import { useAccount } from "@/stores/account";
import { useDealStore } from "@/stores/deals";
import { addChange, currentMarks, storeName } from "@/stores/marks";
import { ask, confirmFirst, showFailure, showToast } from "@/stores/overlays";
import type { MarkChange } from "@/utils/marks";
import { posterOf } from "@/utils/posterOf";
import { isLive } from "@/utils/visibility";

import { goSignIn } from "./account";

const viewerId = () => useAccount.getState().user?.id ?? null;

/** Takes effect on the device at once, and reaches the server when it can. */
export function mark(change: MarkChange): void {
  addChange(change, viewerId() === null);
  void sendMarks();
}

function unhiddenText(id: string): string {
  const { deals, missing } = useDealStore.getState();
  const deal = deals.get(id);
  if (missing.has(id)) return "Unhidden, but the deal is no longer there.";
  if (!deal) return "Unhidden.";
  if (!isLive(deal, Date.now())) return "Unhidden, but the deal is over.";
  return currentMarks().block.includes(deal.poster.id)
    ? "Unhidden, but its poster is blocked."
    : "The deal is back.";
}

export function unhideDeal({ id }: { id: string }): void {
  mark({ kind: "hide", id, on: false });
  const message = unhiddenText(id);
  showToast({ message });
  // The device's copy may be behind.
  lookUpDeals([id]).then(
    () => unhiddenText(id) !== message && showToast({ message: unhiddenText(id) }),
    () => undefined,
  );
}

export function hideDeal({ id }: Deal): void {
  mark({ kind: "hide", id, on: true });
  showToast({ message: "Deal hidden.", undo: () => unhideDeal({ id }) });
}

export function unblockPoster(person: Person): void {
  mark({ kind: "block", id: person.id, on: false });
  showToast({ message: `${person.displayName} is unblocked.` });
}

/** Tells whether the poster was blocked. */
export async function blockPoster(deal: Deal): Promise<boolean> {
  if (viewerId() === null) {
    const answer = await ask({
      title: "Sign in to block",
      message: "Blocking a poster needs a free account. You can hide this deal without one.",
      choices: [{ answer: "sign-in", label: "Sign in", variant: "primary" }],
    });
    if (answer) goSignIn(`/deal/${deal.id}`);
    return false;
  }
  const person = posterOf(deal);
  const consequence = isImported(deal)
    ? "You won't see any deal from the campus's list, at any restaurant. You can unblock it in Settings."
    : "You won't see their deals, now or later. They won't be told, and you can unblock them in Settings.";
  if (!(await confirmFirst(`Block ${person.displayName}?`, consequence, "Block"))) return false;
  storeName(person);
  mark({ kind: "block", id: person.id, on: true });
  showToast({ message: `${person.displayName} is blocked.`, undo: () => unblockPoster(person) });
  return true;
}

export const isSaved = (dealId: string) => currentMarks().save.includes(dealId);

export function toggleSaved({ id }: { id: string }): void {
  const on = !isSaved(id);
  if (on && currentMarks().save.length >= HOLDING_LIMITS.favorites) {
    showFailure(new Error(`Your Stash holds ${HOLDING_LIMITS.favorites} deals. Remove one to save another.`));
    return;
  }
  mark({ kind: "save", id, on });
  const undo = useDealStore.getState().missing.has(id) ? undefined : () => toggleSaved({ id });
  showToast(on ? { message: "Saved to your Stash." } : { message: "Removed from your Stash.", undo });
}

/** The menu of a deal's card. */
export async function openDealMenu(deal: Deal): Promise<void> {
  const isOwn = deal.poster.id === viewerId();
  const forOthers = [
    { answer: "hide", label: "Hide this deal" },
    { answer: "block", label: `Block ${posterOf(deal).displayName}` },
  ] as const;
  const answer = await ask({
    title: deal.title,
    message: deal.restaurant.name,
    choices: [
      { answer: "save", label: isSaved(deal.id) ? "Remove from Stash" : "Save to Stash" },
      ...(isOwn ? [] : forOthers),
    ],
  });
  if (answer === "save") toggleSaved(deal);
  if (answer === "hide") hideDeal(deal);
  if (answer === "block") await blockPoster(deal);
}
