import { useEffect, useEffectEvent } from "react";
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
