import { discardDraftPhoto } from "@/services/photoFiles";
import type { DealFormValues } from "@/utils/dealForm";

import { persistedStore } from "./persistedStore";

export interface Draft {
  ownerId: string;
  /** The photo itself is kept apart, as a file. */
  values: DealFormValues;
  /** Made at the first attempt and sent with every retry, so that a deal is never posted twice. */
  idempotencyKey: string | null;
  /** Set once the photo is uploaded. */
  photoKey: string | null;
}

export const useDraft = persistedStore<{ draft: Draft | null }>("draft", { draft: null });

export function updateDraft(changes: Partial<Draft>): void {
  useDraft.setState(({ draft }) => ({ draft: draft && { ...draft, ...changes } }));
}

export function keepDraft(ownerId: string, values: DealFormValues): void {
  useDraft.setState(({ draft }) => ({
    draft: { idempotencyKey: null, photoKey: null, ...draft, ownerId, values },
  }));
}

export async function discardDraft(): Promise<void> {
  useDraft.setState({ draft: null });
  await discardDraftPhoto();
}
