import { email, hours, instant, lineOfText, menuLink, paragraph } from "./fields";

const messageFor = (schema, input) => schema.safeParse(input).error?.issues[0].message;
const title = lineOfText("The title", { min: 3, max: 10 });

test("text is tidied before it is measured", () => {
  expect(title.parse("  Cafe\u0301 \n\t tacos  ")).toBe("Café tacos");
  expect(paragraph("The note", { max: 10 }).parse(" a\r\n\r\nb ")).toBe("a\n\nb");
});

test.each([
  [undefined, "The title is needed."],
  ["  ab  ", "The title needs at least 3 characters."],
  ["\u200b\u202e\u200b", "The title needs at least 3 characters."],
  ["x".repeat(11), "The title can have at most 10 characters."],
  ["abc\0", "The title has a control character in it."],
  ["abc\ud83c", "The title has a control character in it."],
])("the title %j is refused with a reason", (input, message) =>
  expect(messageFor(title, input)).toBe(message),
);

test("an email ignores case and spaces, and cannot carry a second line", () => {
  expect(email.parse(" Sam+Deals@School.EDU ")).toBe("sam+deals@school.edu");
  expect(messageFor(email, "sam@school.edu\nBcc: a@b.edu")).toMatch(/^Enter an email/);
});

test.each([
  ["tacospot.com/menu", "https://tacospot.com/menu"],
  ["tacospot.com:8080", "https://tacospot.com:8080/"],
  [" HTTP://TacoSpot.com ", "http://tacospot.com/"],
  [" ", null],
  [null, null],
])("the menu link %j is %j", (input, link) => expect(menuLink.parse(input)).toBe(link));

test.each([
  "javascript:alert(1)",
  "data:text/html,hi",
  "ftp://tacospot.com",
  "mailto:joe@tacospot.com",
  "menu",
])("%s is no menu link", (input) => {
  expect(messageFor(menuLink, input)).toMatch(/web address/);
});

test.each(["joe@tacospot.com", "Joe.Smith@gmail.com ", "https://joe@tacospot.com/menu"])(
  "%s is an email address",
  (input) => expect(messageFor(menuLink, input)).toMatch(/not an email address/),
);

test("an @ after the host is part of a link", () =>
  expect(menuLink.parse("tiktok.com/@tacospot")).toBe("https://tiktok.com/@tacospot"));

test("hours keep each day once, in order", () => {
  expect(hours.parse({ days: [5, 1, 5], from: "22:00", to: "02:00" }).days).toEqual([1, 5]);
  expect(messageFor(hours, { days: [7], from: "22:00", to: "02:00" })).toMatch(/^Days run/);
  expect(messageFor(hours, { days: [1], from: "22:00", to: "24:00" })).toMatch(/HH:MM/);
});

test("an instant needs a real date and a zone", () => {
  const accepted = ["2030-05-01T18:00:00-04:00", "2030-05-01T18:00:00", "2030-02-30T18:00:00Z"].map(
    (text) => instant.safeParse(text).success,
  );
  expect(accepted).toEqual([true, false, false]);
});
