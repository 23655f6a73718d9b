import { isSameRestaurant, nearMatches } from "./restaurantNames";

const at = (name, metresNorth = 0) => ({ name, lat: 42 + metresNorth / 111_195, lng: -83 });
const bothWays = (first, second, rule) => [rule(at(first), at(second, 20)), rule(at(second), at(first, 20))];
const isAsked = (added, known) => nearMatches(added, [known]).length === 1;

test.each([
  ["The Blue Door", "BLUE DOOR"],
  ["Blue Door, The", "The Blue Door Restaurant"],
  ["Blue Door, Inc.", "Blue Door L.L.C."],
  ["Hill Bread Company", "Hill Bread & Co"],
  ["Nora's", "Nora"],
  ["Chris's Grill", "Chris' Grill"],
  ["Tacos Dos Rios", "Taco Dos Rios"],
  ["Campus Sandwiches", "Campus Sandwich"],
  ["Two Bakeries", "Two Bakery"],
  ["Noodle Box LLC", "NoodleBox"],
  ["Joe's Pizza", "JoesPizza"],
  ["Luna Bar & Restaurant", "Luna Bar"],
  ["The Restaurant", "the restaurant!"],
])("%s and %s are one restaurant, without a question", (first, second) => {
  expect(bothWays(first, second, isSameRestaurant)).toEqual([true, true]);
  expect(bothWays(first, second, isAsked)).toEqual([false, false]);
});

test.each([
  ["Joe's Pizza", "Joe's Coffee"],
  ["Nora's", "Nora's Sushi Bar"],
  ["Cafe Luna", "Luna Cafe"],
  ["Gordo Grill #6", "Gordo Grill #7"],
  ["Willy's Corner", "Willie's Corner"],
  ["Mediteranean Oasis", "Mediterranean Oasis"],
  ["Sun Bowl Kitchen", "Sunbowl"],
  ["Co Op Deli", "Op Deli"],
])("%s and %s are two, but alike enough to ask", (first, second) => {
  expect(bothWays(first, second, isSameRestaurant)).toEqual([false, false]);
  expect(bothWays(first, second, isAsked)).toEqual([true, true]);
});

test.each([
  ["Joe's Pizza", "Tony's Pizza"],
  ["Thai Garden Cafe", "Thai Spice Cafe"],
  ["Tea House", "Sea House"],
  ["Sushi Hana", "Open Hand"],
  ["Star", "Tar"],
  ["!!!", "???"],
])("%s and %s have nothing to do with each other", (first, second) => {
  expect(bothWays(first, second, isSameRestaurant)).toEqual([false, false]);
  expect(bothWays(first, second, isAsked)).toEqual([false, false]);
});

test("the same name just past 100 m is a question, and far away it is another branch", () => {
  const known = [at("Nora's Grill", 10), at("Nora's", 110), at("Nora's", 900)];
  expect(nearMatches(at("Nora's"), known)).toEqual([known[1], known[0]]);
});
