import { EVERY_DAY } from "./hours";
import { scheduleText } from "./scheduleText";

test.each([
  [[2], "17:00", "20:00", "Tuesdays 5–8 PM"],
  [[1, 2, 3, 4, 5], "11:00", "14:30", "Weekdays 11 AM–2:30 PM"],
  [[0, 4, 5, 6], "22:00", "02:00", "Thu–Sun 10 PM–2 AM"],
  [[5, 6], "22:00", "02:00", "Fri, Sat 10 PM–2 AM"],
  [[1, 2, 3], "21:00", "00:00", "Mon–Wed 9 PM–midnight"],
  [[1], "00:00", "18:00", "Mondays until 6 PM"],
  [[1], "00:00", "02:00", "Mondays midnight–2 AM"],
  [[0, 6], "00:00", "00:00", "Weekends, all day"],
  [EVERY_DAY, "12:00", "13:00", "Daily 12–1 PM"],
])("%j from %s to %s reads %s", (days, from, to, text) =>
  expect(scheduleText({ days, from, to })).toBe(text),
);
