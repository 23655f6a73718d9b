import { SUSPENSION_KEPT_MS } from "@student-deals/shared/rules/limits";

import { startTestServer } from "../testing/testServer";
import { sweep } from "./housekeeping";

let server;
let deal;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  await server.reset();
  server.context.settings.studentEmailDomains = [];
  deal = await (await server.signIn("poster@school.example")).postDeal();
});

const signInAll = (emails) => Promise.all(emails.split(" ").map((email) => server.signIn(email)));
const isSuspended = async (email) => (await server.signIn(email)).user.suspended;

test.each([
  ["sam@gmail.com sam+1@gmail.com sam+2@gmail.com", 1],
  ["sam@gmail.com s.a.m@googlemail.com s.am+a+b.c@gmail.com", 1],
  ["sam@school.example sam+1@school.example s.am@school.example", 2],
  ["sam@school.example sam@other.example sam@gmail.com", 3],
])("%s are %i in votes and points", async (emails, people) => {
  const voters = await signInAll(emails);
  expect(new Set(voters.map(({ id }) => id)).size).toBe(3);
  const answers = await Promise.all(voters.map((voter) => voter.vote(deal, "gone").expect(200)));
  expect((await server.guest.read(`/deals/${deal.id}`)).deal.goneCount).toBe(people);
  expect(answers.filter(({ body }) => body.pointsAwarded > 0)).toHaveLength(people);
});

test("a poster's other address cannot vote, and shares the daily limits", async () => {
  const alias = await server.signIn("poster+x@school.example");
  expect((await alias.vote(deal, "still").expect(403)).body.error.code).toBe("own_deal");
  expect((await alias.read("/me/stats")).posts.left).toBe(9);
});

test("neither aliases nor returning after deletion make one person five reporters", async () => {
  for (let time = 0; time < 5; time++) {
    const returning = await server.signIn("sam@school.example");
    await returning.report(deal).expect(204);
    await returning.delete("/me").expect(204);
    await (await server.signIn(`kim+${time}@school.example`)).report(deal).expect(204);
  }
  expect((await server.guest.read(`/deals/${deal.id}`)).deal.held).toBe(false);
});

test("a suspension covers the mailbox's accounts, old and new, and is lifted for all", async () => {
  const [sam, alias] = await signInAll("sam@gmail.com s.am@gmail.com");
  await server.suspend(sam.id);
  await alias.vote(deal, "gone").expect(403);
  expect([await isSuspended("sam+new@gmail.com"), await isSuspended("sammy@gmail.com")]).toEqual([
    true,
    false,
  ]);
  await (await server.signInModerator()).post(`/moderation/users/${alias.id}/unsuspend`).expect(204);
  expect([await isSuspended("sam@gmail.com"), await isSuspended("sam+new@gmail.com")]).toEqual([
    false,
    false,
  ]);
});

test("a suspension outlasts deletion for a year, as nothing but a hash", async () => {
  const leave = async (email) => (await server.signIn(email)).delete("/me").expect(204);
  const kept = () => server.query("select keyed_hash from suspended_mailboxes");
  await leave("kim@school.example");
  expect(await kept()).toEqual([]);
  await server.suspend((await server.signIn("sam@school.example")).id);
  await leave("sam@school.example");
  expect(await kept()).toEqual([{ keyed_hash: expect.stringMatching(/^[\da-f]{64}$/) }]);

  server.clock.advance(SUSPENSION_KEPT_MS - 1);
  expect([await isSuspended("sam+back@school.example"), await kept()]).toEqual([true, []]);
  await leave("sam+back@school.example");
  server.clock.advance(SUSPENSION_KEPT_MS);
  await sweep(server.context);
  expect([await kept(), await isSuspended("sam@school.example")]).toEqual([[], false]);
});

test.each([
  ["Moderator", 400],
  ["the m0derat0r", 400],
  ["M o d e r a t o r", 400],
  ["Mоderator", 400],
  ["ADMIN_1", 400],
  ["Student Deals Team", 400],
  ["Jo Stafford", 200],
  ["Badminton Fan", 200],
  ["Modest Mochi", 200],
])("the display name %j gets %i", async (displayName, status) => {
  await (await server.signIn()).patch("/me", { displayName }).expect(status);
});

test("sign-up as a student can be kept to the school's domains", async () => {
  server.context.settings.studentEmailDomains = ["campus.example"];
  const ask = (email, signUp) => server.guest.post("/auth/email-link", { email, ...signUp });
  await ask("sam@campus.example").expect(202);
  await ask("sam@law.campus.example").expect(202);
  await ask("poster@school.example").expect(202);
  await ask("joe@diner.example", {
    role: "restaurant",
    restaurant: { name: "Joe's", lat: 1, lng: 1 },
  }).expect(202);
  const { error } = (await ask("sam@notcampus.example").expect(403)).body;
  expect(error).toMatchObject({ field: "email", message: expect.stringContaining("campus.example") });
  await expect(server.signIn("sam@gmail.com")).rejects.toMatchObject({ code: "not_school_email" });
});
