import { marksApi } from "@student-deals/shared/contracts/marks";

import { call } from "@/api/call";
import { useKey } from "@/data/queryClient";
import { useViewer } from "@/stores/account";
import { useMarks } from "@/stores/marks";
import { isNewerThan, type Mark, type MarkKind } from "@/utils/marks";

import { usePages } from "../usePages";

/** The server's list, corrected by the marks on this device that it does not reflect yet. */
function withNewerMarks<Item extends { id: string }>(
  pages: { items: Item[]; askedAt: number }[] | undefined,
  marks: Mark[],
  kind: MarkKind,
  itemOf: (mark: Mark) => Item | undefined,
): Item[] | undefined {
  const newer = marks
    .filter((mark) => mark.kind === kind && isNewerThan(mark, pages?.[0]?.askedAt ?? 0))
    .reverse();
  const changedIds = new Set(newer.map(({ targetId }) => targetId));
  const added = newer.flatMap((mark) => (mark.on && itemOf(mark)) || []);
  if (!pages) return added.length > 0 ? added : undefined;
  return [...added, ...pages.flatMap(({ items }) => items).filter(({ id }) => !changedIds.has(id))];
}

export function useHiddenDeals() {
  const { marks, deviceId } = useMarks();
  const isKnownToServer = useViewer() !== null || deviceId !== null;
  const { pages, ...paging } = usePages(useKey("hiddenDeals"), async (cursor, signal) => {
    if (!isKnownToServer) return { items: [], nextCursor: null };
    const { deals, nextCursor } = await call(marksApi.hides, { query: { cursor }, signal });
    return { items: deals, nextCursor };
  });
  return { deals: withNewerMarks(pages, marks, "hide", ({ deal }) => deal), ...paging };
}

export function useBlockedPosters() {
  const marks = useMarks((state) => state.marks);
  const { pages, ...paging } = usePages(useKey("blocked"), async (cursor, signal) => {
    const { users, nextCursor } = await call(marksApi.blocks, { query: { cursor }, signal });
    return { items: users, nextCursor };
  });
  return { posters: withNewerMarks(pages, marks, "block", ({ person }) => person), ...paging };
}
