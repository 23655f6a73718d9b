import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";

import { timing } from "@/config";
import { cacheAppFiles } from "@/services/browser";
import { useAccount } from "@/stores/account";

import { useViewerSync } from "./account/useProfile";
import { dropSurplusAnswers, keepOnlyAnswersOf } from "./cache/offlineCache";
import { queryClient } from "./cache/queryClient";
import { useOnForeground } from "./device/useForeground";
import { refreshStalePosition } from "./device/useLocate";
import { tickNow } from "./device/useNow";
import { useReconnect } from "./device/useReconnect";
import { useDemoCentre } from "./finding/useDemoCentre";
import { syncMarks } from "./marks/syncMarks";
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
export function useUpkeep(): void {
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
