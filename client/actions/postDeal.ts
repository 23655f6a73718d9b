import { dealsApi } from "@student-deals/shared/contracts/deals";
import type { Deal, User } from "@student-deals/shared/contracts/shapes";
import { POINTS } from "@student-deals/shared/rules/points";
import { isSameRestaurant } from "@student-deals/shared/rules/restaurantNames";
import { randomUUID } from "expo-crypto";

import { call } from "@/api/call";
import { isClientError, isUnreachable } from "@/api/errors";
import { refreshAll } from "@/data/queryClient";
import { photoFormData } from "@/services/photoFiles";
import { showsPoints, updateViewer } from "@/stores/account";
import { storeDeals, storeMissing } from "@/stores/deals";
import { discardDraft, keepDraft, updateDraft, useDraft } from "@/stores/draft";
import { ask, confirmFirst, showToast } from "@/stores/overlays";
import {
  changedContent,
  contentOf,
  formValuesOf,
  type RestaurantChoice,
  type Submission,
} from "@/utils/dealForm";

import { confirmRestaurant } from "./confirmRestaurant";

export async function uploadPhoto(uri: string, signal: AbortSignal): Promise<string> {
  return (await call(dealsApi.uploadPhoto, { body: await photoFormData(uri), signal })).photoKey;
}

/** Uploads the draft's photo only if no earlier try did. */
async function sendWithPhoto<Answer>(
  submission: Submission,
  send: (photoKey: string) => Promise<Answer>,
): Promise<Answer> {
  const uploadedBefore = useDraft.getState().draft?.photoKey;
  const photoKey = uploadedBefore ?? (await uploadPhoto(submission.values.photoUri ?? "", submission.signal));
  updateDraft({ photoKey });
  try {
    return await send(photoKey);
  } catch (error) {
    // The server clears out uploads that wait too long.
    if (!uploadedBefore || !isClientError(error) || error.field !== "photoKey") throw error;
    updateDraft({ photoKey: null });
    return sendWithPhoto(submission, send);
  }
}

/** The deal that an unanswered try made, if any. If it made none, the server sees to it that it never will. */
async function findEarlierTry(signal: AbortSignal): Promise<Deal | null> {
  const idempotencyKey = useDraft.getState().draft?.idempotencyKey;
  if (!idempotencyKey) return null;
  const { deal } = await call(dealsApi.settlePost, { body: { idempotencyKey }, signal });
  if (!deal) updateDraft({ idempotencyKey: null });
  return deal;
}

async function deleteEarlierTry({ id }: Deal, signal: AbortSignal) {
  await call(dealsApi.delete, { path: { id }, signal });
  storeMissing([id]);
}

const isAt = ({ restaurant }: Deal, { id, name, position }: RestaurantChoice) =>
  id || !position ? id === restaurant.id : isSameRestaurant({ name, ...position }, restaurant);

const gotThrough = ({ title, restaurant }: Deal) => ({
  title: "Your earlier try got through",
  message: `“${title}” is already posted at ${restaurant.name}.`,
});

async function finish(deal: Deal, message: string): Promise<string> {
  storeDeals([deal]);
  await discardDraft();
  showToast({ award: showsPoints() ? POINTS.post : undefined, message });
  void refreshAll();
  return deal.id;
}

async function updateEarlierTry(earlier: Deal, submission: Submission) {
  const { values, signal } = submission;
  const local = { timeZone: earlier.restaurant.timeZone, now: Date.now() };
  const changes = changedContent([formValuesOf(earlier, local.now)], values, local);
  const { deal } = await sendWithPhoto(submission, (photoKey) =>
    call(dealsApi.edit, { path: { id: earlier.id }, body: { ...changes, photoKey }, signal }),
  );
  const hasChanged = deal.editedAt !== earlier.editedAt;
  return finish(deal, `Your earlier try got through${hasChanged ? ", and now has your changes" : ""}.`);
}

async function postAfresh(user: User, submission: Submission) {
  const { values, timeZone, signal } = submission;
  const { id, name, address, position } = values.restaurant;
  const place = id ? { restaurantId: id } : { restaurant: position && { name, address, ...position } };
  const { deal, points } = await sendWithPhoto(submission, async (photoKey) => {
    const body = { ...contentOf(values, { timeZone, now: Date.now() }), ...place, photoKey };
    const idempotencyKey = randomUUID();
    updateDraft({ idempotencyKey });
    try {
      return await call(dealsApi.post, { body, idempotencyKey, signal });
    } catch (error) {
      if (isClientError(error)) updateDraft({ idempotencyKey: null });
      throw error;
    }
  });
  updateViewer({ id: user.id, points });
  return finish(deal, "Your deal is on the map.");
}

/** Resolves with the deal's id, or null when the poster backs out of a question. Until then the draft stays. */
export async function postDeal(user: User, submission: Submission): Promise<string | null> {
  const { values, signal } = submission;
  keepDraft(user.id, values);
  const earlier = await findEarlierTry(signal);
  if (earlier && isAt(earlier, values.restaurant)) return updateEarlierTry(earlier, submission);

  // An edit cannot move a deal, and only the poster knows whether this is a correction or another deal.
  const answer =
    earlier &&
    (await ask({
      ...gotThrough(earlier),
      choices: [
        { answer: "move", label: `Move it to ${values.restaurant.name.trim()}`, variant: "primary" },
        { answer: "both", label: "Post this one too" },
      ],
    }));
  if (earlier && !answer) return null;
  const moved = answer === "move" ? earlier : null;

  const restaurant = await confirmRestaurant(values.restaurant, { signal, exceptId: moved?.restaurant.id });
  if (!restaurant) return null;
  submission.showRestaurant(restaurant);
  if (moved) await deleteEarlierTry(moved, signal);
  return postAfresh(user, { ...submission, values: { ...values, restaurant } });
}

/** Asks first, and tells whether the draft was discarded. One that may be public is not let go unseen. */
export async function abandonDraft(signal: AbortSignal): Promise<boolean> {
  const earlier = await findEarlierTry(signal).catch((error: unknown) => {
    if (!isUnreachable(error)) throw error;
    throw new Error("Your last try may have got through. Reconnect to find out, and then discard the draft.");
  });
  if (!earlier) {
    const isSure = await confirmFirst("Discard this draft?", "Its photo and text will be lost.", "Discard");
    if (isSure) await discardDraft();
    return isSure;
  }
  const answer = await ask({
    ...gotThrough(earlier),
    choices: [
      { answer: "keep", label: "Keep it posted", variant: "primary" },
      { answer: "delete", label: "Delete it", variant: "danger" },
    ],
  });
  if (answer === "keep") await finish(earlier, "Your deal is on the map.");
  if (answer === "delete") {
    await deleteEarlierTry(earlier, signal);
    await discardDraft();
    showToast({ message: "Deal deleted." });
    void refreshAll();
  }
  return answer !== null;
}
