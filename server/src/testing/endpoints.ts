import { accountApi } from "@student-deals/shared/contracts/account";
import { dealsApi } from "@student-deals/shared/contracts/deals";
import type { Endpoint } from "@student-deals/shared/contracts/endpoint";
import { findingApi } from "@student-deals/shared/contracts/finding";
import { marksApi } from "@student-deals/shared/contracts/marks";
import { moderationApi } from "@student-deals/shared/contracts/moderation";
import { serviceApi } from "@student-deals/shared/contracts/service";

export const ENDPOINTS = [findingApi, dealsApi, marksApi, accountApi, moderationApi, serviceApi].flatMap(
  (api): Endpoint[] => Object.values(api),
);

export const endpointAt = (method: string, path: string) =>
  ENDPOINTS.find(
    (endpoint) =>
      endpoint.method === method &&
      new RegExp(`^${endpoint.path.replace(/:\w+/g, "[^/?]+")}(\\?|$)`).test(path),
  );
