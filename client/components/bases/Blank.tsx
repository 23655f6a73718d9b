import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";

import { palette } from "@/config";

import { Button } from "./Button";
import { Glyph, type GlyphName } from "./Glyph";
import { Words } from "./Words";

interface BlankProps {
  icon: GlyphName;
  title: string;
  message?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Stands where content would, and says why there is none. */
export function Blank({ icon, title, message, children }: BlankProps) {
  return (
    <View className="w-full max-w-sm items-center gap-2 self-center px-4 py-8">
      <View className="mb-2 size-16 items-center justify-center rounded-full bg-bandTint">
        <Glyph name={icon} size={30} color={palette.band} />
      </View>
      <Words look="heading" className="text-center">
        {title}
      </Words>
      {message ? <Words className="text-center text-muted">{message}</Words> : null}
      <View className="mt-2 gap-2 self-stretch">{children}</View>
    </View>
  );
}

/** For content that is not here yet: on its way, or failed. */
export function Waiting({ error, onRetry }: { error?: Error | null; onRetry?: () => unknown }) {
  if (!error)
    return (
      <ActivityIndicator accessibilityLabel="Loading" size="large" color={palette.band} className="py-12" />
    );
  return (
    <Blank icon="cloud-offline-outline" title="That didn't load" message={error.message}>
      {onRetry && <Button label="Try again" onPress={onRetry} />}
    </Blank>
  );
}
