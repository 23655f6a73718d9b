// Reads what the first release stored on the device.
import type { Person } from "@student-deals/shared/contracts/shapes";

import type { MarkKind, OutboxEntry } from "@/utils/marks";

import { storeDeals, upgradeDeals } from "./deals";

interface FirstMark {
  kind: MarkKind;
  targetId: string;
  on: boolean;
  syncedAt: number | null;
  deal?: unknown;
  person?: Person;
}

interface FirstMarks {
  marks: FirstMark[];
  deviceId: string | null;
  movePending: boolean;
  stranded: { ownerId: string; marks: FirstMark[] } | null;
}

export interface FirstStash {
  saved: { deal: { id: string }; ownerId: string | null; absent?: boolean }[];
}

const unsent = (marks: FirstMark[]): OutboxEntry[] =>
  marks
    .filter(({ syncedAt }) => syncedAt === null)
    .map(({ kind, targetId, on }) => ({ kind, id: targetId, on }));

export function upgradeMarks({ marks, deviceId, movePending, stranded }: FirstMarks) {
  storeDeals(upgradeDeals(marks.map(({ deal }) => deal)));
  const sent = (kind: MarkKind) =>
    marks
      .filter((mark) => mark.kind === kind && mark.on && mark.syncedAt !== null)
      .map(({ targetId }) => targetId)
      .reverse();
  const move: OutboxEntry[] = movePending ? [{ kind: "move", deviceId, save: [], hide: [] }] : [];
  return {
    // Saves were in a store of their own.
    confirmed: { save: [], hide: sent("hide"), block: sent("block") },
    outbox: [...move, ...unsent(marks)],
    names: Object.fromEntries(
      marks.flatMap(({ person }) => (person ? [[person.id, person.displayName] as const] : [])),
    ),
    deviceId: movePending ? null : deviceId,
    signedOut: stranded && { accountId: stranded.ownerId, saved: [], outbox: unsent(stranded.marks) },
  };
}
