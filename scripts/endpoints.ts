import { accountApi } from "@student-deals/shared/contracts/account";
import { dealsApi } from "@student-deals/shared/contracts/deals";
import type { Endpoint } from "@student-deals/shared/contracts/endpoint";
import { findingApi } from "@student-deals/shared/contracts/finding";
import { marksApi } from "@student-deals/shared/contracts/marks";
import { moderationApi } from "@student-deals/shared/contracts/moderation";
import { serviceApi } from "@student-deals/shared/contracts/service";

const GROUPS: Record<string, Record<string, Endpoint>> = {
  finding: findingApi,
  deals: dealsApi,
  account: accountApi,
  marks: marksApi,
  moderation: moderationApi,
  service: serviceApi,
};

/** Every route of the API. */
export const ENDPOINTS = Object.entries(GROUPS).flatMap(([group, endpoints]) =>
  Object.entries(endpoints).map(([name, endpoint]) => ({ ...endpoint, group, name })),
);
