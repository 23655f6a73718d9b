import { accountApi } from "@student-deals/shared/contracts/account";
import { marksApi } from "@student-deals/shared/contracts/marks";

import { call } from "@/api/call";
import { isClientError } from "@/api/errors";
import { noteNewUpdates, updateViewer, useAccount } from "@/stores/account";
import { useDealStore } from "@/stores/deals";
import { currentMarks, idsToKeep, settleEntry, storeAccountMarks, useMarkStore } from "@/stores/marks";
import { showFailure } from "@/stores/overlays";
import { usePreferences } from "@/stores/preferences";
import { changesAdding, type OutboxEntry } from "@/utils/marks";

import { lookUpDeals } from "./deals";
import { refresh } from "./queryClient";

function send(entry: OutboxEntry): Promise<unknown> {
  if (entry.kind === "move") {
    const body = {
      deviceId: entry.deviceId,
      favorites: [...entry.save].reverse(),
      hides: [...entry.hide].reverse(),
    };
    return call(marksApi.adoptGuest, { body });
  }
  const { id, on } = entry;
  switch (entry.kind) {
    case "save":
      return call(on ? marksApi.save : marksApi.unsave, { path: { dealId: id } });
    case "hide":
      return on
        ? call(marksApi.hide, { body: { dealId: id } })
        : call(marksApi.unhide, { path: { dealId: id } });
    case "block":
      return on
        ? call(marksApi.block, { body: { userId: id } })
        : call(marksApi.unblock, { path: { userId: id } });
  }
}

/** False when the entry must wait for another try. */
async function deliver(entry: OutboxEntry): Promise<boolean> {
  try {
    await send(entry);
    settleEntry(entry, "taken");
  } catch (error) {
    // A limit on the rate passes by itself, and a refused token says nothing about the mark.
    if (!isClientError(error) || error.status === 401 || error.code === "network_busy") return false;
    // A move over a limit goes one by one, as far as there is room.
    const isMove = entry.kind === "move";
    settleEntry(
      entry,
      isMove ? [...changesAdding("save", entry.save), ...changesAdding("hide", entry.hide)] : [],
    );
    if (!isMove && error.status !== 404) showFailure(error);
  }
  return true;
}

async function emptyOutbox(): Promise<void> {
  let changesResults = false;
  for (;;) {
    const [entry] = useMarkStore.getState().outbox;
    if (!entry || !(await deliver(entry))) break;
    changesResults ||= entry.kind !== "save";
  }
  if (changesResults) void refresh("pins", "sections", "restaurant", "leftOut");
}

let lastTurn: Promise<unknown> = Promise.resolve();

/** Sends and reads take turns, so a read always includes every change that has left the outbox. */
function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  const result = lastTurn.then(work);
  lastTurn = result.catch(() => undefined);
  return result;
}

export const sendMarks = () => inTurn(emptyOutbox);

/** Sends what is waiting, brings the account and its marks up to date, and fetches the marked deals. */
export async function syncAccount(signal: AbortSignal): Promise<null> {
  await inTurn(async () => {
    if (!signal.aborted) await emptyOutbox();
    if (!useAccount.getState().token) return;
    const { user, newUpdates, ...marks } = await call(accountApi.sync, { signal });
    updateViewer(user);
    noteNewUpdates(user.id, newUpdates);
    storeAccountMarks(marks);
  });
  const { deals, missing } = useDealStore.getState();
  const lacking = idsToKeep(currentMarks()).filter((id) => !deals.has(id) && !missing.has(id));
  const watched = usePreferences.getState().noticesOn ? currentMarks().save : [];
  return lookUpDeals([...new Set([...watched, ...lacking])], signal);
}
