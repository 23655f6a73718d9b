import { aDeal, aMark } from "@/testing/fixtures";

import { indexMarks } from "./marks";

const ASKED_AT = 1000;

test.each([
  ["an unsent hide", aMark("hide", "deal"), true, false],
  ["an unsent block", aMark("block", "poster"), true, false],
  [
    "a hide that the server took as the answer was asked for",
    aMark("hide", "deal", { syncedAt: ASKED_AT }),
    true,
    false,
  ],
  ["a hide that the answer reflects", aMark("hide", "deal", { syncedAt: ASKED_AT - 1 }), false, true],
  ["an undone hide", aMark("hide", "deal", { on: false }), false, false],
  ["a save", aMark("save", "deal"), false, false],
  ["another deal's hide", aMark("hide", "other"), false, false],
])("%s", (_, mark, excludes, wasExcluded) => {
  const marks = indexMarks([mark]);
  expect([marks.excludes(aDeal(), ASKED_AT), marks.wasExcluded(aDeal(), ASKED_AT)]).toEqual([
    excludes,
    wasExcluded,
  ]);
});

test("a mark speaks only until an answer from after its sync does", () => {
  const { newerState } = indexMarks([aMark("hide", "deal", { on: false, syncedAt: ASKED_AT })]);
  expect(newerState("hide", "deal", ASKED_AT - 1)).toBe(false);
  expect(newerState("hide", "deal", ASKED_AT + 1)).toBeUndefined();
});
