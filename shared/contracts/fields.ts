import * as z from "zod";

import { DEAL_CATEGORIES } from "../rules/categories";
import { UNTIL_CLOSE } from "../rules/hours";
import { TEXT_LIMITS } from "../rules/limits";
import { MAX_PRICE_CENTS } from "../rules/price";

export const id = z.string("Give an id.").min(1, "Give an id.").max(64, "That id is too long.");
export const instant = z.iso.datetime({
  offset: true,
  error: "Give a date and time such as 2030-05-01T18:00:00Z.",
});
export const count = z.int().nonnegative();

const degrees = (name: string, limit: number) => {
  const message = `${name} must be a number from -${limit} to ${limit}.`;
  // PostgreSQL raises an underflow error on distances as small as 1e-200 degrees.
  const zeroIfTiny = (value: number) => (Math.abs(value) < 1e-9 ? 0 : value);
  return z.number(message).min(-limit, message).max(limit, message).overwrite(zeroIfTiny);
};
export const latitude = degrees("Latitude", 90);
export const longitude = degrees("Longitude", 180);

export const category = z.enum(DEAL_CATEGORIES, `Choose a category: ${DEAL_CATEGORIES.join(", ")}.`);

/** For responses only: reads a value that a newer server has added as `fallback`, so that older apps keep working. */
export const openEnum = <const Value extends string>(values: readonly Value[], fallback: NoInfer<Value>) =>
  z.preprocess(
    (value) => (typeof value === "string" && !values.some((known) => known === value) ? fallback : value),
    z.enum(values),
  );

// PostgreSQL cannot store NUL or half of a surrogate pair, and nobody types the other control codes.
const UNSTORABLE = /[^\P{Cc}\t\n\r]|\p{Cs}/u;

// Zero-width spaces and changes of direction, which come along with a paste and can make text look blank or false.
const INVISIBLE = /[\u200b\u202a-\u202e\u2060\u2066-\u2069]/g;

interface Length {
  min?: number;
  max: number;
}

function typedText(label: string, { min = 0, max }: Length, tidy: (text: string) => string) {
  return z
    .string(`${label} is needed.`)
    .overwrite((text) => tidy(text.replace(INVISIBLE, "")).trim().normalize("NFC"))
    .min(min, min > 1 ? `${label} needs at least ${min} characters.` : `${label} is needed.`)
    .max(max, `${label} can have at most ${max} characters.`)
    .refine((text) => !UNSTORABLE.test(text), `${label} has a control character in it.`);
}

export const lineOfText = (label: string, length: Length) =>
  typedText(label, length, (text) => text.replace(/\s+/g, " "));

export const paragraph = (label: string, length: Length) =>
  typedText(label, length, (text) => text.replaceAll("\r\n", "\n"));

export const email = z
  .string("Enter your email address.")
  .trim()
  .toLowerCase()
  .max(254, "That email address is too long.")
  .pipe(z.email("Enter an email address such as name@example.com."));

const HAS_SCHEME = /^[a-z][a-z\d+-]*:(?!\d)/i;

// "joe@tacospot.com" would read as a user's name and a host.
const HAS_USER = /^https?:\/\/[^/]*@/;

/** A link as people type it: "tacospot.com/menu" gets its https://. Blank means none. */
export const webLink = (label: string) =>
  lineOfText(label, TEXT_LIMITS.link)
    .transform((text) => (text === "" ? null : HAS_SCHEME.test(text) ? text : `https://${text}`))
    .pipe(
      z
        .url({
          protocol: /^https?$/,
          hostname: /\./,
          normalize: true,
          error: `${label} must be a web address (http or https).`,
        })
        .refine((link) => !HAS_USER.test(link), `${label} must be a web address, not an email address.`)
        .nullable(),
    )
    .nullable();

export const menuLink = webLink("The menu link");

const timeOfDay = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Give a time as HH:MM, such as 17:30.");
const DAYS_MESSAGE = "Days run from 0 (Sunday) to 6 (Saturday).";

export const weekday = z.int(DAYS_MESSAGE).min(0, DAYS_MESSAGE).max(6, DAYS_MESSAGE);

export const hours = z
  .object({
    days: z
      .array(weekday)
      .min(1, "Choose at least one day.")
      .overwrite((days) => [...new Set(days)].sort()),
    from: timeOfDay,
    to: timeOfDay,
    untilClose: z.boolean().optional(),
  })
  .overwrite(({ untilClose, ...window }) => (untilClose ? { ...window, ...UNTIL_CLOSE } : window));

const PRICE_MESSAGE = `Give the price in whole cents, from 0 to ${MAX_PRICE_CENTS}.`;
export const cents = z.int(PRICE_MESSAGE).min(0, PRICE_MESSAGE).max(MAX_PRICE_CENTS, PRICE_MESSAGE);
