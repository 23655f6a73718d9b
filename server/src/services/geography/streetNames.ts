import { placeWords } from "./placeNames";

/** As on American street signs. */
const SHORT_KINDS = new Map(
  Object.entries({
    Street: "St",
    Avenue: "Ave",
    Boulevard: "Blvd",
    Road: "Rd",
    Drive: "Dr",
    Lane: "Ln",
    Court: "Ct",
    Place: "Pl",
    Terrace: "Ter",
    Circle: "Cir",
    Square: "Sq",
    Parkway: "Pkwy",
    Highway: "Hwy",
    Freeway: "Fwy",
    Expressway: "Expy",
  }),
);

const SHORT_DIRECTIONS = new Map(
  Object.entries({
    North: "N",
    South: "S",
    East: "E",
    West: "W",
    Northeast: "NE",
    Northwest: "NW",
    Southeast: "SE",
    Southwest: "SW",
  }),
);

/** "North Court Street" is "N Court St", and "North Street" is "North St". */
export function shortStreetName(name: string): string {
  const words = name.split(" ");
  const kindAt = words.findLastIndex((word, index) => index > 0 && SHORT_KINDS.has(word));
  return words
    .map((word, index) => {
      if (index === kindAt) return SHORT_KINDS.get(word);
      const isAffix = kindAt > 0 && (index > kindAt || (index === 0 && kindAt > 1));
      return (isAffix && SHORT_DIRECTIONS.get(word)) || word;
    })
    .join(" ");
}

const ORDINALS = "first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth".split(
  " ",
);

const SHORT_WORDS = new Map([
  ...[...SHORT_KINDS, ...SHORT_DIRECTIONS].map(
    ([long, short]) => [long.toLowerCase(), short.toLowerCase()] as const,
  ),
  ...ORDINALS.map((word, index) => [word, `${index + 1}${word.slice(-2)}`] as const),
  ...Object.entries({ av: "ave", saint: "st", mount: "mt", fort: "ft", junior: "jr", building: "bldg" }),
]);

const LONG_WORDS = new Map<string, string[]>();
for (const [long, short] of SHORT_WORDS) LONG_WORDS.set(short, [...(LONG_WORDS.get(short) ?? []), long]);

/** The words of a name, each in its short form, so that "4th St" and "Fourth Street" are alike. */
export const shortWords = (name: string) => placeWords(name).map((word) => SHORT_WORDS.get(word) ?? word);

/** The same with the long forms too, for a search that has got as far as "Fourth Stre". */
export function wordsInEveryForm(name: string): string[] {
  return shortWords(name).flatMap((word) => [word, ...(LONG_WORDS.get(word) ?? [])]);
}
