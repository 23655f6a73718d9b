import type { DealCategory } from "../categories";
import { matchesWords } from "./match";

const deal = (title: string, name = "Zed's", category: DealCategory = "other") => ({
  title,
  description: null,
  category,
  restaurant: { name },
});

const FINDS: Record<string, [query: string, title: string][]> = {
  "singular and plural": [
    ["tacos", "Taco night"],
    ["pastry", "Day-old pastries"],
    ["pbr", "$2 PBRs"],
    ["old fashioned", "$4 old fashioneds"],
    ["raffles", "Raffle at nine"],
  ],
  "words joined or split": [
    ["icecream", "$2 ice cream"],
    ["cheese burger", "$5 cheeseburgers"],
    ["hotpot", "Hot pot for two"],
    ["corn bread", "Free cornbread"],
    ["bbq", "B.B.Q. plate"],
    ["wifi", "Free Wi-Fi"],
    ["mac n cheese", "Mac & Cheese"],
    ["fishtacos", "Tacos with fish"],
  ],
  "a word inside a compound": [
    ["burger", "$6 smashburger"],
    ["martini", "$5 appletinis"],
    ["smash burgers", "$6 smashburger"],
  ],
  "one slip": [
    ["piza", "Pizza for $2"],
    ["tacso", "$1 taco"],
    ["nacohs", "Loaded nachos"],
    ["margeritas", "$5 margs"],
    ["espresso", "$2 expresso"],
    ["coffee", "$1 coffe"],
    ["okonomyaki", "$7 okonomiyaki"],
    ["okonomiyaki", "$7 okonomiyaky"],
  ],
  "the wording of offers": [
    ["half off", "1/2 price nachos"],
    ["half price", "50% off subs"],
    ["50 percent off", "½ off subs"],
    ["1/2", "Half-priced subs"],
    ["50%", "50% off"],
    ["bogo bowls", "Buy one bowl, get one free"],
    ["buy one get one free", "2 for 1 slices"],
    ["2-for-1", "BOGO"],
    ["ayce", "All-you-can-eat ribs"],
  ],
  "a general word": [
    ["beer", "$3 drafts"],
    ["beer", "$2 Miller Lite"],
    ["beer", "$3 bottles"],
    ["draft beer", "$3 domestic pints"],
    ["pizza", "Two slices and a soda"],
    ["beer", "Burger and a pint"],
    ["booze", "$4 IPA"],
    ["apps", "Half-price appetizers"],
    ["mexican food", "$6 burrito"],
    ["soda", "Free root beer"],
    ["🍕", "$2 slices"],
    ["tacos or cheap pizza", "$2 slices"],
  ],
  "words that narrow nothing": [
    ["cheap pizza deals near me", "$2 slices"],
    ["where can I get wings?", "Wings for 50c"],
    ["wing night", "Wings for 50c"],
    ["wings nea", "Wings for 50c"],
    ["wings under $", "Wings for 50c"],
    ["deals", "Anything"],
    ["", "Anything"],
  ],
  "any script or symbol": [
    ["CREPE", "Crêpes"],
    ["司", "寿司"],
    ["ラーメン", "とんこつラーメン半額"],
    ["김밥", "참치김밥"],
    ["пиц", "Пицца"],
    ["🌮", "🌮 for $1"],
    ["%", "10% off"],
  ],
};

describe.each(Object.entries(FINDS))("%s", (_, cases) => {
  test.each(cases)("%j finds %j", (query, title) => expect(matchesWords(deal(title), query)).toBe(true));
});

test.each([
  ["tea", "$12 steak for the team"],
  ["ham", "Champagne and a hamburger"],
  ["rice", "Half-price subs"],
  ["wine", "50c wings"],
  ["wings", "$5 wine"],
  ["beer", "$6 beef bowl"],
  ["bear", "$2 beer"],
  ["steak", "Steal of the week"],
  ["beer", "Root beer and beer-battered cod"],
  ["beer", "Half-price bottles of wine"],
  ["beer", "A pint of ice cream"],
  ["beer", "Margarita pitchers"],
  ["dessert", "Brunch on Sundays at the cafe"],
  ["margarita", "Bloody Marys"],
  ["coffee", "American cheese melt"],
  ["cake", "Crab cakes"],
  ["fries", "Fried okra, Mon-Fri"],
  ["half off", "1/2 lb burger, $2 off"],
  ["half off wings", "$2 off wings"],
  ["dessert", "Eggs with bacon crumbles"],
  ["bogo", "2 for $1 wings"],
  ["bogo", "2 for 10"],
  ["free", "Gluten-free crust"],
  ["free", "Buy one, get one free"],
  ["alcohol", "10% off, excludes alcohol"],
  ["pbr", "$3 beer"],
  ["crepes tacos", "Crêpes"],
  ["free tacos or pizza", "$2 slices"],
  ["_", "Anything"],
])("%j does not find %j", (query, title) => expect(matchesWords(deal(title), query)).toBe(false));

test.each([
  ["margaritas", "$5 house margaritas"],
  ["cheeseburger", "$5 cheeseburger"],
  ["half off wings", "1/2 price wings"],
  ["mac and cheese", "Mac & cheese"],
  ["long island iced tea", "$4 Long Island iced teas"],
  ["chipotle", "Chipotle bowls"],
  ["karaoke", "Karaoke until two"],
])("%j finds %j all the while it is typed", (query, title) => {
  const typed = Array.from(query, (_, at) => query.slice(0, at + 1));
  expect(typed.filter((start) => !matchesWords(deal(title), start))).toEqual([]);
});

test.each([
  ["wingstop", "Wing Stop"],
  ["sweet green", "Sweetgreen"],
  ["mc donalds", "McDonald’s"],
  ["pf changs", "P.F. Chang’s"],
  ["ben n jerrys", "Ben and Jerry’s"],
  ["a and w", "A&W"],
  ["chickfila", "Chick-fil-A"],
  ["innout", "In-N-Out Burger"],
  ["the brown jug", "Brown Jug"],
  ["chipolte", "Chipotle"],
  ["zingermens", "Zingerman's"],
  ["joe'", "Joe's Pizza"],
  ["joes pizza", "Joe's Pizza"],
  ["taco bell", "Taco Bell"],
  ["stella", "Stella's Diner"],
  ["thai", "Thai Garden"],
  ["sushi", "Sushi"],
  ["김밥", "서울김밥천국"],
])("%j finds any deal at %j", (query, name) => {
  expect(matchesWords(deal("$2 wells", name, "alcohol"), query)).toBe(true);
});

test("a restaurant's dish stands for the deals there that name none", () => {
  expect(matchesWords(deal("10% off with ID", "Joe's Pizza", "food"), "pizza")).toBe(true);
  expect(matchesWords(deal("Half off a large", "Domino's", "food"), "pizza")).toBe(true);
  expect(matchesWords(deal("$2 wells", "Joe's Pizza", "alcohol"), "pizza")).toBe(false);
  expect(matchesWords(deal("10% off with ID", "Wong's", "food"), "wings")).toBe(false);
});

test("a category's name finds its deals, in either place", () => {
  const happyHour = { ...deal("Happy hour", "Zed's", "alcohol"), alsoCategory: "food" as const };
  const found = ["alcohol", "drinks", "food", "dessert"].filter((word) => matchesWords(happyHour, word));
  expect(found).toEqual(["alcohol", "drinks", "food"]);
});
