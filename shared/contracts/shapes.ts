import * as z from "zod";

import { DEAL_CATEGORIES } from "../rules/categories";
import { LEVELS } from "../rules/points";
import { DEAL_STATUSES } from "../rules/status";
import { count, hours, id, instant, openEnum } from "./fields";
import { nextCursor } from "./parameters";

export const ROLES = ["student", "restaurant", "moderator"] as const;

/** Only ever sent to the user themself. */
export const user = z.object({
  id,
  role: openEnum(ROLES, "student"),
  displayName: z.string(),
  email: z.string(),
  points: count,
  suspended: z.boolean(),
  restaurantId: id.nullable(),
  createdAt: instant,
});

export const person = z.object({ id, displayName: z.string() });

export const poster = person.extend({
  level: openEnum(
    LEVELS.map((level) => level.id),
    "broke",
  ),
});

export const restaurant = z.object({
  id,
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  address: z.string(),
  menuUrl: z.string().nullable(),
  /** True once a moderator has confirmed the account that holds it. */
  ownerConfirmed: z.boolean().default(false),
  timeZone: z.string(),
});

export const END_CAUSES = ["votes", "moderator", "restaurant", "expiry", "poster"] as const;

export const shownCategory = openEnum(DEAL_CATEGORIES, "other");
export const dealStatus = openEnum(DEAL_STATUSES, "expired");

/** A deal as it stands beside its restaurant. The defaults fill in copies that were stored without those fields. */
export const listedDeal = z.object({
  id,
  title: z.string(),
  description: z.string().nullable(),
  /** What you pay; 0 is free. Null for a discount, or when no price is known. */
  priceCents: count.nullable().default(null),
  category: shownCategory,
  alsoCategory: shownCategory.nullable().default(null),
  status: dealStatus,
  /** Null while the deal is active. */
  endedBy: openEnum(END_CAUSES, "expiry").nullable(),
  /** Held for reports, so that only its poster and moderators see it. */
  held: z.boolean(),
  goneCount: count,
  official: z.boolean(),
  /** Null for an imported deal, and when a moderator removed the deal and the viewer may no longer see its photo. */
  photoKey: z.string().nullable(),
  /** Where an imported deal came from. */
  sourceUrl: z.string().nullable().default(null),
  createdAt: instant,
  /** Equals `createdAt` until someone confirms the deal. */
  lastConfirmedAt: instant,
  editedAt: instant.nullable(),
  expiresAt: instant.nullable(),
  hours: hours.nullable(),
  moreHours: z.array(hours).default([]),
  poster,
});

export const deal = listedDeal.extend({ restaurant });
export const dealPage = z.object({ deals: z.array(deal), nextCursor });

export const errorBody = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** The request field at fault, as a dotted path. */
    field: z.string().optional(),
    retryAt: instant.optional(),
  }),
});

export type User = z.output<typeof user>;
export type Person = z.output<typeof person>;
export type Restaurant = z.output<typeof restaurant>;
export type ListedDeal = z.output<typeof listedDeal>;
export type Deal = z.output<typeof deal>;
export type ErrorBody = z.output<typeof errorBody>;
