import { marksApi } from "@student-deals/shared/contracts/marks";
import { HOLDING_LIMITS } from "@student-deals/shared/rules/limits";

import { call } from "@/api/call";
import { isClientError } from "@/api/errors";
import { useAccount } from "@/stores/account";
import { settleMarks, useMarks } from "@/stores/marks";
import { showFailure } from "@/stores/overlays";
import { addToStash, removeFromStash, useStash } from "@/stores/stash";
import type { Mark, MarkKind } from "@/utils/marks";

import { refreshDeals } from "./cachedDeals";
import { refresh } from "./queryClient";

const SENDERS: Record<MarkKind, (id: string, on: boolean) => Promise<unknown>> = {
  hide: (dealId, on) =>
    on ? call(marksApi.hide, { body: { dealId } }) : call(marksApi.unhide, { path: { dealId } }),
  block: (userId, on) =>
    on ? call(marksApi.block, { body: { userId } }) : call(marksApi.unblock, { path: { userId } }),
  save: (dealId, on) => call(on ? marksApi.save : marksApi.unsave, { path: { dealId } }),
};

const unsentMarks = () => useMarks.getState().marks.filter(({ syncedAt }) => syncedAt === null);

/** The server's refusal, if there is one. Throws when it is worth trying again later. */
async function refusalOf(request: Promise<unknown>): Promise<Error | null> {
  try {
    await request;
    return null;
  } catch (error) {
    // A limit on the rate passes by itself, and a refused token says nothing about the mark.
    if (isClientError(error) && error.status !== 401 && error.code !== "network_busy") return error;
    throw error;
  }
}

/** Sends a former guest's marks in one call. If the server will not have them so, they go one by one. */
async function moveGuestMarks(): Promise<Mark[]> {
  const { movePending, deviceId } = useMarks.getState();
  if (!movePending) return [];
  const unsent = (kind: MarkKind, most: number) =>
    unsentMarks()
      .filter((mark) => mark.kind === kind && mark.on)
      .slice(0, most);
  const [saves, hides] = [unsent("save", HOLDING_LIMITS.favorites), unsent("hide", HOLDING_LIMITS.hides)];
  const targets = (marks: Mark[]) => marks.map(({ targetId }) => targetId);
  const body = { deviceId, favorites: targets(saves), hides: targets(hides) };
  const moved = (await refusalOf(call(marksApi.adoptGuest, { body }))) ? [] : [...saves, ...hides];
  settleMarks(moved, "synced");
  useMarks.setState({ movePending: false, deviceId: null });
  const ownerId = useAccount.getState().user?.id ?? null;
  useStash.setState(({ saved }) => ({ saved: saved.map((entry) => ({ ...entry, ownerId })) }));
  return moved;
}

async function sendMark(mark: Mark): Promise<void> {
  const refusal = await refusalOf(SENDERS[mark.kind](mark.targetId, mark.on));
  settleMarks([mark], refusal ? "refused" : "synced");
  if (!refusal) return;
  showFailure(refusal);
  if (mark.kind !== "save") return;
  if (mark.on) removeFromStash(mark.targetId);
  else if (mark.deal) addToStash({ deal: mark.deal, ownerId: useAccount.getState().user?.id ?? null });
}

async function sendInOrder(): Promise<void> {
  const sent: Mark[] = [];
  try {
    for (;;) {
      sent.push(...(await moveGuestMarks()));
      const [next] = unsentMarks();
      if (!next) break;
      await sendMark(next);
      sent.push(next);
    }
  } catch {
    // What is left stays stored, and goes when the connection is back.
  }
  const filtering = sent.filter(({ kind }) => kind !== "save");
  if (filtering.length > 0) refreshDeals(filtering.every(({ on }) => on) ? "fewer" : "any");
  if (sent.length > 0) void refresh("stash", "hiddenDeals", "blocked");
}

let running: Promise<void> | null = null;

/** Sends the marks that the server has not heard of, oldest first. */
export function syncMarks(): Promise<void> {
  running ??= sendInOrder().finally(() => (running = null));
  return running;
}
