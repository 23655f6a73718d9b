import { usePathname } from "expo-router";
import { useDeferredValue, useEffect } from "react";
import { AppState } from "react-native";
import { useThrottledCallback } from "use-debounce";

import { celebrateLevel } from "@/actions/account";
import { refreshStalePosition } from "@/actions/position";
import { timing } from "@/config";
import { keepOnlyAnswersOf, ofKinds, poll, queryClient, refreshAll } from "@/data/queryClient";
import { cacheAppFiles } from "@/services/browser";
import { useAccount } from "@/stores/account";
import { tickNow } from "@/stores/clock";
import { keepDealsStored } from "@/stores/dealStorage";

import { useOnForeground } from "./device/useForeground";
import { useReconnect } from "./device/useReconnect";
import { useAccountSync } from "./marks/useMarks";
import { useSavedDealNotices } from "./marks/useSavedDealNotices";

// After the first screen has what it needs.
const CACHE_APP_FILES_AFTER_MS = 1500;

const followAccount = () =>
  useAccount.subscribe(({ user, bestLevelFrom }, before) => {
    if (user?.id !== before.user?.id) keepOnlyAnswersOf(user?.id);
    else if (bestLevelFrom > before.bestLevelFrom) void celebrateLevel();
  });

/** Everything that keeps the app current, whichever screen is showing. */
export function useBackgroundSync(): void {
  useAccountSync();
  useSavedDealNotices();

  useOnForeground(() => {
    tickNow();
    void refreshAll();
    void refreshStalePosition();
  });
  // Throttled, since one route that keeps failing would otherwise make every success a reconnection.
  useReconnect(useThrottledCallback(() => void poll(), timing.reconnectMs));

  // A screen asks again for its own data when it comes into view, and the account is on every screen.
  const pathname = useDeferredValue(usePathname());
  useEffect(() => void queryClient.refetchQueries(ofKinds("account"), { cancelRefetch: false }), [pathname]);

  useEffect(keepDealsStored, []);
  useEffect(followAccount, []);
  useEffect(() => {
    void refreshStalePosition();
    const filesTimer = setTimeout(cacheAppFiles, CACHE_APP_FILES_AFTER_MS);
    const pollTimer = setInterval(
      () => AppState.currentState !== "background" && void poll(),
      timing.liveRefreshMs,
    );
    return () => {
      clearTimeout(filesTimer);
      clearInterval(pollTimer);
    };
  }, []);
}
