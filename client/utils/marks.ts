import type { Deal, ListedDeal, Person } from "@student-deals/shared/contracts/shapes";

export type MarkKind = "hide" | "block" | "save";

/** A hide, block or save, or its undoing, as made on this device. */
export interface Mark {
  id: string;
  kind: MarkKind;
  /** A deal's id; for a block, its poster's. */
  targetId: string;
  on: boolean;
  /** When the server took it; null while it waits to be sent. */
  syncedAt: number | null;
  deal?: Deal;
  person?: Person;
}

export type MarkChange = Omit<Mark, "id" | "syncedAt">;

/** An answer asked for after a mark was synced already reflects it, and any later change on another device. */
export const isNewerThan = (mark: Mark, askedAt: number) =>
  mark.syncedAt === null || mark.syncedAt >= askedAt;

export function indexMarks(marks: Mark[]) {
  const byTarget = new Map(marks.map((mark) => [`${mark.kind} ${mark.targetId}`, mark]));
  const find = (kind: MarkKind, targetId: string) => byTarget.get(`${kind} ${targetId}`);

  /** What this device knows better than an answer asked for at `askedAt`, if anything. */
  function newerState(kind: MarkKind, targetId: string, askedAt: number): boolean | undefined {
    const mark = find(kind, targetId);
    return mark && isNewerThan(mark, askedAt) ? mark.on : undefined;
  }

  const against = (deal: ListedDeal) =>
    [find("hide", deal.id), find("block", deal.poster.id)].filter((mark): mark is Mark => mark?.on === true);

  return {
    newerState,
    isHiddenOrBlocked: (deal: ListedDeal) => against(deal).length > 0,
    /** The one test of whether an already fetched deal is hidden or blocked. */
    excludes: (deal: ListedDeal, askedAt: number) => against(deal).some((mark) => isNewerThan(mark, askedAt)),
    /** The server had already left the deal out of an answer asked for then. */
    wasExcluded: (deal: ListedDeal, askedAt: number) =>
      against(deal).some((mark) => !isNewerThan(mark, askedAt)),
  };
}

export type MarkIndex = ReturnType<typeof indexMarks>;
