import BottomSheet, { type BottomSheetBackgroundProps, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { View } from "react-native";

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

/** As tall as its content, up to `maxHeight`; a swipe down closes it. */
export function Sheet({ label, contentKey, maxHeight, onClose, children }: SheetProps) {
  return (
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
      containerStyle={{ maxWidth: 680, marginHorizontal: "auto" }}
    >
      <BottomSheetScrollView key={contentKey}>
        <View role="region" aria-label={label} className="gap-2 px-4 pb-4">
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
