import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";
import { AppState } from "react-native";

/** Runs each time the user comes back to the app. */
export function useOnForeground(onReturn: () => void): void {
  const notify = useEffectEvent(onReturn);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") notify();
    });
    return () => subscription.remove();
  }, []);
}

/** Runs each time the user comes back to this screen from another, and tells whether it is showing. */
export function useOnRefocus(onReturn: () => void): boolean {
  const isFocused = useIsFocused();
  const wasFocused = useRef(isFocused);
  const notify = useEffectEvent(onReturn);
  useEffect(() => {
    if (isFocused && !wasFocused.current) notify();
    wasFocused.current = isFocused;
  }, [isFocused]);
  return isFocused;
}
