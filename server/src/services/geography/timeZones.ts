import type { Point } from "@student-deals/shared/rules/geo";
import { find, setCache } from "geo-tz/all";

// By default it keeps every boundary that it has read, without limit. Reading one again is quick.
setCache({ store: { get: () => undefined, set: () => undefined } });

/** The IANA time zone at a point, by its exact boundaries. Where zones overlap, the first. */
export const timeZoneAt = ({ lat, lng }: Point) => find(lat, lng)[0] ?? "UTC";
