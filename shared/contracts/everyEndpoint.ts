import { accountApi } from "./account";
import { dealsApi } from "./deals";
import type { Endpoint } from "./endpoint";
import { findingApi } from "./finding";
import { marksApi } from "./marks";
import { moderationApi } from "./moderation";
import { restaurantsApi } from "./restaurants";
import { scoutsApi } from "./scouts";
import { serviceApi } from "./service";

const GROUPS: Record<string, Record<string, Endpoint>> = {
  finding: findingApi,
  deals: dealsApi,
  account: accountApi,
  marks: marksApi,
  moderation: moderationApi,
  restaurants: restaurantsApi,
  scouts: scoutsApi,
  service: serviceApi,
};

export const ENDPOINTS = Object.entries(GROUPS).flatMap(([group, endpoints]) =>
  Object.entries(endpoints).map(([name, endpoint]) => ({ ...endpoint, group, name })),
);

/** Matches the endpoint's path, with or without a query. */
export const pathPattern = ({ path }: Endpoint) => new RegExp(`^${path.replace(/:\w+/g, "[^/?]+")}(\\?|$)`);
