import { DAY_MS, HOUR_MS, MINUTE_MS } from "@student-deals/shared/rules/time";

import { ago, NOW } from "@/testing/fixtures";

import { ageText, dateTimeText } from "./timeText";

test.each([
  [-HOUR_MS, "just now"],
  [MINUTE_MS - 1, "just now"],
  [HOUR_MS - 1, "59 min ago"],
  [DAY_MS - 1, "23 h ago"],
  [DAY_MS, "1 day ago"],
  [13 * DAY_MS, "13 days ago"],
  [62 * DAY_MS, "8 weeks ago"],
  [63 * DAY_MS, "2 months ago"],
  [365 * DAY_MS, "1 year ago"],
])("an age of %d ms reads %s", (age, text) => expect(ageText(ago(age), NOW)).toBe(text));

test.each([
  ["2030-12-30T23:59", "at 11:59 PM"],
  ["2030-12-31T00:00", "at midnight"],
  ["2030-12-31T00:30", "tomorrow at 12:30 AM"],
  ["2031-01-13T00:00", "on Jan 12, 2031 at midnight"],
  ["2030-12-29T09:05", "on Dec 29 at 9:05 AM"],
  ["2031-01-01T17:00", "on Jan 1, 2031 at 5:00 PM"],
])("%s on the device's clock reads %s", (local, text) =>
  expect(dateTimeText(new Date(local).toISOString(), Date.parse("2030-12-30T22:00"))).toBe(text),
);
