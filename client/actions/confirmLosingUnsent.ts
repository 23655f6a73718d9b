import { sendMarks } from "@/data/outbox";
import { useAccount } from "@/stores/account";
import { useDraft } from "@/stores/draft";
import { useMarkStore } from "@/stores/marks";
import { confirmFirst } from "@/stores/overlays";
import { pluralize } from "@/utils/countText";
import { type DealFormValues, titleOf } from "@/utils/dealForm";

/** The id is null for an account that is yet to be made. */
export interface NextAccount {
  id: string | null;
  email: string;
}

function draftName(values: DealFormValues): string | null {
  const title = titleOf(values).trim();
  if (title) return `the draft “${title}”`;
  return values.photoUri || values.description.trim() ? "an untitled draft" : null;
}

function draftsNotOf(ownerId: string | null | undefined): string[] {
  const { draft, edits } = useDraft.getState();
  const changes = Object.values(edits)
    .filter((edit) => edit.ownerId !== ownerId)
    .map(({ before }) => `the changes to “${titleOf(before)}”`);
  const name = draft && draft.ownerId !== ownerId && draftName(draft.values);
  return name ? [name, ...changes] : changes;
}

/** Asks before signing in as `next`, or out for null, when that would erase what an account has not sent. */
export async function confirmLosingUnsent(next: NextAccount | null): Promise<boolean> {
  const { user } = useAccount.getState();
  const unsent = draftsNotOf(next?.id);
  if (user && user.id !== next?.id) {
    await sendMarks();
    const marks = useMarkStore.getState().outbox.length;
    if (marks > 0) unsent.push(`${pluralize(marks, "change")} to saves, hides or blocks`);
  }
  if (unsent.length === 0) return true;
  const loss = `${user?.email ?? "Another account"} hasn't sent ${unsent.join(" or ")} yet.`;
  return next
    ? confirmFirst(
        "Switch accounts?",
        `${loss} Signing in as ${next.email} erases that.`,
        "Erase and sign in",
      )
    : confirmFirst("Sign out now?", `${loss} Signing out erases that.`, "Sign out anyway");
}
