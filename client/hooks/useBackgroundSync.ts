import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";

import { refreshStalePosition } from "@/actions/position";
import { timing } from "@/config";
import { dropSurplusAnswers, keepOnlyAnswersOf } from "@/data/offlineCache";
import { syncMarks } from "@/data/outbox";
import { queryClient } from "@/data/queryClient";
import { cacheAppFiles } from "@/services/browser";
import { useAccount } from "@/stores/account";
import { tickNow } from "@/stores/clock";

import { useViewerSync } from "./account/useProfile";
import { useOnForeground } from "./device/useForeground";
import { useReconnect } from "./device/useReconnect";
import { useDemoCentre } from "./finding/useDemoCentre";
import { useSavedDealNotices } from "./marks/useSavedDealNotices";
import { useStashSync } from "./marks/useStashSync";

// After the first screen has what it needs.
const CACHE_APP_FILES_AFTER_MS = 1500;

function catchUp() {
  tickNow();
  void syncMarks();
  void refreshStalePosition();
}

/** Everything that keeps the app current, whichever screen is showing. */
export function useBackgroundSync(): void {
  useDemoCentre();
  useViewerSync();
  useStashSync();
  useSavedDealNotices();
  useOnForeground(catchUp);
  useReconnect(() => {
    void syncMarks();
    void queryClient.refetchQueries({ type: "active", stale: true }, { cancelRefetch: false });
  });

  useEffect(() => {
    catchUp();
    const filesTimer = setTimeout(cacheAppFiles, CACHE_APP_FILES_AFTER_MS);
    const choresTimer = setInterval(() => {
      void syncMarks();
      dropSurplusAnswers();
    }, timing.liveRefreshMs);
    const appState = AppState.addEventListener("change", (state) =>
      focusManager.setFocused(state === "active"),
    );
    const stopFollowingAccount = useAccount.subscribe(({ user }, previous) => {
      if (user?.id !== previous.user?.id) void keepOnlyAnswersOf(user?.id);
    });
    return () => {
      clearTimeout(filesTimer);
      clearInterval(choresTimer);
      appState.remove();
      stopFollowingAccount();
    };
  }, []);
}
