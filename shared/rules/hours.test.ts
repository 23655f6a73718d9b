import { minuteOfWeek, weeklyWindows } from "./hours";
import { isOnNow } from "./schedule";

test("a window past Saturday midnight wraps to the start of the week", () => {
  expect(weeklyWindows({ days: [6], from: "23:00", to: "01:00" })).toEqual([
    { start: 0, end: 60 },
    { start: 10_020, end: 10_080 },
  ]);
});

test("equal times make a whole day", () => {
  expect(weeklyWindows({ days: [1], from: "00:00", to: "00:00" })).toEqual([{ start: 1440, end: 2880 }]);
});

test.each([
  ["2030-01-08T16:59:59-05:00", "America/Detroit", false],
  ["2030-01-08T17:00:00-05:00", "America/Detroit", true],
  ["2030-01-09T00:30:00-05:00", "America/Detroit", true],
  ["2030-01-09T01:00:00-05:00", "America/Detroit", false],
  ["2030-01-08T00:30:00-05:00", "America/Detroit", false],
  ["2030-03-12T17:00:00-04:00", "America/Detroit", true],
  ["2030-01-08T17:00:00-05:00", "America/Los_Angeles", false],
  ["2030-01-08T17:00:00+05:45", "Asia/Kathmandu", true],
])("Tuesdays 5 PM to 1 AM, at %s in %s: %s", (time, zone, isOn) => {
  expect(isOnNow({ hours: { days: [2], from: "17:00", to: "01:00" } }, zone, Date.parse(time))).toBe(isOn);
});

test("hours follow the wall clock when it jumps forward", () => {
  const isOn = (time) =>
    isOnNow({ hours: { days: [0], from: "02:30", to: "04:00" } }, "America/Detroit", Date.parse(time));
  expect(["2030-03-10T06:59Z", "2030-03-10T07:00Z", "2030-03-10T08:00Z"].map(isOn)).toEqual([
    false,
    true,
    false,
  ]);
});

test("a deal with no hours is always on", () => expect(isOnNow({ hours: null }, "UTC", 0)).toBe(true));

// The last reading is remembered, so each case asks about a moment of its own.
let moment = 0;

test.each([
  ["Mon 17:05", 17 * 60 + 5],
  ["Mon, 05:05\u202fPM", 17 * 60 + 5],
  ["12:05 AM Mon", 5],
  ["Mon 12:05 PM", 12 * 60 + 5],
  ["Mon 24:05", 5],
])("reads the wall clock from a phone that writes it as %s", (shown, minute) => {
  const format = jest.spyOn(Intl.DateTimeFormat.prototype, "format", "get").mockReturnValue(() => shown);
  const read = minuteOfWeek(moment++, "UTC");
  format.mockRestore();
  expect(read).toBe(24 * 60 + minute);
});
