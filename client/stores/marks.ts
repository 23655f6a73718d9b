import { randomUUID } from "expo-crypto";

import { timing } from "@/config";
import type { Mark, MarkChange } from "@/utils/marks";

import { persistedStore } from "./persistedStore";

interface Marks {
  /** Oldest first, one per target. Those not yet synced are sent in this order. */
  marks: Mark[];
  /** Made when a guest first hides something. */
  deviceId: string | null;
  /** Set from sign-in until the guest's marks are safely in the account. */
  movePending: boolean;
  /** What an account had yet to send when its token was refused. It waits for that account alone. */
  stranded: { ownerId: string; marks: Mark[] } | null;
}

const NO_MARKS: Marks = { marks: [], deviceId: null, movePending: false, stranded: null };
const SNAPSHOTS_KEPT = 100;

export const useMarks = persistedStore("marks", NO_MARKS);

export const eraseMarks = () => useMarks.setState(NO_MARKS);

/** A synced mark matters only while an answer from before it may be cached, but a guest keeps every hide. */
function prune(marks: Mark[], isGuest: boolean): Mark[] {
  const oldestCached = Date.now() - timing.cacheLifetimeMs;
  return marks
    .filter(({ on, syncedAt }) => syncedAt === null || syncedAt > oldestCached || (isGuest && on))
    .map((mark, index, kept) =>
      mark.syncedAt === null || index >= kept.length - SNAPSHOTS_KEPT ? mark : { ...mark, deal: undefined },
    );
}

const sharesTarget = (a: MarkChange, b: MarkChange) => a.kind === b.kind && a.targetId === b.targetId;

export function addMark(change: MarkChange, isGuest: boolean): void {
  useMarks.setState(({ marks, deviceId }) => {
    const others = marks.filter((mark) => !sharesTarget(mark, change));
    return {
      marks: [...prune(others, isGuest), { ...change, id: randomUUID(), syncedAt: null }],
      deviceId: deviceId ?? (isGuest ? randomUUID() : null),
    };
  });
}

/** The account has yet to hear of the guest's marks, so they all wait to be sent again. */
export function startMove(accountId: string, savedIds: string[]): void {
  useMarks.setState(({ marks, stranded }) => {
    const hides = marks.filter(({ on, syncedAt }) => on || syncedAt === null);
    const saves = savedIds.map((targetId) => ({
      id: randomUUID(),
      kind: "save" as const,
      targetId,
      on: true,
    }));
    const moved = [...hides, ...saves].map((mark) => ({ ...mark, syncedAt: null }));
    const own = stranded?.ownerId === accountId ? stranded.marks : [];
    const waiting = own.filter((mark) => !moved.some((later) => sharesTarget(mark, later)));
    return { marks: [...waiting, ...moved], movePending: moved.length > 0, stranded: null };
  });
}

/** For a refused token. Hides that were still on their way into the account stay the guest's. */
export function setAccountMarksAside(ownerId: string): void {
  useMarks.setState(({ marks, deviceId, movePending }) => ({
    ...NO_MARKS,
    ...(movePending && deviceId && { marks: marks.filter(({ kind }) => kind === "hide"), deviceId }),
    stranded: { ownerId, marks: marks.filter(({ syncedAt }) => syncedAt === null) },
  }));
}

export function settleMarks(settled: Mark[], outcome: "synced" | "refused"): void {
  const ids = new Set(settled.map(({ id }) => id));
  useMarks.setState(({ marks }) => ({
    marks: marks.flatMap((mark) => {
      if (!ids.has(mark.id)) return mark;
      return outcome === "synced" ? { ...mark, syncedAt: Date.now() } : [];
    }),
  }));
}
