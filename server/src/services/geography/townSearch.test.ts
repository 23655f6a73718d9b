import { milesBetween } from "@student-deals/shared/rules/geo";

import { nearestTown } from "./nearestTown";
import { searchTowns } from "./townSearch";

const names = (query, near?) => searchTowns(query, { near }).map(({ name }) => name);

describe("searchTowns", () => {
  test.each([
    ["st louis", "St. Louis, MO"],
    ["St. Louis, MO", "St. Louis, MO"],
    ["saint louis", "St. Louis, MO"],
    ["saint lou", "St. Louis, MO"],
    ["st paul", "Saint Paul, MN"],
    ["Ann Arbor MI", "Ann Arbor, MI"],
    ["  ANN   arbor, michigan ", "Ann Arbor, MI"],
    ["ann arbor, mich", "Ann Arbor, MI"],
    ["ann ar", "Ann Arbor, MI"],
    ["Ann Arbor, MI 481", "Ann Arbor, MI"],
    ["Ann Arbor, MI, USA", "Ann Arbor, MI"],
    ["MI 48104", "48104 Ann Arbor, MI"],
    ["12345 Main St, Ann Arbor, MI 48104-1234, USA", "48104 Ann Arbor, MI"],
    ["new york", "New York, NY"],
    ["new york new york", "New York, NY"],
    ["nyc", "New York, NY"],
    ["Washington, DC", "Washington, DC"],
    ["washington d.c.", "Washington, DC"],
    ["san jose", "San Jose, CA"],
    ["San José", "San Jose, CA"],
    ["san f", "San Francisco, CA"],
    ["ft collins", "Fort Collins, CO"],
    ["w lafayette", "West Lafayette, IN"],
    ["winston salem", "Winston-Salem, NC"],
    ["coeur dalene", "Coeur d'Alene, ID"],
    ["portland maine", "Portland, ME"],
    ["charleston west virginia", "Charleston, WV"],
    ["vegas", "Las Vegas, NV"],
    ["chic", "Chicago, IL"],
    ["notre dame", "Notre Dame, IN"],
    ["mayaguez pr", "Mayagüez, PR"],
    ["toronto canada", "Toronto, Canada"],
    ["47907", "47907 West Lafayette, IN"],
    ["47907-2040", "47907 West Lafayette, IN"],
    ["479072040", "47907 West Lafayette, IN"],
    ["47907 West Lafayette, IN", "47907 West Lafayette, IN"],
    ["02139", "02139 Cambridge, MA"],
    ["UC Berkeley", "Berkeley, CA"],
    ["Stanford University", "Stanford, CA"],
    ["UNC Chapel Hill", "Chapel Hill, NC"],
    ["UMass Amherst", "Amherst, MA"],
    ["University of Missouri-Columbia", "Columbia, MO"],
    ["downtown ann arbor", "Ann Arbor, MI"],
    ["500 S State St, Ann Arbor, MI", "Ann Arbor, MI"],
    ["10900 Euclid Ave, Cleveland, OH", "Cleveland, OH"],
    ["12 Madison Ave, Ames", "Ames, IA"],
    ["300 College Ave, Ithica, NY", "Ithaca, NY"],
    ["Tuscon", "Tucson, AZ"],
    ["Berkley CA", "Berkeley, CA"],
    ["Berkley", "Berkley, MI"],
    ["Ann Arbour", "Ann Arbor, MI"],
    ["Vurlington VT", "Burlington, VT"],
  ])("%j finds %s first", (query, expected) => {
    expect(names(query)[0]).toBe(expected);
  });

  test.each([
    "",
    "  ",
    "%",
    "'",
    "constructor",
    "zzzzzz",
    "00000",
    "ann arbor tx",
    "$5",
    "50%",
    "12345 Main St",
    "Baylor",
    "University of Washington",
    "George Washington University",
    "north campus",
  ])("%j finds nothing", (query) => {
    expect(searchTowns(query)).toEqual([]);
  });

  test("a result is a place with its position", () => {
    expect(searchTowns("ann arbor")).toEqual([
      {
        kind: "city",
        name: "Ann Arbor, MI",
        lat: expect.closeTo(42.28, 1),
        lng: expect.closeTo(-83.74, 1),
        restaurantId: null,
        address: null,
        partial: false,
      },
    ]);
    expect(searchTowns("47907")).toMatchObject([{ kind: "zip", lat: 40.4222, lng: -86.9138 }]);
  });

  test.each([
    ["90095", "that GeoNames puts in the middle of its county", 34.069, -118.445],
    ["50011", "with no census area, and a county's point", 42.027, -93.647],
    ["32611", "with no census area, and a shared point", 29.646, -82.348],
    ["89049", "whose census area is mostly desert", 38.067, -117.23],
  ])("%s, a ZIP code %s, is where its people are", (code, _, lat, lng) => {
    expect(milesBetween(searchTowns(code)[0], { lat, lng })).toBeLessThan(2.5);
  });

  test.each([
    ["MIT", true],
    ["Ithac", true],
    ["vegas", true],
    ["479", true],
    ["47907", false],
    ["ann arbor, mich", false],
    ["Tuscon", false],
    ["UC Berkeley", false],
  ])("the first match of %j is partial: %s", (query, partial) => {
    expect(searchTowns(query)[0].partial).toBe(partial);
  });

  test.each([
    "taco",
    "tacos",
    "chili",
    "sandwich",
    "buffalo wings",
    "new york pizza",
    "happy hour",
    "free",
    "half",
    "hamburg",
    "pho",
    "5",
    "479",
  ])("a strict search for %j finds no town", (query) =>
    expect(searchTowns(query, { strict: true })).toEqual([]),
  );

  test.each([
    ["tacoma", "Tacoma, WA"],
    ["sandwich ma", "Sandwich, MA"],
    ["half moon bay", "Half Moon Bay, CA"],
    ["buffalo", "Buffalo, NY"],
    ["ann arb", "Ann Arbor, MI"],
    ["berk", "Berkeley, CA"],
    ["uc davis", "Davis, CA"],
    ["48104", "48104 Ann Arbor, MI"],
  ])("a strict search for %j finds %s", (query, name) => {
    expect(searchTowns(query, { strict: true })[0].name).toBe(name);
  });

  test("a strict search offers the city close by from three letters, unless they may be food", () => {
    const offered = (query, near) => searchTowns(query, { near, strict: true }).map(({ name }) => name);
    expect(offered("ann", { lat: 42.28, lng: -83.74 })).toEqual(["Ann Arbor, MI"]);
    expect(offered("ann", { lat: 47.25, lng: -122.44 })).toEqual([]);
    expect(offered("taco", { lat: 47.25, lng: -122.44 })).toEqual([]);
  });

  test("the start of a ZIP lists eight codes in order", () => {
    const found = names("479");
    expect(found).toHaveLength(8);
    expect(found.every((name) => name.startsWith("479"))).toBe(true);
    expect(found).toEqual(found.toSorted());
  });

  test("larger cities come first, and whole names before longer ones", () => {
    expect(names("springfield").slice(0, 3)).toEqual([
      "Springfield, MO",
      "Springfield, MA",
      "Springfield, IL",
    ]);
    expect(names("s")).toHaveLength(8);
    expect(names("jackson")[0]).toBe("Jackson, MS");
    expect(names("jacks")[0]).toBe("Jacksonville, FL");
  });

  test("a nearby namesake comes first", () => {
    expect(names("springfield", { lat: 44.05, lng: -123.08 })[0]).toBe("Springfield, OR");
  });

  test("only the largest cities abroad come before American ones, and the rest are never crowded out", () => {
    expect(names("toronto").slice(0, 2)).toEqual(["Toronto, Canada", "Toronto, OH"]);
    expect(names("oxford")).toHaveLength(8);
    expect(names("oxford").at(-1)).toBe("Oxford, United Kingdom");
  });
});

describe("nearestTown", () => {
  test.each([
    [42.278, -83.738, "Ann Arbor, MI"],
    [37.795, -122.407, "San Francisco, CA"],
    [40.758, -73.9855, "New York, NY"],
    [34.0689, -118.4452, "Los Angeles, CA"],
    [38.9076, -77.0723, "Washington, DC"],
    [38.9, -77.036, "Washington, DC"],
    [43.7, -79.41, "Toronto, Canada"],
    [-33.87, 151.21, "Sydney, Australia"],
    [-16.5, -179.99, "Labasa, Fiji"],
    [90, 0, "Longyearbyen, Svalbard & Jan Mayen"],
  ])("%d, %d is by %s", (lat, lng, expected) => {
    expect(nearestTown({ lat, lng }).name).toBe(expected);
  });
});
