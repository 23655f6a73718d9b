import { serviceApi } from "@student-deals/shared/contracts/service";
import { useQuery } from "@tanstack/react-query";

import { call } from "@/api/call";

/** The same for every account, so it outlives a sign-out. */
export function useAppSettings() {
  return useQuery({
    queryKey: ["appSettings"],
    queryFn: () => call(serviceApi.settings),
    // Asked once at each start; the stored answer serves until then.
    staleTime: ({ state }) => (state.dataUpdatedAt > startedAt ? Infinity : 0),
  });
}

const startedAt = Date.now();
