import { CAMPUS_LIST } from "@student-deals/shared/rules/campusList";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@student-deals/shared/rules/time";

import { aDeal, ago, NOW } from "@/testing/fixtures";

import { statusText, whyEndedText } from "./statusText";

const confirmed = { createdAt: ago(20 * DAY_MS), lastConfirmedAt: ago(2 * HOUR_MS) };

test.each([
  ["New", { createdAt: ago(2 * DAY_MS - 1) }],
  ["Unconfirmed for 2 days", { createdAt: ago(2 * DAY_MS) }],
  ["Unconfirmed", { createdAt: ago(HOUR_MS), poster: CAMPUS_LIST }],
  ["Confirmed 2 h ago", { ...confirmed, poster: CAMPUS_LIST }],
  ["Confirmed 2 h ago", confirmed],
  ["Unconfirmed for 2 weeks", { ...confirmed, lastConfirmedAt: ago(14 * DAY_MS) }],
  ["Edited since last confirmed", { ...confirmed, editedAt: ago(HOUR_MS) }],
  ["Confirmed 2 h ago", { ...confirmed, editedAt: ago(3 * HOUR_MS) }],
  ["Ends in 40 min", { ...confirmed, expiresAt: ago(-40 * MINUTE_MS) }],
  ["2 of 3 say gone", { goneCount: 2, expiresAt: ago(-MINUTE_MS) }],
  ["Held for review", { held: true, goneCount: 1 }],
  ["Expired", { expiresAt: ago(0), goneCount: 2 }],
  ["Gone", { status: "removed", expiresAt: ago(DAY_MS) }],
])("says %s", (text, fields) => expect(statusText(aDeal(fields), NOW).text).toBe(text));

test("says why a deal is over, and to its poster that they ended it", () => {
  const ended = aDeal({ status: "expired", endedBy: "poster" });
  expect(whyEndedText(aDeal(), NOW, false)).toBeNull();
  expect(whyEndedText(aDeal({ expiresAt: ago(1) }), NOW, false)).toBe("This deal is over: it expired.");
  expect(whyEndedText(ended, NOW, false)).toBe("This deal is over: its poster ended it.");
  expect(whyEndedText(ended, NOW, true)).toBe("This deal is over: you ended it.");
});
