import type { Point } from "@student-deals/shared/rules/geo";
import { useIsRestoring } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { type ErrorBoundaryProps, SplashScreen, Stack, usePathname } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { Platform } from "react-native";

import { persistOptions, queryClient } from "@/data/queryClient";
import { useDemoCentre } from "@/hooks/finding/useDemoCentre";
import { useAskForFirstPins } from "@/hooks/finding/useFirstPins";
import { useBriefly } from "@/hooks/ui/useBriefly";
import { useBackgroundSync } from "@/hooks/useBackgroundSync";
import { loadPersistedStores } from "@/stores/loadPersistedStores";
import { useCentre } from "@/stores/searchLocation";

import { Box } from "../bases/Box";
import { Button } from "../bases/Button";
import { EmptyView } from "../bases/EmptyView";
import { GestureRoot } from "../bases/GestureRoot";
import { TapShield } from "../bases/TapShield";
import { keepFocus } from "../keyboard/keepFocus";
import { LevelUpDialog } from "../modals/LevelUpDialog";
import { QuestionDialog } from "../modals/QuestionDialog";
import { ToastBar } from "../modals/ToastBar";

void SplashScreen.preventAutoHideAsync();

// On the web a covered screen would lose its layout, and a list its place with it. It hides itself instead.
const presentation = Platform.OS === "web" ? "transparentModal" : "card";

/** A component of its own, so that what it watches renders nothing else again. */
function BackgroundSync() {
  useBackgroundSync();
  return null;
}

function FirstPins({ centre }: { centre: Point }) {
  useAskForFirstPins(centre);
  return null;
}

/** Asks for the settings and the first pins, so that the server works while the app is being drawn. */
function FirstCalls() {
  useDemoCentre();
  const centre = useCentre();
  const [opensOnMap] = useState(usePathname() === "/");
  return opensOnMap && centre && <FirstPins centre={centre} />;
}

function RunningApp() {
  useEffect(() => keepFocus(), []);
  useEffect(() => void SplashScreen.hideAsync(), []);
  return (
    <Box role="main" className="flex-1">
      <StatusBar style="light" />
      <Stack screenOptions={{ headerShown: false, presentation }} />
      <ToastBar />
      <QuestionDialog />
      <LevelUpDialog />
      <TapShield />
      <BackgroundSync />
    </Box>
  );
}

/** Nothing is drawn until what the device stores has been read, so that no screen starts out as a guest's. */
function WhenRestored() {
  const isRestoringCache = useIsRestoring();
  const [areStoresLoaded, setStoresLoaded] = useState(false);
  useEffect(() => void loadPersistedStores().then(() => setStoresLoaded(true)), []);
  const isRestored = areStoresLoaded && !isRestoringCache;
  // The calls leave only when the task that makes them ends, so the long first render is left to the next one.
  const isAsking = useBriefly(isRestored, 0);
  return isRestored ? (
    <>
      <FirstCalls />
      {!isAsking && <RunningApp />}
    </>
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
    <Box className="flex-1 justify-center bg-page">
      <EmptyView
        icon="construct-outline"
        title="Something went wrong"
        message="Your saved deals and your draft are safe."
      >
        <Button label="Try again" onPress={retry} />
      </EmptyView>
    </Box>
  );
}
