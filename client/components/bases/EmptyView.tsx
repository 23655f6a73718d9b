import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { palette } from "@/config";

import { AppIcon, type IconName } from "./AppIcon";
import { AppText } from "./AppText";
import { Box } from "./Box";
import { Button } from "./Button";

interface EmptyViewProps {
  icon: IconName;
  title: string;
  message?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** An empty state: says why there is no content. */
export function EmptyView({ icon, title, message, children }: EmptyViewProps) {
  return (
    <Box className="w-full max-w-sm items-center gap-2 self-center px-4 py-8">
      <Box className="mb-2 size-16 items-center justify-center rounded-full bg-brandTint">
        <AppIcon name={icon} size={30} color={palette.brand} />
      </Box>
      <AppText variant="heading" className="text-center">
        {title}
      </AppText>
      {message ? <AppText className="text-center text-muted">{message}</AppText> : null}
      <Box className="mt-2 gap-2 self-stretch">{children}</Box>
    </Box>
  );
}

/** A spinner, or the error with a retry button if loading failed. */
export function LoadingView({ error, onRetry }: { error?: Error | null; onRetry?: () => unknown }) {
  if (!error)
    return (
      <ActivityIndicator accessibilityLabel="Loading" size="large" color={palette.brand} className="py-12" />
    );
  return (
    <EmptyView icon="cloud-offline-outline" title="That didn't load" message={error.message}>
      {onRetry && <Button label="Try again" onPress={onRetry} />}
    </EmptyView>
  );
}
