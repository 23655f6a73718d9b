import { dealsApi } from "@student-deals/shared/contracts/deals";
import type { ListedDeal } from "@student-deals/shared/contracts/shapes";

import { urlOf } from "@/api/call";
import { identityHeaders } from "@/api/http";
import { serverUrl } from "@/services/serverUrl";

export function photoSource({ photoKey, held, endedBy }: ListedDeal, size?: "thumb") {
  if (!photoKey) return null;
  const isPublic = !held && endedBy !== "moderator";
  return {
    uri: serverUrl + urlOf(dealsApi.photo, { path: { photoKey }, query: { size } }),
    headers: isPublic ? undefined : identityHeaders(),
  };
}
