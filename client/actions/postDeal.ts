import { dealsApi } from "@student-deals/shared/contracts/deals";
import type { Deal, User } from "@student-deals/shared/contracts/shapes";
import { isSameRestaurant } from "@student-deals/shared/rules/restaurantNames";
import { randomUUID } from "expo-crypto";

import { call } from "@/api/call";
import { isClientError } from "@/api/errors";
import { refreshAll } from "@/data/queryClient";
import { photoFormData } from "@/services/photoFiles";
import { updateViewer } from "@/stores/account";
import { storeDeals } from "@/stores/deals";
import { discardDraft, keepDraft, updateDraft, useDraft } from "@/stores/draft";
import { showToast } from "@/stores/overlays";
import {
  changedContent,
  contentOf,
  type DealFormValues,
  formValuesOf,
  type RestaurantChoice,
} from "@/utils/dealForm";

export async function uploadPhoto(uri: string): Promise<string> {
  return (await call(dealsApi.uploadPhoto, { body: await photoFormData(uri) })).photoKey;
}

async function sendDraft(values: DealFormValues, idempotencyKey: string) {
  const uploadedBefore = useDraft.getState().draft?.photoKey;
  const photoKey = uploadedBefore ?? (await uploadPhoto(values.photoUri ?? ""));
  updateDraft({ photoKey });
  const { id, name, address, position } = values.restaurant;
  const place = id ? { restaurantId: id } : { restaurant: position && { name, address, ...position } };
  try {
    return await call(dealsApi.post, { body: { ...contentOf(values), ...place, photoKey }, idempotencyKey });
  } catch (error) {
    // The server clears out uploads that wait too long.
    if (!uploadedBefore || !isClientError(error) || error.field !== "photoKey") throw error;
    updateDraft({ photoKey: null });
    return sendDraft(values, idempotencyKey);
  }
}

function isAtChosenRestaurant({ restaurant }: Deal, { id, name, position }: RestaurantChoice) {
  if (id || !position) return id === restaurant.id;
  return isSameRestaurant({ ...position, name }, restaurant);
}

/**
 * An earlier try may have got through unnoticed, and the draft have changed since. Gives its deal those
 * changes, unless the draft is now for another restaurant or the deal has been deleted.
 */
async function catchUpWithDraft(deal: Deal, values: DealFormValues) {
  if (!isAtChosenRestaurant(deal, values.restaurant)) return "elsewhere";
  const photoKey = useDraft.getState().draft?.photoKey ?? undefined;
  const body = { ...changedContent(formValuesOf(deal), values), photoKey };
  try {
    await call(dealsApi.edit, { path: { id: deal.id }, body });
    return "current";
  } catch (error) {
    if (isClientError(error) && error.status === 404) return "deleted";
    throw error;
  }
}

/** Resolves with the deal's id. Until then the draft stays on the device. */
export async function postDeal(user: User, values: DealFormValues): Promise<string> {
  keepDraft(user.id, values);
  const earlierKey = useDraft.getState().draft?.idempotencyKey;
  const idempotencyKey = earlierKey ?? randomUUID();
  updateDraft({ idempotencyKey });
  const { deal, points, pointsAwarded } = await sendDraft(values, idempotencyKey);

  const earlierTry = earlierKey && (await catchUpWithDraft(deal, values));
  if (earlierTry && earlierTry !== "current") {
    updateDraft({ idempotencyKey: null });
    const id = await postDeal(user, values);
    const message = `Posted. Your earlier try, at ${deal.restaurant.name}, got through too: it is in your Profile.`;
    if (earlierTry === "elsewhere") showToast({ award: pointsAwarded, message });
    return id;
  }

  // After a retry, the answer is that of the first try.
  if (!earlierKey) storeDeals([deal]);
  await discardDraft();
  updateViewer({ id: user.id, points });
  showToast({ award: pointsAwarded, message: "Your deal is on the map." });
  void refreshAll();
  return deal.id;
}
