import { type DealUpdate, scoutsApi } from "@student-deals/shared/contracts/scouts";
import { useEffect, useState } from "react";

import { call } from "@/api/call";
import { refresh } from "@/data/queryClient";

import { useKey } from "../useLiveQuery";
import { usePages } from "../usePages";

export function useUpdates() {
  const { pages, ...source } = usePages(useKey("updates"), (cursor, signal) =>
    call(scoutsApi.updates, { query: { cursor }, signal }),
  );
  return { updates: pages?.flatMap(({ updates }) => updates), ...source };
}

/** Tells the server that these are seen. Gives a test of which were new, as they stay marked for this visit. */
export function useMarkSeen(updates: DealUpdate[] = []) {
  const unseen = updates.filter(({ isNew }) => isNew);
  const [latest, oldest] = [unseen[0]?.at, unseen.at(-1)?.at];
  const [newFrom, setNewFrom] = useState<string>();
  if (oldest && (!newFrom || oldest < newFrom)) setNewFrom(oldest);

  useEffect(() => {
    if (!latest) return;
    call(scoutsApi.markUpdatesSeen, { body: { upTo: latest } }).then(
      () => refresh("account", "updates"),
      // They stay new until the next visit.
      () => undefined,
    );
  }, [latest]);

  return ({ at }: DealUpdate) => newFrom !== undefined && at >= newFrom;
}
