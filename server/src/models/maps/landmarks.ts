import type { Place } from "@student-deals/shared/contracts/finding";
import type { Point } from "@student-deals/shared/rules/geo";
import { conceptOf, startsMenuWord } from "@student-deals/shared/rules/search/lexicon";
import { sql } from "drizzle-orm";

import { inlineNumber } from "../../db/planner";
import { LANDMARK_KINDS } from "../../db/schema";
import { queryRows } from "../../db/sql";
import type { Db } from "../../db/types";
import { landmarkKey, readLandmarkQuery } from "../../services/geography/landmarkNames";
import { placeWords } from "../../services/geography/placeNames";
import { wordsInEveryForm } from "../../services/geography/streetNames";
import type { TownSearchOptions } from "../../services/geography/townSearch";
import { milesFrom } from "../finding/geometry";
import { quote, toTsvector } from "../finding/words";

const MAX_LANDMARKS = 6;
const SHORTEST_CLEAR_START = 4;
/** Maps lack many house numbers. One that differs by less than this is on about the same block. */
const NEIGHBOURING_NUMBERS = 100;

type Kind = (typeof LANDMARK_KINDS)[number];

export interface NewLandmark extends Point {
  kind: Kind;
  isMain?: boolean;
  name: string;
  /** Short names, initials and the like. */
  otherNames?: string[];
  locality: string;
  /** Words of the campus and towns around it, which a search may add to its name. */
  wordsAround: string[];
}

/** As one JSON value, since Drizzle takes seconds to write the statements for a town's addresses. */
export async function insertLandmarks(tx: Db, mapId: number, list: NewLandmark[]) {
  const rows = list.map(({ otherNames = [], wordsAround, isMain = false, ...landmark }) => {
    const names = [landmark.name, ...otherNames];
    const nameWords = toTsvector(names.flatMap(wordsInEveryForm));
    return {
      ...landmark,
      map_id: mapId,
      is_main: isMain,
      house_number: landmark.kind === "address" ? readLandmarkQuery(landmark.name).address?.number : null,
      keys: [...new Set(names.map(landmarkKey))],
      name_words: nameWords,
      words: `${nameWords} ${toTsvector(wordsAround)}`,
    };
  });
  await tx.execute(
    sql`insert into landmarks select * from json_populate_recordset(null::landmarks, ${JSON.stringify(rows)}::text::json)`,
  );
}

interface Match extends Point {
  kind: Kind;
  isMain: boolean;
  name: string;
  locality: string;
  /** The text starts with its whole name. */
  isNamed: boolean;
  /** That, or the text is one of its other names. */
  isWhole: boolean;
  /** False for an address that only stands in for its neighbour. */
  hasNumber: boolean;
}

async function findMatches(db: Db, text: string, wordEnd: ":*" | "", near?: Point): Promise<Match[]> {
  const { name, locality, address } = readLandmarkQuery(text);
  if (!/\p{L}/u.test(name)) return [];
  const terms = (words: string, operator: " & " | " | ") =>
    sql`${placeWords(words)
      .map((word) => quote(word) + wordEnd)
      .join(operator)}::tsquery`;
  // Some word must be its own, or the name of a town would find all that is in it.
  const has = (own: string) =>
    sql`(words @@ ${terms(`${own} ${locality}`, " & ")} and name_words @@ ${terms(own, " | ")})`;
  const numbersOff = sql`abs(house_number - ${address?.number ?? 0})`;
  const isAddress = address
    ? sql`${has(address.street)} and ${numbersOff} < ${inlineNumber(NEIGHBOURING_NUMBERS)}`
    : sql`false`;
  const key = landmarkKey(`${name} ${locality}`);
  const isNamed = sql`starts_with(${key}::text, keys[1])`;

  const matches = await queryRows<Match>(
    db,
    sql`select kind, is_main as "isMain", name, locality, lat, lng,
        ${isNamed} as "isNamed", ${isNamed} or keys && ${sql.param([key, landmarkKey(name)])}::text[] as "isWhole",
        coalesce(${numbersOff} = 0, true) as "hasNumber"
      from landmarks where (kind <> 'address' and ${has(name)}) or (${isAddress})
      order by "isWhole" desc, is_main desc, array_position(${sql.param(LANDMARK_KINDS)}::text[], kind),
        ${numbersOff}, ${near ? sql`round(${milesFrom(near)} / 10),` : sql``} length(name), name
      limit ${inlineNumber(MAX_LANDMARKS)}`,
  );
  const asAsked = matches.filter(({ hasNumber }) => hasNumber);
  return asAsked.length > 0 ? asAsked : matches.slice(0, 1);
}

/** For an address with no known number near it. */
async function findItsStreet(db: Db, text: string, near?: Point): Promise<Match[]> {
  const { address, locality } = readLandmarkQuery(text);
  const matches = address ? await findMatches(db, `${address.street}, ${locality}`, ":*", near) : [];
  return matches
    .filter(({ kind }) => kind === "street")
    .map((street) => ({ ...street, isNamed: false, isWhole: false }));
}

const toPlace = ({ kind, name, locality, lat, lng, isWhole, hasNumber }: Match): Place => ({
  kind: "landmark",
  name,
  lat,
  lng,
  restaurantId: null,
  address: locality,
  partial: !isWhole && !(kind === "address" && hasNumber),
});

/** Where the text may be a search for deals, "soda" is a drink and only "soda hall" is a hall. */
function clearlyNamedBy(text: string) {
  const words = placeWords(text);
  const mayBeFood =
    text.length < SHORTEST_CLEAR_START || startsMenuWord(words.join("")) || words.some(conceptOf);
  return (match: Match) => !mayBeFood || isSure(match);
}

/** "Rice" is the campus before any town, while "Davis" is the town before Davis Hall. */
const isSure = ({ isMain, isNamed, isWhole }: Match) => isNamed || (isMain && isWhole);

/** The towns found for a text, with the campuses, halls, streets and addresses whose words start like its own. */
export async function withLandmarks(
  db: Db,
  towns: Place[],
  text: string,
  { near, strict }: TownSearchOptions,
) {
  const found = await findMatches(db, text, ":*", near);
  const matches = (found.length > 0 ? found : await findItsStreet(db, text, near)).filter(
    strict ? clearlyNamedBy(text) : Boolean,
  );
  const first = matches.filter((match) => isSure(match) || match.kind === "address");
  const lead = towns[0]?.partial ? 0 : 1;
  return [
    ...first.map(toPlace),
    ...towns.slice(0, lead),
    ...matches.filter((match) => !first.includes(match)).map(toPlace),
    ...towns.slice(lead),
  ];
}

/** The street address or hall that the text names in whole words. None is unknown, and several is ambiguous. */
export async function findAddress(db: Db, text: string): Promise<Place[]> {
  const matches = (await findMatches(db, text, "")).filter(({ kind, isWhole, hasNumber }) =>
    kind === "address" ? hasNumber : kind === "hall" && isWhole,
  );
  const whole = matches.filter(({ isWhole }) => isWhole);
  return (whole.length > 0 ? whole : matches).map(toPlace);
}
