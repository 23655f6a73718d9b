import type { ReactNode } from "react";
import { Modal, Pressable, ScrollView, View } from "react-native";

import { shadows } from "@/config";

interface DialogProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** A centred panel over a dimmed page. */
export function Dialog({ label, onDismiss, children }: DialogProps) {
  return (
    <Modal transparent statusBarTranslucent aria-label={label} onRequestClose={onDismiss}>
      <View className="flex-1 items-center justify-center bg-black/50 px-6 py-12">
        <View className="z-10 max-h-full w-full max-w-sm rounded-2xl bg-card" style={shadows.raised}>
          <ScrollView contentContainerClassName="gap-2 p-6">{children}</ScrollView>
        </View>
        <Pressable aria-hidden tabIndex={-1} className="absolute inset-0" onPress={onDismiss} />
      </View>
    </Modal>
  );
}
