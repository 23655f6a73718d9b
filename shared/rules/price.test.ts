import fc from "fast-check";

import { MAX_PRICE_CENTS, priceText, readAmount, readPrice } from "./price";

test.each([
  ["$1.50 late slice", 150],
  ["75¢ bananas", 75],
  ["50c wings", 50],
  [".50 wings", 50],
  ["$.75 wings", 75],
  ["25 cent wings", 25],
  ["Wings 7.99", 799],
  ["5$ burgers", 500],
  ["Espresso 1,50$", 150],
  ["Dollar tacos", 100],
  ["Five dollar subs", 500],
  ["2 for $6", 600],
  ["2 entrees for 20", 2000],
  ["$5-7 apps", 500],
  ["$4 pints 4.30-6.30pm", 400],
  ["Lunch under $10", 1000],
  ["Free popcorn", 0],
  ["Free cookie with student ID", 0],
  ["Gluten-free crust $9", 900],
  ["$12 pitchers, $3 pints", 300],
  ["$5 burger and free popcorn", 500],
  ["Happy hour: $4 drafts, $2 off apps", 400],
  ["Large pizza $8 (was $5)", 800],
  ["Burger $8, add fries for $2", 800],
  ["$8 flatbread; extra toppings $1", 800],
  ["$25 gift card for $20", 2000],
])("%s costs %i cents", (title, cents) => expect(readPrice(title)).toBe(cents));

test.each([
  "$2 off",
  "$1–$2 off drafts",
  "Save $3 on large pizzas",
  "$5 off $25",
  "$5 off orders of $25 or more",
  "1/2 price wings",
  "Half-price bottles under $40",
  "2 for 1 shakes",
  "Buy one, get one free",
  "Buy one, get one for $1",
  "Gluten-free crust",
  "Sugar free syrup",
  "Free-range eggs",
  "Free fries with any burger",
  "Free entry with a $10 food order",
  "Kids eat free",
  "Silver dollar pancakes",
  "16.90 oz mugs, 4.30 pm",
  "$5,000 banquet",
])("%s has no price", (title) => expect(readPrice(title)).toBeNull());

test.each([
  ["8", 800],
  [" $ 7.5 ", 750],
  ["1,25", 125],
  ["1,25 $", 125],
  ["1,250", 125_000],
  [".99", 99],
  ["75¢", 75],
  ["50 cents", 50],
  ["FREE", 0],
  ["0", 0],
  ["", null],
  ["$", null],
  ["-3", null],
  ["1.234", null],
  ["5 6", null],
  ["$2 off", null],
])("the typed amount %j is %s", (typed, cents) => expect(readAmount(typed)).toBe(cents));

test("a price reads back as it is written", () =>
  fc.assert(
    fc.property(fc.nat(MAX_PRICE_CENTS), (cents) => {
      expect(readAmount(priceText(cents))).toBe(cents);
      expect(readPrice(`${priceText(cents)} tacos`)).toBe(cents);
    }),
    { seed: 16, examples: [[0], [5], [100]] },
  ));
