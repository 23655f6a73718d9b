export type MarkKind = "save" | "hide" | "block";

/** The ids of saved deals, hidden deals and blocked posters, each list latest first. */
export type Marks = Record<MarkKind, string[]>;

export interface MarkChange {
  kind: MarkKind;
  id: string;
  on: boolean;
}

/** At sign-in, a guest's saves and hides go into the account in one step. */
export interface GuestMove extends Pick<Marks, "save" | "hide"> {
  kind: "move";
  deviceId: string | null;
}

export type OutboxEntry = MarkChange | GuestMove;

export const NO_MARKS: Marks = { save: [], hide: [], block: [] };

export function without(ids: string[], removed: string[]): string[] {
  const unwanted = new Set(removed);
  return ids.filter((id) => !unwanted.has(id));
}

const withAdded = (ids: string[], added: string[]) => [...without(added, ids), ...ids];

/** Does to the marks what the server will do when it gets the entry. */
export function applyEntry(marks: Marks, entry: OutboxEntry): Marks {
  if (entry.kind === "move")
    return { ...marks, save: withAdded(marks.save, entry.save), hide: withAdded(marks.hide, entry.hide) };
  return { ...marks, [entry.kind]: (entry.on ? withAdded : without)(marks[entry.kind], [entry.id]) };
}

/** The single changes that add these ids, oldest first. */
export const changesAdding = (kind: MarkKind, ids: string[]): MarkChange[] =>
  ids.map((id) => ({ kind, id, on: true })).reverse();
