import { usePathname } from "expo-router";
import { useEffect, useRef } from "react";
import { AccessibilityInfo, Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { twMerge } from "tailwind-merge";

import { shadows } from "@/config";
import { showToast, useOverlays } from "@/stores/overlays";

import { AppText } from "../bases/AppText";
import { Touchable } from "../bases/Touchable";
import { lendFocus } from "../keyboard/keepFocus";

const SHOWN_MS = { brief: 4000, toActOn: 8000 };
// A deal's vote bar is tallest after a vote on a narrow phone, with four lines over its buttons.
const RAISED_BY = { overTabs: 112, overVotes: 172 };

export function ToastBar() {
  const toast = useOverlays((overlays) => overlays.toast);
  const { bottom } = useSafeAreaInsets();
  const raisedBy = usePathname().startsWith("/deal/") ? RAISED_BY.overVotes : RAISED_BY.overTabs;
  const undoButton = useRef<View>(null);

  useEffect(() => {
    if (!toast) return;
    lendFocus(undoButton.current);
    // iOS has no live regions.
    if (Platform.OS === "ios")
      AccessibilityInfo.announceForAccessibility(
        `${toast.award ? `Plus ${toast.award} points. ` : ""}${toast.message}`,
      );
    const timer = setTimeout(
      () => showToast(null),
      toast.undo || toast.isError ? SHOWN_MS.toActOn : SHOWN_MS.brief,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View
      role="status"
      aria-live="polite"
      pointerEvents="box-none"
      className="absolute inset-x-4 items-center"
      style={{ bottom: bottom + raisedBy }}
    >
      {toast && (
        <View
          pointerEvents={toast.undo ? "auto" : "none"}
          className={twMerge(
            "min-h-12 max-w-full flex-row items-center gap-3 rounded-2xl bg-ink px-4",
            toast.isError && "bg-danger",
            Boolean(toast.award) && "bg-points",
          )}
          style={shadows.raised}
        >
          {toast.award ? (
            <AppText variant="title" limitScaling className="text-card">{`+${toast.award}`}</AppText>
          ) : null}
          <AppText variant="label" limitScaling className="shrink py-3 text-card">
            {toast.message}
          </AppText>
          {toast.undo && (
            <Touchable ref={undoButton} onPress={toast.undo} className="items-center">
              <AppText variant="strong" limitScaling className="text-card underline">
                Undo
              </AppText>
            </Touchable>
          )}
        </View>
      )}
    </View>
  );
}
