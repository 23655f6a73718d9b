import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import { returnTo } from "@/services/navigation";
import { usePreferences } from "@/stores/preferences";

/** Goes back to whatever asked for the sign-in. */
export function useLeaveWhen(isSignedIn: boolean): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isSignedIn && isFocused) returnTo(usePreferences.getState().afterSignIn);
  }, [isSignedIn, isFocused]);
}
