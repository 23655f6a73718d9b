// Restaurant autocomplete.
import type { Place } from "@student-deals/shared/contracts/finding";
import type { Restaurant } from "@student-deals/shared/contracts/shapes";
import { milesBetween, type Point } from "@student-deals/shared/rules/geo";
import { NEAR_MATCH_MILES } from "@student-deals/shared/rules/limits";
import {
  isSameName,
  type NamedPoint,
  parseName,
  tellingWords,
  withNameLike,
} from "@student-deals/shared/rules/restaurantNames";
import { type SQL, sql } from "drizzle-orm";

import type { Context } from "../../context";
import { conditionFence, inlineNumber, subqueryFence } from "../../db/planner";
import { intArrayParam, queryRows } from "../../db/sql";
import type { Db } from "../../db/types";
import { restaurantRecord } from "../records";
import { boxAround, positionInBox } from "./geometry";
import { nearestRestaurants } from "./nearest";
import { areRare, hasSomeWordStarting, hasWordsStarting } from "./words";

const MAX_RESTAURANTS = 8;
/** Of those on the spot, and again of those farther off. */
const MAX_LIKE_NAMES = 3;
const LOCAL_MILES = 10;
/** Names are compared loosely in code, so only this many: the cost is then the same with any number of restaurants. */
const LIKE_NAMES = { scanned: 600, nearest: 40, withSharedStart: 80, withFirstWord: 30 };
/** Two spellings of a name nearly always have a word that starts alike. */
const SHARED_START = 3;

type Candidate = NamedPoint & { id: number };

const readCandidates = (db: Db, found: SQL, order: SQL) =>
  queryRows<Candidate>(
    db,
    sql`select id, name, lat, lng from ${found} found join restaurants using (id) order by ${order}, id`,
  );

function nearest(db: Db, near: Point, isMatch: SQL, allMatches: SQL | null, limit = MAX_RESTAURANTS) {
  const circle = { ...near, radius: "all" } as const;
  return readCandidates(db, nearestRestaurants({ circle, limit, isMatch, allMatches }), sql`miles`);
}

/** Each word typed starts a word of the name. Nearest first; with no point, the shortest and so the closest names. */
async function withWordsStarting(
  db: Db,
  query: string,
  near?: Point,
  limit = MAX_RESTAURANTS,
): Promise<Candidate[]> {
  const hasWords = hasWordsStarting(query);
  if (!hasWords) return [];
  const isMatch = conditionFence(hasWords, sql`suggested`);
  const allMatches = (await areRare(db, "restaurants", hasWords))
    ? subqueryFence(sql`select * from restaurants where ${hasWords} and suggested`)
    : null;
  if (near) return nearest(db, near, isMatch, allMatches, limit);
  const shortest = sql`(select id from ${allMatches ?? sql`restaurants`} matches where ${isMatch}
    order by length(name), id limit ${inlineNumber(limit)})`;
  return readCandidates(db, shortest, sql`length(name)`);
}

/** The very nearest restaurants, and a little farther those with a word that starts like one of `words`. */
async function closeBy(db: Db, words: string[], near: Point, miles: number): Promise<Candidate[]> {
  const starts = words.map((word) => Array.from(word).slice(0, SHARED_START).join(""));
  const hasSharedStart = hasSomeWordStarting(starts);
  if (!hasSharedStart) return [];
  return queryRows<Candidate>(
    db,
    sql`select id, name, lat, lng from (
        select *, row_number() over () as place from (
          select id, name, lat, lng, words, suggested from restaurants where ${positionInBox(boxAround(near, miles))}
          order by point(lng, lat) <-> point(${near.lng}, ${near.lat}) limit ${inlineNumber(LIKE_NAMES.scanned)}) nearest) numbered
      where suggested and (place <= ${inlineNumber(LIKE_NAMES.nearest)} or ${hasSharedStart})
      limit ${inlineNumber(LIKE_NAMES.withSharedStart)}`,
  );
}

/**
 * Adds other spellings to the matches: "Akiko's" for "Akikos Sushi". What is on the spot comes first, so that a
 * chain's other branches cannot crowd out the one that is meant.
 */
async function findByName(db: Db, query: string, near?: Point): Promise<Candidate[]> {
  const within = (miles: number) => (candidate: Candidate) =>
    !!near && milesBetween(near, candidate) <= miles;
  const [isOnSpot, isLocal] = [within(NEAR_MATCH_MILES), within(LOCAL_MILES)];
  const matches = await withWordsStarting(db, query, near);
  if (query.length < SHARED_START) return matches;
  // With no row to spare, only what is on the spot can take one.
  const isFull = matches.filter(isLocal).length === MAX_RESTAURANTS;

  const words = tellingWords(query);
  const firstWord = words[0]?.replace(/(?<=...)s$/, "");
  const looksFarther = firstWord && firstWord !== query.toLowerCase() && !matches.some(isLocal);
  const candidates = [
    ...(near ? await closeBy(db, words, near, isFull ? NEAR_MATCH_MILES : LOCAL_MILES) : []),
    ...(looksFarther ? await withWordsStarting(db, firstWord, near, LIKE_NAMES.withFirstWord) : []),
  ];
  const others = new Map(candidates.map((candidate) => [candidate.id, candidate]));
  for (const { id } of matches) others.delete(id);
  const alike = withNameLike(query, [...others.values()]).filter(
    (other) => isLocal(other) || isSameName(parseName(query), parseName(other.name)),
  );

  const distanceClass = (candidate: Candidate) => (isOnSpot(candidate) ? 0 : isLocal(candidate) ? 1 : 2);
  return [
    ...matches,
    ...alike.filter(isOnSpot).slice(0, MAX_LIKE_NAMES),
    ...alike.filter((other) => !isOnSpot(other)).slice(0, MAX_LIKE_NAMES),
  ]
    .sort((a, b) => distanceClass(a) - distanceClass(b))
    .slice(0, MAX_RESTAURANTS);
}

/** With no query, the nearest restaurants. */
export async function searchRestaurants({ db }: Context, query: string, near?: Point): Promise<Place[]> {
  const found =
    query === "" && near ? await nearest(db, near, sql`suggested`, null) : await findByName(db, query, near);
  if (found.length === 0) return [];
  const rows = await queryRows<{ restaurant: Restaurant }>(
    db,
    sql`select ${restaurantRecord(sql`found.id`)} as restaurant
      from unnest(${intArrayParam(found.map(({ id }) => id))}) with ordinality found(id, place) order by place`,
  );
  const typed = parseName(query);
  return rows.map(({ restaurant: { id, name, lat, lng, address } }) => ({
    kind: "restaurant",
    name,
    lat,
    lng,
    restaurantId: id,
    address,
    partial: !isSameName(typed, parseName(name)),
  }));
}
