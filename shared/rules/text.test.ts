import { matchesSearch, nameKey } from "./text";

test.each([
  ["Café Olé", " CAFE  OLE "],
  ["Joe's Bar & Grill", "joe’s bar and grill."],
  ["Phở Đông", "Pho-Dong"],
  ["Straße", "STRASSE"],
  ["ＴＡＣＯ", "taco"],
  ["Пицца", "ПИЦЦА"],
  ["Taco Bell™", "Taco Bell®"],
  ["Salt + Pepper", "Salt & Pepper"],
  ["Joeʼs Bar | Grill", "Joe's Bar Grill"],
  ["مَطْعَم", "مطعم"],
  ["פָלָאפֶל", "פלאפל"],
])("%s and %s are one name", (first, second) => expect(nameKey(first)).toBe(nameKey(second)));

test.each([
  ["寿司屋", "拉麺屋"],
  ["काका", "कुकी"],
  ["🌮", "🍕"],
  ["???", "!!!"],
  ["Pier 23", "Pier 39"],
])("%s and %s are two names", (first, second) => expect(nameKey(first)).not.toBe(nameKey(second)));

test.each([
  ["CREP", true],
  ["joes half", true],
  ["joe'", true],
  ["price, crêpes", true],
  ["50%", true],
  ["司", true],
  ["", true],
  ["repes", false],
  ["crepes tacos", false],
  ["_", false],
  ["5_%", false],
])("a search for %j: %s", (query, found) => {
  expect(matchesSearch("Half-price Crêpes, 50% off at Joe’s 寿司", query)).toBe(found);
});

test.each([
  ["mac and cheese", "Mac & Cheese"],
  ["ben & jerry's", "Ben and Jerry's"],
  ["a and w", "A&W"],
  ["chickfila", "Chick-fil-A"],
  ["chick fil a", "Chick-fil-A"],
  ["wifi", "Free Wi-Fi"],
  ["ラーメン", "とんこつラーメン半額"],
])("a search for %j finds %j", (query, text) => expect(matchesSearch(text, query)).toBe(true));
