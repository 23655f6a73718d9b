import { type ReactNode, useEffect } from "react";
import { Keyboard, Modal, Platform, Pressable, ScrollView, View } from "react-native";
import { twMerge } from "tailwind-merge";

import { shadows } from "@/config";
import { useIsCompact } from "@/hooks/ui/useIsCompact";

import { Box } from "./Box";
import { type ScreenPoint, shieldTap, TapShield } from "./TapShield";

interface DialogProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** iOS cannot present a modal while the last one is closing, so there a dialog is a view over the app's root. */
function Layer({ label, onDismiss, children }: DialogProps) {
  useEffect(() => {
    if (Platform.OS === "ios") Keyboard.dismiss();
  }, []);
  return Platform.OS === "ios" ? (
    <View accessibilityViewIsModal onAccessibilityEscape={onDismiss} className="absolute inset-0">
      {children}
    </View>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {children}
      <TapShield />
    </Modal>
  );
}

/** A centred panel over a dimmed page. */
export function Dialog({ label, onDismiss, children }: DialogProps) {
  const isCompact = useIsCompact();
  function tapOutside(point: ScreenPoint) {
    shieldTap(point);
    onDismiss();
  }
  return (
    <Layer label={label} onDismiss={onDismiss}>
      <Box
        className={twMerge("flex-1 items-center justify-center bg-black/50 px-6 py-12", isCompact && "px-3")}
      >
        <Box className="z-10 max-h-full w-full max-w-sm rounded-2xl bg-card" style={shadows.raised}>
          <ScrollView contentContainerClassName={isCompact ? "gap-2 p-4" : "gap-2 p-6"}>
            {children}
          </ScrollView>
        </Box>
        {Platform.OS === "web" ? (
          // A Pressable would be a stop for the modal's focus trap.
          <div aria-hidden className="absolute inset-0 cursor-pointer" onClick={tapOutside} />
        ) : (
          <Pressable
            aria-hidden
            tabIndex={-1}
            className="absolute inset-0"
            onPress={({ nativeEvent }) => tapOutside(nativeEvent)}
          />
        )}
      </Box>
    </Layer>
  );
}
