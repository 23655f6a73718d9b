import { ALL_DAY, EVERY_DAY, UNTIL_CLOSE } from "@student-deals/shared/rules/hours";

import { BLANK_DEAL, changedContent, contentOf, dealProblems, formValuesOf, NO_RESTAURANT } from "./dealForm";

// Tuesday, 6 PM in Los Angeles, whatever the zone of the machine.
const local = { timeZone: "America/Los_Angeles", now: Date.parse("2030-01-08T18:00:00-08:00") };
const at = (wallClock) => new Date(`2030-01-${wallClock}:00-08:00`).toISOString();
const TONIGHT = { lastDay: "2030-01-08", time: null };

const form = (values) => ({ ...BLANK_DEAL, title: "Tacos", ...values });
const content = (values) => contentOf(form(values), local);
const posted = (fields) =>
  formValuesOf(
    { ...content({}), restaurant: { id: "1", name: "Taco Spot", ...local }, ...fields },
    local.now,
  );

describe("the price", () => {
  test.each([
    [{ title: "$2 tacos" }, 200],
    [{ title: "$2 off tacos" }, null],
    [{ title: "$2 tacos", price: "1.5" }, 150],
    [{ title: "$2 tacos", price: "0" }, 0],
    [{ title: "$2 tacos", price: "" }, null],
    [{ title: null, restaurant: { ...NO_RESTAURANT, name: "$5 Pizza" } }, null],
  ])("of %j is %j", (values, cents) => expect(content(values).priceCents).toBe(cents));

  test.each([
    ["half off", /^Give what you pay/],
    ["1001", /at most \$1000/],
  ])("%j is refused", (price, message) =>
    expect(dealProblems(form({ price }), local).price).toMatch(message),
  );

  test.each([
    [200, 300],
    [150, 150],
    [null, null],
  ])("posted as %j, is %j after the title is edited from $2 to $3", (priceCents, expected) => {
    const before = posted({ title: "$2 tacos", priceCents });
    expect(changedContent([before], { ...before, title: "$3 tacos" }, local)).toEqual({
      title: "$3 tacos",
      priceCents: expected,
    });
  });
});

describe("the schedule", () => {
  test("no day chosen means every day, and with no times either, no hours at all", () => {
    expect(content({})).toMatchObject({ hours: null, moreHours: [], expiresAt: null });
    const windows = [
      { days: [], from: "15:00", to: "18:00" },
      { days: [2], ...ALL_DAY },
    ];
    expect(content({ windows })).toMatchObject({
      hours: { days: EVERY_DAY, from: "15:00" },
      moreHours: [windows[1]],
    });
  });

  test.each([
    [{ days: [], ...ALL_DAY }, "09T04:00"],
    [{ days: [2], from: "17:00", to: "20:00" }, "09T00:00"],
    [{ days: [2], from: "22:00", ...UNTIL_CLOSE }, "09T02:00"],
    [{ days: [], from: "00:00", to: "02:00" }, "09T02:00"],
  ])("tonight with %j ends on the %s, by the restaurant's clock", (window, end) => {
    const values = form({ windows: [window], end: TONIGHT });
    expect(contentOf(values, local).expiresAt).toBe(at(end));
    expect(dealProblems(values, local).end).toBeUndefined();
  });

  test.each([
    ["21:30", "20T21:30"],
    ["01:00", "21T01:00"],
  ])("the 20th until %s ends on the %s", (time, end) =>
    expect(content({ end: { lastDay: "2030-01-20", time } }).expiresAt).toBe(at(end)),
  );

  test.each([
    [{ windows: [{ days: [4], ...ALL_DAY }], end: TONIGHT }, /before its hours come/],
    [{ windows: [{ days: [], from: "11:00", to: "14:00" }], end: TONIGHT }, /before its hours come/],
    [{ end: { lastDay: "2030-01-07", time: null } }, /still to come/],
  ])("%j is refused", (values, message) => expect(dealProblems(form(values), local).end).toMatch(message));

  test("an edit of the hours moves an end that went with the night, and no other", () => {
    const hours = { days: [2], from: "22:00", to: "01:00" };
    const later = { ...hours, to: "03:00" };
    const changes = (expiresAt) => {
      const before = posted({ hours, expiresAt });
      const after = { ...before, windows: [later] };
      expect(dealProblems(after, local, before).end).toBeUndefined();
      return changedContent([before], after, local);
    };
    expect(changes(at("09T01:00"))).toEqual({ hours: later, expiresAt: at("09T03:00") });
    expect(changes(at("15T23:59"))).toEqual({ hours: later });
    expect(changes(at("02T01:00"))).toEqual({ hours: later });
  });
});
