import { ALL_DAY, UNTIL_CLOSE } from "@student-deals/shared/rules/hours";
import { isOnNow } from "@student-deals/shared/rules/schedule";
import { scheduleText } from "@student-deals/shared/rules/scheduleText";
import { HOUR_MS, MINUTE_MS } from "@student-deals/shared/rules/time";

import { fc, NOW } from "@/testing/fixtures";

import { hoursText } from "./hoursText";

const ZONE = "America/Detroit";
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

// It is Monday 7 AM in Detroit.
test.each([
  [[1], "07:00", "09:00", "On now until 9 AM"],
  [[0], "22:00", "08:00", "On now until 8 AM"],
  [[1], "17:00", "20:00", "Starts at 5 PM"],
  [[1], "05:00", "07:00", "Mondays 5–7 AM"],
  [[1], "00:00", "00:00", "On now, all day"],
  [[2], "00:00", "00:00", "Tuesdays, all day"],
  [[2], "01:00", "02:00", "Starts at 1 AM"],
  [EVERY_DAY, "00:00", "00:00", "On now"],
])("%j from %s to %s is now %s", (days, from, to, text) =>
  expect(hoursText({ hours: { days, from, to } }, ZONE, NOW)).toBe(text),
);

test("until close is shown so", () => {
  const hours = { days: [1], from: "21:00", ...UNTIL_CLOSE };
  expect(scheduleText(hours)).toBe("Mondays 9 PM until close");
  expect(hoursText({ hours }, ZONE, NOW + 18 * HOUR_MS)).toBe("On now until close");
});

test("of several windows it gives the next, or that of the day asked about", () => {
  const schedule = {
    hours: { days: [4], from: "21:00", to: "23:00" },
    moreHours: [{ days: [2], ...ALL_DAY }],
  };
  expect(hoursText(schedule, ZONE, NOW)).toBe("Tuesdays, all day +1");
  expect(hoursText(schedule, ZONE, NOW, 4)).toBe("Thursdays 9–11 PM +1");
});

test.each([
  [[1], "06:00", "12:00", 2, "On now until 9 AM"],
  [[1], "00:00", "00:00", 2, "On now until 9 AM"],
  [[1], "17:00", "20:00", 2, "Not on again before it ends"],
  [[2, 3, 4], "17:00", "20:00", 35, "Starts Tue at 5 PM"],
  [[2, 3, 4], "00:00", "00:00", 35, "Starts Tuesday"],
])("%j from %s to %s, ending in %i hours, promises nothing later", (days, from, to, hoursLeft, text) => {
  const expiresAt = new Date(NOW + hoursLeft * HOUR_MS);
  expect(hoursText({ hours: { days, from, to }, expiresAt }, ZONE, NOW)).toBe(text);
});

test("says on exactly when the rule does", () => {
  const time = fc.nat(47).map((half) => `${String(half >> 1).padStart(2, "0")}:${half % 2 ? "30" : "00"}`);
  const anyHours = fc.record({ days: fc.subarray(EVERY_DAY, { minLength: 1 }), from: time, to: time });
  fc.assert(
    fc.property(anyHours, fc.nat(7 * 48), (hours, halfHours) => {
      const now = NOW + halfHours * 30 * MINUTE_MS;
      expect(hoursText({ hours }, "Pacific/Auckland", now).startsWith("On now")).toBe(
        isOnNow({ hours }, "Pacific/Auckland", now),
      );
    }),
    { numRuns: 500 },
  );
});
