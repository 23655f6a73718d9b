import { useIsRestoring } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { type ErrorBoundaryProps, SplashScreen, Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { Platform, View } from "react-native";

import { persistOptions } from "@/hooks/cache/offlineCache";
import { queryClient } from "@/hooks/cache/queryClient";
import { useUpkeep } from "@/hooks/useUpkeep";
import { loadStoredStores } from "@/stores/loadStoredStores";

import { Blank } from "../bases/Blank";
import { Button } from "../bases/Button";
import { GestureRoot } from "../bases/GestureRoot";
import { Unhurried } from "../bases/Unhurried";
import { keepFocus } from "../keyboard/keepFocus";
import { LevelUpDialog } from "../modals/LevelUpDialog";
import { QuestionDialog } from "../modals/QuestionDialog";
import { ToastBar } from "../modals/ToastBar";
import { loadScreensAhead } from "./laterScreen";

void SplashScreen.preventAutoHideAsync();
loadScreensAhead();

// On the web a covered screen would lose its layout, and a list its place with it. It hides itself instead.
const presentation = Platform.OS === "web" ? "transparentModal" : "card";

function RunningApp() {
  useUpkeep();
  useEffect(() => keepFocus(), []);
  useEffect(() => void SplashScreen.hideAsync(), []);
  return (
    <View role="main" className="flex-1">
      <StatusBar style="light" />
      <Stack screenOptions={{ headerShown: false, presentation }} />
      <ToastBar />
      <QuestionDialog />
      <LevelUpDialog />
    </View>
  );
}

/** Nothing is drawn until what the device stores has been read, so that no screen starts out as a guest's. */
function WhenRestored() {
  const isRestoringCache = useIsRestoring();
  const [areStoresLoaded, setStoresLoaded] = useState(false);
  useEffect(() => void loadStoredStores().then(() => setStoresLoaded(true)), []);
  return areStoresLoaded && !isRestoringCache ? (
    <Unhurried>
      <RunningApp />
    </Unhurried>
  ) : null;
}

export function AppRoot() {
  return (
    <GestureRoot style={{ flex: 1 }}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <WhenRestored />
      </PersistQueryClientProvider>
    </GestureRoot>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <View className="flex-1 justify-center bg-page">
      <Blank
        icon="construct-outline"
        title="Something went wrong"
        message="Your saved deals and your draft are safe."
      >
        <Button label="Try again" onPress={retry} />
      </Blank>
    </View>
  );
}
