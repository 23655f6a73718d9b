import { WEEKDAYS } from "@student-deals/shared/rules/hours";

import { readEntries, toWindows } from "./schedule";

const read = (days, hours, isAlcohol = false) =>
  toWindows([days, hours].flatMap((cell) => readEntries(cell, isAlcohol)));
const spansOf = (hours) =>
  read("Mon", hours).map(({ from, to, untilClose }) => `${from}-${untilClose ? "close" : to}`);

test.each([
  ["Mon-Fri", "12345"],
  ["Monday through Friday", "12345"],
  ["M–F", "12345"],
  ["Weekdays", "12345"],
  ["weekends", "06"],
  ["Fri & Sat", "56"],
  ["M/W/F", "135"],
  ["MWF", "135"],
  ["TTh", "24"],
  ["Mon-Wed-Fri", "135"],
  ["Tues., Weds. and Thurs.", "234"],
  ["Every Tuesday night", "2"],
  ["Tuesdays", "2"],
  ["Thurs-Sun", "0456"],
  ["Mon - Wed, Sat", "1236"],
  ["Mon; Thu", "14"],
  ["daily", "0123456"],
  ["7 days a week", "0123456"],
  ["Every day except Tuesday", "013456"],
])("the days %s are %s", (cell, days) => expect(read(cell, "4-6pm")[0]?.days.join("")).toBe(days));

test.each([
  ["11am-2pm", "11:00-14:00"],
  ["11-2pm", "11:00-14:00"],
  ["11-2", "11:00-14:00"],
  ["4-6", "16:00-18:00"],
  ["4:00-6:00", "16:00-18:00"],
  ["12-3", "12:00-15:00"],
  ["7:00-10:30", "07:00-10:30"],
  ["9:00-22:00", "09:00-22:00"],
  ["1600-1830", "16:00-18:30"],
  ["4.30 – 6.30 P.M.", "16:30-18:30"],
  ["430-6p", "16:30-18:00"],
  ["10pm - 2am", "22:00-02:00"],
  ["10-2am", "22:00-02:00"],
  ["9pm-1", "21:00-01:00"],
  ["20:00-24:00", "20:00-00:00"],
  ["4:00:00 PM-6:00:00 PM", "16:00-18:00"],
  ["noon to midnight", "12:00-00:00"],
  ["between 3 and 5pm", "15:00-17:00"],
  ["after 4pm", "16:00-close"],
  ["9 til close", "21:00-close"],
  ["before 11am", "00:00-11:00"],
  ["open-6", "00:00-18:00"],
  ["All Day", "00:00-00:00"],
  ["", "00:00-00:00"],
  ["4-6pm; 9pm-close", "16:00-18:00 21:00-close"],
  ["4pm - 7pm & 10pm - close", "16:00-19:00 22:00-close"],
])("the hours %j are %s", (cell, spans) => expect(spansOf(cell).join(" ")).toBe(spans));

test.each([
  ["", "Mon-Tue 4-6pm, 9-11pm; Sat 2-4pm", ["Mon,Tue 16:00", "Mon,Tue 21:00", "Sat 14:00"]],
  ["", "4-6pm Mon, 2-4pm Sat", ["Mon 16:00", "Sat 14:00"]],
  ["", "Mon: 4-6pm\nTue: 4-6pm\nall day Sunday", ["Mon,Tue 16:00", "Sun 00:00"]],
  ["", "4-6pm", ["Sun,Mon,Tue,Wed,Thu,Fri,Sat 16:00"]],
  ["daily", "all day", []],
  ["", "", []],
])("days %j with hours %j", (days, hours, windows) =>
  expect(
    read(days, hours).map((one) => `${one.days.map((day) => WEEKDAYS[day]).join()} ${one.from}`),
  ).toEqual(windows),
);

test.each([
  ["Funday", "", "no day or time"],
  ["first Monday", "", "no day or time"],
  ["S", "", "Saturday or Sunday"],
  ["Mon", "7-10", "morning or evening"],
  ["Mon", "10:00-2:00", "morning or evening"],
  ["Mon", "5pm", "a start and an end"],
  ["Mon", "25:00-26:00", "no time of day"],
  ["Mon", "9pm-12pm", "ends before it starts"],
  ["Mon", "until 2am", "when it starts"],
  ["", "Mon 4-6pm, Sun", "which days go with which times"],
  ["Mon-Sat", "4-6pm; Sat 1-3pm", "Give days with each"],
  ["Mon-Wed", "Mon 4-6pm", "Tue, Wed"],
  ["Mon", "1-2;2-3;3-4;4-5;5-6;6-7pm;7-8pm;8-9pm", "more than 7"],
])("days %j with hours %j are refused: %s", (days, hours, cause) =>
  expect(() => read(days, hours)).toThrow(cause),
);

test("8:00-11:00 may be the evening when the deal is alcohol", () =>
  expect(() => read("Fri", "8:00-11:00", true)).toThrow("morning or evening"));
