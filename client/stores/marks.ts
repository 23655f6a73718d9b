import type { Person } from "@student-deals/shared/contracts/shapes";
import { replaceEqualDeep } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";

import { applyEntry, type MarkChange, type Marks, NO_MARKS, type OutboxEntry, without } from "@/utils/marks";

import { upgradeMarks } from "./firstRelease";
import { persistedStore } from "./persistedStore";

export interface MarkState {
  /** What the server has. A guest's saves are never sent, so they are only here. */
  confirmed: Marks;
  /** False until an account's marks have been read once. */
  isLoaded: boolean;
  /** What the server has yet to get, oldest first. The app shows `confirmed` with these applied. */
  outbox: OutboxEntry[];
  /** Blocked posters' names, by id. */
  names: Record<string, string>;
  /** Made when a guest first hides something. */
  deviceId: string | null;
  /** What belongs to an account whose session ended. It waits for that account, and goes into no other. */
  signedOut: { accountId: string; saved: string[]; outbox: OutboxEntry[] } | null;
}

const EMPTY: MarkState = {
  confirmed: NO_MARKS,
  isLoaded: false,
  outbox: [],
  names: {},
  deviceId: null,
  signedOut: null,
};

const HIDDEN_DEALS_KEPT = 500;

export const useMarkStore = persistedStore("marks", EMPTY, { migrations: [upgradeMarks] });

export const eraseMarks = () => useMarkStore.setState(EMPTY);

export const currentMarks = ({ confirmed, outbox } = useMarkStore.getState()) =>
  outbox.reduce(applyEntry, confirmed);

/** The deals that stay on the device wherever they are. */
export const idsToKeep = ({ save, hide }: Marks) => [...save, ...hide.slice(0, HIDDEN_DEALS_KEPT)];

export function addChange(change: MarkChange, isGuest: boolean): void {
  useMarkStore.setState(({ confirmed, outbox, deviceId }) =>
    isGuest && change.kind === "save"
      ? { confirmed: applyEntry(confirmed, change) }
      : { outbox: [...outbox, change], deviceId: isGuest ? (deviceId ?? randomUUID()) : null },
  );
}

export const storeName = ({ id, displayName }: Person) =>
  useMarkStore.setState(({ names }) => ({ names: { ...names, [id]: displayName } }));

/** Takes a sent entry out of the outbox. One that the server refused can be replaced by others to try. */
export function settleEntry(entry: OutboxEntry, outcome: "taken" | MarkChange[]): void {
  const {
    confirmed,
    outbox: [first, ...rest],
  } = useMarkStore.getState();
  // The account changed while it was on its way.
  if (first !== entry) return;
  useMarkStore.setState(
    outcome === "taken"
      ? { confirmed: applyEntry(confirmed, entry), outbox: rest }
      : { outbox: [...outcome, ...rest] },
  );
}

export function storeAccountMarks(account: { saved: string[]; hidden: string[]; blocked: Person[] }): void {
  const state = useMarkStore.getState();
  const next = replaceEqualDeep(state, {
    ...state,
    confirmed: { save: account.saved, hide: account.hidden, block: account.blocked.map(({ id }) => id) },
    names: {
      ...state.names,
      ...Object.fromEntries(account.blocked.map(({ id, displayName }) => [id, displayName])),
    },
    isLoaded: true,
  });
  if (next !== state) useMarkStore.setState(next);
}

/** For a session that has ended. The Stash stays, and the rest waits for the account's next sign-in. */
export function setAccountMarksAside(accountId: string): void {
  const { save } = currentMarks();
  const signedOut = { accountId, saved: save, outbox: useMarkStore.getState().outbox };
  useMarkStore.setState({ ...EMPTY, confirmed: { ...NO_MARKS, save }, signedOut });
}

/** Queues for the account all that was done as a guest. */
export function moveMarksInto(accountId: string): void {
  const { confirmed, outbox, deviceId, signedOut } = useMarkStore.getState();
  const own = signedOut?.accountId === accountId ? signedOut : { saved: [], outbox: [] };
  const unsaved = without(own.saved, confirmed.save).map((id): MarkChange => ({
    kind: "save",
    id,
    on: false,
  }));
  const save = without(confirmed.save, signedOut?.saved ?? []);
  const move: OutboxEntry[] =
    deviceId || save.length > 0 ? [{ kind: "move", deviceId, save, hide: confirmed.hide }] : [];
  useMarkStore.setState({
    ...EMPTY,
    confirmed: { ...NO_MARKS, save: own.saved },
    outbox: [...own.outbox, ...unsaved, ...move, ...outbox],
  });
}
