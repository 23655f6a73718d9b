import { isOnAt } from "@student-deals/shared/rules/hours";
import { MINUTE_MS } from "@student-deals/shared/rules/time";

import { fc, NOW } from "@/testing/fixtures";

import { hoursText, scheduleText } from "./hoursText";

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

test.each([
  [[2], "17:00", "20:00", "Tuesdays 5–8 PM"],
  [[1, 2, 3, 4, 5], "11:00", "14:30", "Weekdays 11 AM–2:30 PM"],
  [[5, 6], "22:00", "02:00", "Fri, Sat 10 PM–2 AM"],
  [[1, 2, 3], "21:00", "00:00", "Mon–Wed 9 PM–midnight"],
  [[0, 6], "00:00", "00:00", "Weekends, all day"],
  [EVERY_DAY, "12:00", "13:00", "Daily 12–1 PM"],
])("%j from %s to %s reads %s", (days, from, to, text) =>
  expect(scheduleText({ days, from, to })).toBe(text),
);

// It is Monday 7 AM in Detroit.
test.each([
  [[1], "07:00", "09:00", "On now until 9 AM"],
  [[0], "22:00", "08:00", "On now until 8 AM"],
  [[1], "17:00", "20:00", "Starts at 5 PM"],
  [[1], "05:00", "07:00", "Mondays 5–7 AM"],
  [EVERY_DAY, "00:00", "00:00", "On now"],
])("%j from %s to %s is now %s", (days, from, to, text) =>
  expect(hoursText({ days, from, to }, "America/Detroit", NOW).text).toBe(text),
);

test("says on exactly when the rule does", () => {
  const time = fc.nat(47).map((half) => `${String(half >> 1).padStart(2, "0")}:${half % 2 ? "30" : "00"}`);
  const anyHours = fc.record({ days: fc.subarray(EVERY_DAY, { minLength: 1 }), from: time, to: time });
  fc.assert(
    fc.property(anyHours, fc.nat(7 * 48), (hours, halfHours) => {
      const now = NOW + halfHours * 30 * MINUTE_MS;
      const { text, isOn } = hoursText(hours, "Pacific/Auckland", now);
      expect(isOn).toBe(isOnAt(hours, "Pacific/Auckland", now));
      expect(text.startsWith("On now")).toBe(isOn);
    }),
    { numRuns: 500 },
  );
});
