import type { DealFilters } from "@student-deals/shared/rules/filters";
import type { Bounds } from "@student-deals/shared/rules/geo";

/** What an answer was made from. */
export interface Scope {
  /** Holds every listing and restaurant that was considered. */
  bounds: Bounds;
  filters: DealFilters;
  /** The deals that are shown whole, with their votes and posters. */
  dealIds: number[];
  /** A pin tells whether its deal is on now, and whether it is stale. */
  hasPins: boolean;
}

/** The state of the database and of the clock. */
export interface Moment {
  snapshot: string;
  time: Date;
}

/** All that is needed to tell whether an answer still holds. */
export interface Reading {
  scope: Scope;
  readAt: Date;
  /** When it was last known to be right. */
  moment: Moment;
}
