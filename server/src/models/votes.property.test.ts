import { HOUR_MS } from "@student-deals/shared/rules/time";
import fc from "fast-check";

import { startTestServer } from "../testing/testServer";

/** Four people, who have seven addresses between them. */
const SEATS = [
  ["sam", "sam@gmail.com"],
  ["sam", "s.am+1@googlemail.com"],
  ["sam", "sam+2@gmail.com"],
  ["kim", "kim@school.example"],
  ["kim", "kim+x@school.example"],
  ["k.im", "k.im@school.example"],
  ["lee", "lee@school.example"],
];

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

/** Works the rules out from the whole history, where the server keeps a running state. */
function judge({ history, expiresAt }, now) {
  const sinceReset = history.slice(history.findLastIndex(({ kind }) => kind !== "gone") + 1);
  const latestByPerson = new Map(sinceReset.map(({ account }) => [account.person, account]));
  const goneCount = [...latestByPerson.values()].filter(({ deleted }) => !deleted).length;
  const removed = sinceReset.some((event) => event.removed);
  return { goneCount, status: removed ? "removed" : now >= expiresAt ? "expired" : "active" };
}

/** The state after an action. It shares nothing that changes with the state before. */
function apply(before, { kind, seat }, now) {
  const state = structuredClone(before);
  const account = state.accounts[seat];
  if (kind === "leave") {
    account.deleted = true;
    state.accounts[seat] = { person: account.person, points: 0 };
  } else if (kind === "restore") {
    state.history.push({ kind });
    if (now >= state.expiresAt) state.expiresAt = Infinity;
  } else if (kind !== "merge" && judge(state, now).status === "active") {
    const isRecent = ({ account: other, at }) =>
      other?.person === account.person && !other.deleted && now - at < 12 * HOUR_MS;
    if (!state.history.some(isRecent)) account.points += 10;
    state.history.push({ kind, account, at: now });
    state.history.at(-1).removed = judge(state, now).goneCount === 3;
  }
  return state;
}

const orderings = (items) =>
  items.length < 2
    ? [items]
    : items.flatMap((item, at) => orderings(items.toSpliced(at, 1)).map((rest) => [item, ...rest]));

const action = fc.record({
  kind: fc.constantFrom(...Array(12).fill("gone"), "still", "still", "restore", "leave", "leave", "merge"),
  seat: fc.nat(SEATS.length - 1),
});
const round = fc.record({
  hours: fc.constantFrom(0, 0.5, 1, 11, 12, 13),
  actions: fc.uniqueArray(action, { minLength: 1, maxLength: 3, selector: ({ seat }) => seat }),
});

test("simultaneous votes by aliases, restores, deletions and merges equal the model in some order", async () => {
  const statuses = new Set();
  const property = fc.asyncProperty(fc.array(round, { minLength: 10, maxLength: 14 }), async (rounds) => {
    await server.reset();
    const [poster, moderator] = [await server.signIn(), await server.signInModerator()];
    const clients = await Promise.all(SEATS.map(([, email]) => server.signIn(email)));
    const expiresAt = server.clock.now().getTime() + 55 * HOUR_MS;
    const deal = await poster.postDeal({ expiresAt: new Date(expiresAt) });
    // Several states can look alike from outside, so all that do are followed.
    let states = [{ history: [], expiresAt, accounts: SEATS.map(([person]) => ({ person, points: 0 })) }];

    async function perform({ kind, seat }) {
      if (kind === "restore") return moderator.post(`/moderation/deals/${deal.id}/restore`).expect(204);
      if (kind === "merge") {
        const into = (await poster.postDeal()).restaurant.id;
        return moderator.post(`/moderation/restaurants/${deal.restaurant.id}/merge`, { into }).expect(200);
      }
      if (kind !== "leave")
        return expect([200, 409]).toContain((await clients[seat].vote(deal, kind)).status);
      await clients[seat].delete("/me").expect(204);
      clients[seat] = await server.signIn(SEATS[seat][1]);
    }

    for (const { hours, actions } of rounds) {
      server.clock.advance(hours * HOUR_MS);
      const now = server.clock.now().getTime();
      await Promise.all(actions.map(perform));

      const { goneCount, status, restaurant } = (await server.guest.read(`/deals/${deal.id}`)).deal;
      const points = await Promise.all(clients.map(async (client) => (await client.read("/me")).user.points));
      const seen = { goneCount, status, points };
      const outside = (state) => ({ ...judge(state, now), points: state.accounts.map((one) => one.points) });
      const possible = states.flatMap((state) =>
        orderings(actions).map((order) => order.reduce((before, next) => apply(before, next, now), state)),
      );
      expect(possible.map(outside)).toContainEqual(seen);
      const fitting = possible.filter((state) => JSON.stringify(outside(state)) === JSON.stringify(seen));
      states = [...new Map(fitting.map((state) => [signature(state, now), state])).values()];

      const listed = await server.guest.read(`/restaurants/${deal.restaurant.id}/deals`);
      expect(listed.restaurant).toEqual(restaurant);
      expect(listed.deals.some(({ id }) => id === deal.id)).toBe(status === "active");
      statuses.add(status);
    }
  });
  await fc.assert(property, { seed: 3, numRuns: 10, unbiased: true, endOnFailure: true });
  expect(statuses).toEqual(new Set(["active", "removed", "expired"]));
});

/** Equal for states that no later action could tell apart, which keeps their number small. */
function signature({ history, accounts, expiresAt }, now) {
  const sinceReset = history.slice(history.findLastIndex(({ kind }) => kind !== "gone") + 1);
  const standing = new Map(sinceReset.map(({ account }) => [account.person, accounts.indexOf(account)]));
  const lastVotes = accounts.map((one) => history.findLast(({ account }) => account === one)?.at);
  return JSON.stringify([[...standing].sort(), lastVotes, judge({ history, expiresAt }, now), expiresAt]);
}
