import { METRES_PER_MILE } from "./geo";
import { DAY_MS, MINUTE_MS } from "./time";

/** How many of each a user may make in any 24 hours. */
export const DAILY_LIMITS = { posts: 10, votes: 50, uploads: 30, reports: 50 } as const;

/** How many of each a user, or a guest's device, may hold at once. */
export const HOLDING_LIMITS = { hides: 5000, blocks: 1000, favorites: 500 } as const;

export const TEXT_LIMITS = {
  title: { min: 3, max: 80 },
  description: { max: 500 },
  restaurantName: { min: 1, max: 120 },
  address: { max: 200 },
  displayName: { min: 2, max: 30 },
  reportNote: { max: 500 },
  search: { max: 80 },
  link: { max: 500 },
} as const;

export const PHOTO_LIMITS = { longSidePx: 1600, bytes: 2 * 1024 * 1024 } as const;

export const PAGE_SIZES = {
  sections: 20,
  dealsPerSection: 10,
  items: 50,
  lookup: 100,
  toCheck: 3,
  topScouts: 5,
  area: 1000,
} as const;

/** Past this many restaurants the map gets counted areas. */
export const MAX_PINS = 5000;

export const SAME_RESTAURANT_MILES = 100 / METRES_PER_MILE;
/** A pin placed by hand can be a block or two out, so the form asks about like names this far away. */
export const NEAR_MATCH_MILES = 250 / METRES_PER_MILE;

export const SIGN_IN_LINK = { lifetimeMs: 15 * MINUTE_MS, perLifetime: 5 } as const;
export const SIGN_IN_CODE = { digits: 8, wrongTries: 5 } as const;
/** How long a restaurant's details outlast their unused link, to fill in the form again. */
export const SIGN_UP_KEPT_MS = 7 * DAY_MS;
export const SESSION_LIFETIME_MS = 90 * DAY_MS;

/** Deals to check and Top scouts look this far when the radius is All. */
export const WIDEST_SCOUT_MILES = 25 as const;

/** How long a suspension outlasts the deletion of its account. */
export const SUSPENSION_KEPT_MS = 365 * DAY_MS;

export const REPORTS_TO_HOLD = 5;
export const REPORT_REVIEW_MS = DAY_MS;
