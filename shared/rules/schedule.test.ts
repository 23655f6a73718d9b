import fc from "fast-check";

import {
  ALL_DAY,
  EVERY_DAY,
  fromWallMinutes,
  minuteOfWeek,
  toWallMinutes,
  UNTIL_CLOSE,
  weeklyWindows,
} from "./hours";
import {
  comesBeforeEnd,
  dateOfNight,
  endOfNight,
  endOfTonight,
  isOnNow,
  matchesDay,
  nextStart,
  onUntil,
  toSchedule,
} from "./schedule";
import { MINUTE_MS } from "./time";

const ZONE = "America/Detroit";
const DATES = { Mon: "07", Tue: "08", Wed: "09", Thu: "10" };
const at = (time) => Date.parse(`2030-01-${DATES[time.slice(0, 3)]}T${time.slice(4)}-05:00`);
const on = (days, from, to) => ({ days, from, to });
const scheduleOf = (windows, end?) => ({ ...toSchedule(windows), expiresAt: end ? new Date(at(end)) : null });

const LUNCH = on([2], "11:00", "14:00");
const LATE = on([2], "22:00", "02:00");
const SMALL_HOURS = on([3], "00:00", "02:00");
const TUESDAYS = { days: [2], ...ALL_DAY };
const WEDNESDAYS = { days: [3], ...ALL_DAY };

test.each([
  ["later today", [LUNCH], "Tue 09:00", true],
  ["over for today", [LUNCH], "Tue 14:00", false],
  ["a second window to come", [LUNCH, LATE], "Tue 14:00", true],
  ["tomorrow's lunch, while it is still the night before", [LUNCH], "Tue 03:59", false],
  ["lunch once the night is over", [LUNCH], "Tue 04:00", true],
  ["still on after midnight", [LATE], "Wed 01:00", true],
  ["starting at midnight tonight", [SMALL_HOURS], "Tue 18:00", true],
  ["all of tomorrow", [WEDNESDAYS], "Tue 23:00", false],
  ["an all-day window that is on at 1 AM", [WEDNESDAYS], "Wed 01:00", true],
  ["an all-day window that stopped at midnight", [TUESDAYS], "Wed 01:00", false],
  ["no hours", [], "Wed 01:00", true],
])("Today: %s", (_, windows, now, matches) =>
  expect(matchesDay(scheduleOf(windows), "today", ZONE, at(now))).toBe(matches),
);

test.each([
  ["next week's", [LUNCH], undefined, "Wed 12:00", [2]],
  ["a late window is its first day's", [LATE], undefined, "Mon 12:00", [2]],
  ["a window from midnight is the day that it names", [SMALL_HOURS], undefined, "Mon 12:00", [3]],
  ["no hours", [], undefined, "Mon 12:00", EVERY_DAY],
  ["no hours, ending tonight", [], "Tue 04:00", "Mon 12:00", [1]],
  ["ending before the window", [on([1, 2], "17:00", "19:00")], "Tue 17:00", "Mon 12:00", [1]],
  ["in its last window", [LATE], "Wed 02:00", "Wed 01:00", [2]],
  ["after its last window", [LUNCH], "Thu 12:00", "Tue 15:00", []],
])("weekdays: %s", (_, windows, end, now, days) =>
  expect(EVERY_DAY.filter((day) => matchesDay(scheduleOf(windows, end), day, ZONE, at(now)))).toEqual(days),
);

test.each([
  ["no hours", [], "Tue 12:00", "Wed 04:00"],
  ["10 PM to 2 AM", [LATE], "Tue 12:00", "Wed 02:00"],
  ["10 PM to 2 AM, chosen at 1 AM", [LATE], "Wed 01:00", "Wed 02:00"],
  ["midnight to 2 AM", [on(EVERY_DAY, "00:00", "02:00")], "Tue 21:00", "Wed 02:00"],
  ["10 PM to 5 AM", [on([2], "22:00", "05:00")], "Tue 21:00", "Wed 05:00"],
  ["all of today and tomorrow", [TUESDAYS, WEDNESDAYS], "Tue 12:00", "Wed 00:00"],
  ["lunch", [LUNCH], "Tue 12:00", "Wed 00:00"],
  ["lunch, chosen at 1 AM", [LUNCH], "Wed 01:00", "Wed 04:00"],
])("Tonight: %s", (_, windows, now, end) =>
  expect(endOfTonight(scheduleOf(windows), ZONE, at(now))).toBe(at(end)),
);

test("a night ends by the wall clock when daylight saving starts or stops", () => {
  const ends = (date, windows) => new Date(endOfNight(scheduleOf(windows), date, ZONE)).toISOString();
  expect(ends("2030-03-09", [])).toBe("2030-03-10T08:00:00.000Z");
  expect(ends("2030-03-09", [on([6], "22:00", "02:00")])).toBe("2030-03-10T07:00:00.000Z");
  expect(ends("2030-11-02", [on([6], "22:00", "02:00")])).toBe("2030-11-03T07:00:00.000Z");
  expect(dateOfNight(Date.parse("2030-11-03T08:59Z"), ZONE)).toBe("2030-11-02");
});

test.each(["Pacific/Kiritimati", "Pacific/Pago_Pago", "Asia/Kathmandu"])(
  "wall minutes go both ways in %s",
  (zone) => expect(fromWallMinutes(toWallMinutes(at("Tue 12:00"), zone), zone)).toBe(at("Tue 12:00")),
);

test("says until close only when the deal lasts that long", () => {
  const windows = [on([2], "20:00", "22:00"), { days: [2], from: "22:00", ...UNTIL_CLOSE, weeklyWindows }];
  const until = (end?) => onUntil(scheduleOf(windows, end), ZONE, at("Tue 21:00"));
  expect(until()).toEqual({ inMinutes: 300, minute: 120, untilClose: true });
  expect(until("Tue 23:30")).toEqual({ inMinutes: 150, minute: 1410, untilClose: false });
  expect(onUntil(scheduleOf([]), ZONE, at("Tue 21:00"))?.inMinutes).toBe(Infinity);
});

test("starts and stops agree with a scan of the hours ahead", () => {
  const time = fc.nat(11).map((step) => `${String(step * 2).padStart(2, "0")}:00`);
  const hours = fc.record({
    days: fc.subarray(EVERY_DAY, { minLength: 1, maxLength: 3 }),
    from: time,
    to: time,
  });
  const STEP = 120;
  fc.assert(
    fc.property(
      fc.array(hours, { minLength: 1, maxLength: 3 }),
      fc.nat(83),
      fc.nat(60),
      (windows, from, steps) => {
        const instant = (step) => at("Mon 00:00") + (from + step) * STEP * MINUTE_MS;
        const schedule = { ...toSchedule(windows), expiresAt: new Date(instant(steps)) };
        const scan = Array.from({ length: steps }, (_, step) =>
          weeklyWindows(...windows).some(({ start, end }) => {
            const minute = minuteOfWeek(instant(step), ZONE);
            return start <= minute && minute < end;
          }),
        );
        const now = instant(0);

        expect(isOnNow(schedule, ZONE, now)).toBe(scan[0] ?? false);
        expect(comesBeforeEnd(schedule, ZONE, now)).toBe(scan.includes(true));
        if (scan[0])
          expect(onUntil(schedule, ZONE, now)?.inMinutes).toBe([...scan, false].indexOf(false) * STEP);
        else expect(nextStart(schedule, ZONE, now)?.inMinutes ?? -STEP).toBe(scan.indexOf(true) * STEP);
      },
    ),
    { seed: 16, numRuns: 200 },
  );
});
