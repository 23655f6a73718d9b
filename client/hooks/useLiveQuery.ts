import { useQuery, type UseQueryOptions } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useDeferredValue } from "react";

import { GUEST_SCOPE, type QueryKind } from "@/data/queryClient";
import { useViewerId } from "@/stores/account";

/** Every key starts with its kind and its account, so that one account never reads another's answers. */
export function useKey(kind: QueryKind, ...rest: unknown[]): unknown[] {
  return [kind, useViewerId() ?? GUEST_SCOPE, ...rest];
}

/** A screen's query. It is asked again when the screen comes into view, and at every poll while it stays there. */
export function useLiveQuery<Data>(options: UseQueryOptions<Data> & { enabled?: boolean }) {
  // The screen shows first, and then asks.
  const isFocused = useDeferredValue(useIsFocused());
  return useQuery({ ...options, enabled: isFocused && options.enabled !== false });
}
