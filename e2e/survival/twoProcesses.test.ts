import { DAILY_LIMITS, SIGN_IN_LINK } from "@student-deals/shared/rules/limits";

import { CAMPUS } from "../../server/src/testing/client";
import { newestCode } from "../../server/src/testing/mail";
import { testWith } from "./support/needs";
import { clientWithToken, launchServer, newStorage, startProcess } from "./support/processes";

/** Both start at once on an empty database, so they race to migrate it. */
async function startTwo() {
  const storage = await newStorage("PostgreSQL");
  const servers = await Promise.all([startProcess(storage), startProcess(storage)]);
  const through = (index, { token }) => clientWithToken(servers[index % 2].url, token);
  return { servers, through, dataDir: storage.DATA_DIR };
}

const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));
const statusCounts = (responses) =>
  responses.reduce((counts, { status }) => ({ ...counts, [status]: (counts[status] ?? 0) + 1 }), {});

testWith("postgres")(
  "of many Gone votes through both, exactly three count, and both drop the pin",
  async () => {
    const { servers, through } = await startTwo();
    const deal = await (await servers[0].signIn()).postDeal();
    const voters = await times(10, (index) => servers[index % 2].signIn());
    const pinCounts = () =>
      times(
        2,
        async (index) => (await voters[index].read("/deals/pins", { ...CAMPUS, radius: 5 })).pins.length,
      );
    expect(await pinCounts()).toEqual([1, 1]);

    const votes = await times(10, (index) => through(index, voters[index]).vote(deal, "gone"));
    expect(statusCounts(votes)).toEqual({ 200: 3, 409: 7 });
    expect(votes.flatMap(({ body }) => body.goneCount ?? []).sort()).toEqual([1, 2, 3]);
    expect(await pinCounts()).toEqual([0, 0]);
  },
);

testWith("postgres")("one user's votes through both pay once", async () => {
  const { servers, through } = await startTwo();
  const deal = await (await servers[0].signIn()).postDeal();
  const voter = await servers[1].signIn();

  await times(10, (index) => through(index, voter).vote(deal, "gone").expect(200));
  expect((await voter.read("/me")).user.points).toBe(10);
  expect((await voter.read(`/deals/${deal.id}`)).deal.goneCount).toBe(1);
});

testWith("postgres")("they share the posting limit, restaurants and photos", async () => {
  const { servers, through } = await startTwo();
  const poster = await servers[0].signIn();
  const restaurant = { name: "Taco Spot", ...CAMPUS };
  const drafts = await times(DAILY_LIMITS.posts + 4, (index) => through(index, poster).draft({ restaurant }));

  const posts = await times(drafts.length, (index) =>
    through(index + 1, poster).post("/deals", drafts[index]),
  );
  expect(statusCounts(posts)).toEqual({ 201: DAILY_LIMITS.posts, 429: 4 });
  for (const { guest } of servers) {
    const { sections } = await guest.read("/deals", { ...CAMPUS, radius: 1 });
    expect(sections).toMatchObject([{ dealCount: DAILY_LIMITS.posts }]);
    for (const { photoKey } of sections[0].deals) await guest.get(`/photos/${photoKey}`).expect(200);
  }
});

testWith("postgres")("they share sign-in links, codes, their limits and sessions", async () => {
  const { servers, through, dataDir } = await startTwo();
  // The first codes race to make the key that they are hashed with.
  const addresses = ["ana@school.example", "ben@school.example"];
  await times(2, (index) => servers[index].requestLinkToken(addresses[index]));
  const codes = await times(2, (index) => newestCode(dataDir, addresses[index]));
  const enter = (index, whose, code = codes[whose]) =>
    servers[index % 2].guest.post("/auth/email-link/verify", { email: addresses[whose], code });
  expect(statusCounts(await times(4, (index) => enter(index, 0)))).toEqual({ 200: 1, 400: 3 });
  const guesses = await times(12, (index) => enter(index, 1, codes[0]));
  expect(guesses.filter(({ body }) => body.error.code === "wrong_code")).toHaveLength(4);
  await enter(0, 1).expect(400);

  const email = "sam@school.example";
  const token = await servers[0].requestLinkToken(email);

  const spends = await times(6, (index) =>
    servers[index % 2].guest.post("/auth/email-link/verify", { token }),
  );
  expect(statusCounts(spends)).toEqual({ 200: 1, 400: 5 });

  const requests = await times(SIGN_IN_LINK.perLifetime + 3, (index) =>
    servers[index % 2].guest.post("/auth/email-link", { email }),
  );
  expect(statusCounts(requests)).toEqual({ 202: SIGN_IN_LINK.perLifetime - 1, 429: 4 });

  const session = spends.find(({ ok }) => ok).body;
  await through(0, session).get("/me").expect(200);
  await through(1, session).post("/auth/sign-out").expect(204);
  await through(0, session).get("/me").expect(401);
});

test("a second process on an embedded database is refused, and the first carries on", async () => {
  const storage = await newStorage();
  const first = await startProcess(storage);
  const second = launchServer(storage);
  expect(await second.exited).toBe(1);
  expect(second.output()).toContain(`Another server is using ${storage.DATA_DIR}`);
  await (await first.signIn()).postDeal();
});
