import fc from "fast-check";

import { headlineOf, OFFER_MAX_LENGTH, offerText } from "./offer";
import { readPrice } from "./price";

test.each([
  ["Taco Tuesday: $2 Tacos ALL DAY", "$2", "$2 tacos"],
  ["1/2 Price Wings 4-6pm", "½ off", "½ off wings"],
  ["Free popcorn", "Free", "Free popcorn"],
  ["Free fries with any burger", "Freebie", "Free fries"],
  ["Kids under 10 eat free", "Freebie", "Kids eat free"],
  ["Maple cinnamon latte, $1.50 off", "$1.50 off", "$1.50 off latte"],
  ["20% off all sandwiches", "20% off", "20% off sandwiches"],
  ["10% student discount", "10% off", "10% off"],
  ["Buy one bowl, get one free", "BOGO", "BOGO bowl"],
  ["Buy one get one half off", "BOGO ½ off", "BOGO ½ off"],
  ["Two-for-one strawberry shakes", "2 for 1", "2 for 1 shakes"],
  ["3 tacos for $5", "$5", "3 tacos for $5"],
  ["Day-old bagels, 6 for $3", "$3", "6 bagels for $3"],
  ["Wings $8 for students", "$8", "$8 wings"],
  ["Chicken thighs $1.49/lb", "$1.49", "$1.49/lb chicken"],
  ["2 scoops for the price of 1", "2 for 1", "2 for 1 scoops"],
  ["2 for $6", "$6", "2 for $6"],
  ["Happy hour: $7 apps, $4 drafts", "$4", "$4 drafts"],
  ["$3 Beef or Fish Tacos (Tuesday)", "$3", "$3 fish tacos"],
  ["Burger and a pint, $10", "$10", "$10 burger & pint"],
  ["$1 PBR Pints", "$1", "$1 PBR pints"],
  ["$5 Hazy Harbor", "$5", "$5 Hazy Harbor"],
  ["Large pepperoni for $8.99", "$8.99", "$8.99 pepperoni"],
  ["Food deal at Taco Spot", null, "Food deal"],
])("%s leads with %s, and its pin says %s", (title, headline, offer) => {
  expect(headlineOf(title, readPrice(title))).toBe(headline);
  expect(offerText(title, readPrice(title))).toBe(offer);
});

test("the poster's price outranks the title's", () => {
  expect(offerText("$2 tacos", 250)).toBe("$2.50 tacos");
  expect(offerText("$7 apps, $4 drafts", 700)).toBe("$7 apps");
  expect(offerText("Two slices and a soda", 500)).toBe("2 slices for $5");
  expect(offerText("Half-price wings", 600)).toBe("$6 wings");
  expect(offerText("$2 tacos", null)).toBe("Tacos");
});

test("any title gives a short offer that is whole text", () => {
  const word = fc.oneof(
    fc.constantFrom(
      "$5",
      "50¢",
      "off",
      "free",
      "for",
      "2",
      "tacos",
      "and",
      "buy 12 get 10",
      ",",
      "(",
      "🌮🌮",
    ),
    fc.string({ unit: "grapheme", minLength: 1, maxLength: 30 }),
  );
  const title = fc.array(word, { minLength: 1, maxLength: 6 }).map((words) => `a ${words.join(" ")}`);
  fc.assert(
    fc.property(title, fc.option(fc.nat(100_000)), (text, cents) => {
      const offer = offerText(text, cents);
      expect([...offer].length).toBeLessThanOrEqual(OFFER_MAX_LENGTH);
      expect(offer).toMatch(/^\P{Cs}+$/u);
    }),
    { seed: 16, numRuns: 500 },
  );
});
