import { View } from "react-native";
import { create } from "zustand";

const SHIELD_MS = 450;
const SHIELD_POINTS = 64;

export interface ScreenPoint {
  pageX?: number;
  pageY?: number;
}

const useShield = create<{ at: { left: number; top: number } | null }>(() => ({ at: null }));

/** Covers the spot just tapped for a moment, so that a double tap cannot hit whatever comes under the finger. */
export function shieldTap({ pageX, pageY }: ScreenPoint = {}): void {
  // A key press has no position.
  if (!pageX || !pageY) return;
  const at = { left: pageX - SHIELD_POINTS / 2, top: pageY - SHIELD_POINTS / 2 };
  useShield.setState({ at });
  setTimeout(() => useShield.setState((shield) => (shield.at === at ? { at: null } : shield)), SHIELD_MS);
}

/** Goes last in the app's root, and in each modal, which lies above that. */
export function TapShield() {
  const at = useShield((shield) => shield.at);
  return (
    at && (
      <View
        aria-hidden
        testID="tap-shield"
        onStartShouldSetResponder={() => true}
        className="absolute z-50"
        style={{ ...at, width: SHIELD_POINTS, height: SHIELD_POINTS }}
      />
    )
  );
}
