import BottomSheet, { type BottomSheetBackgroundProps, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useFocusEffect } from "expo-router";
import { type ReactNode, useCallback } from "react";
import { BackHandler, View } from "react-native";

import { palette, shadows } from "@/config";

export interface SheetProps {
  label: string;
  /** When it changes, the content is scrolled back to its top. */
  contentKey?: string;
  maxHeight: number;
  onClose: () => void;
  children: ReactNode;
}

const Handle = () => (
  <View className="items-center py-2">
    <View className="h-1 w-10 rounded-full bg-muted/40" />
  </View>
);

const Background = ({ style }: BottomSheetBackgroundProps) => (
  <View
    style={[
      style,
      shadows.raised,
      { borderTopLeftRadius: 20, borderTopRightRadius: 20, backgroundColor: palette.card },
    ]}
  />
);

/** As tall as its content, up to `maxHeight`; a swipe down or Android's Back closes it. */
export function Sheet({ label, contentKey, maxHeight, onClose, children }: SheetProps) {
  // Only in focus, since the sheet stays open under a deal that was opened from it.
  useFocusEffect(
    useCallback(() => {
      const listener = BackHandler.addEventListener("hardwareBackPress", () => {
        onClose();
        return true;
      });
      return () => listener.remove();
    }, [onClose]),
  );
  return (
    // The library's container is absolute, so on a tablet only a parent can centre it.
    <View className="absolute inset-0 items-center" style={{ pointerEvents: "box-none" }}>
      <View className="w-full max-w-column flex-1" style={{ pointerEvents: "box-none" }}>
        <BottomSheet
          enablePanDownToClose
          maxDynamicContentSize={maxHeight}
          onClose={onClose}
          // The library's own parts each announce themselves as a slider, which hides the content.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          handleComponent={Handle}
          backgroundComponent={Background}
        >
          <BottomSheetScrollView key={contentKey}>
            <View role="region" aria-label={label} className="gap-2 px-4 pb-4">
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </View>
  );
}
