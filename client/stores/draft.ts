import type { Hours } from "@student-deals/shared/rules/hours";

import { discardDraftPhoto } from "@/services/photoFiles";
import { BLANK_DEAL, type DealFormValues } from "@/utils/dealForm";
import { ANY_TIME, deviceTimeZone, exactEnd } from "@/utils/scheduleForm";

import { useAccount } from "./account";
import { persistedStore } from "./persistedStore";

export interface Draft {
  ownerId: string;
  /** The photo itself is kept apart, as a file. */
  values: DealFormValues;
  /** Set while a try is unanswered, so that the server can say whether it got through. */
  idempotencyKey: string | null;
  /** Set once the photo is uploaded. */
  photoKey: string | null;
}

/** Unsaved changes to a posted deal. */
export interface Edit {
  ownerId: string;
  before: DealFormValues;
  values: DealFormValues;
  /** What earlier tries sent. Any of them may have got through. */
  tried: DealFormValues[];
}

interface Drafts {
  draft: Draft | null;
  /** By deal id. */
  edits: Record<string, Edit>;
}

type FirstValues = Partial<DealFormValues> & { hours: Hours | null; expiresAt: string | null };

/** The first version held one window, and an end that was chosen by the device's clock. */
function withWindowsAndEnd({ draft }: { draft: { values: FirstValues } | null }) {
  if (!draft) return { draft };
  const { hours, expiresAt, ...rest } = draft.values;
  const end = expiresAt && exactEnd(Date.parse(expiresAt), deviceTimeZone());
  return { draft: { ...draft, values: { ...BLANK_DEAL, ...rest, windows: [hours ?? ANY_TIME], end } } };
}

export const useDraft = persistedStore<Drafts>(
  "draft",
  { draft: null, edits: {} },
  { migrations: [withWindowsAndEnd] },
);

/** The name under which a photo is kept: the new deal's, or that of an edit. */
export const photoName = (dealId?: string) => (dealId ? `edit-photo-${dealId}` : "draft-photo");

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
  await discardDraftPhoto(photoName());
}

export function keepEdit(dealId: string, edit: Pick<Edit, "before" | "values"> & Partial<Edit>): void {
  const ownerId = useAccount.getState().user?.id;
  if (!ownerId) return;
  useDraft.setState(({ edits }) => ({
    edits: { ...edits, [dealId]: { ownerId, tried: [], ...edits[dealId], ...edit } },
  }));
}

export async function discardEdit(dealId: string): Promise<void> {
  useDraft.setState(({ edits }) => ({
    edits: Object.fromEntries(Object.entries(edits).filter(([id]) => id !== dealId)),
  }));
  await discardDraftPhoto(photoName(dealId));
}

/** Erases the draft and all edits, but for those of this account. */
export async function discardDraftsExcept(ownerId: string | null): Promise<void> {
  const { draft, edits } = useDraft.getState();
  const others = Object.entries(edits).filter(([, edit]) => edit.ownerId !== ownerId);
  await Promise.all([...others.map(([id]) => discardEdit(id)), draft?.ownerId !== ownerId && discardDraft()]);
}
