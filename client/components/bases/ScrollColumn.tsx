import type { ReactNode, Ref } from "react";
import { KeyboardAvoidingView, Platform, ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { twMerge } from "tailwind-merge";

interface ScrollColumnProps {
  className?: string;
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

/** A page's scrolling content, clear of the keyboard and the home bar. */
export function ScrollColumn({ className, children, ref }: ScrollColumnProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior={Platform.OS === "android" ? "padding" : undefined} className="flex-1">
      <ScrollView
        ref={ref}
        // So that a page of plain text can be scrolled by keyboard.
        tabIndex={Platform.OS === "web" ? 0 : undefined}
        className="web:focus-visible:-outline-offset-2"
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={twMerge("w-full max-w-column gap-4 self-center p-4", className)}
        contentContainerStyle={{ paddingBottom: 24 + bottom }}
      >
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
