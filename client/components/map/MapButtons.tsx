import { ActivityIndicator, View } from "react-native";

import { palette, shadows } from "@/config";

import { Button, IconButton } from "../bases/Button";

export function ZoomButtons({ onZoom }: { onZoom: (steps: 1 | -1) => void }) {
  return (
    <View className="rounded-full bg-card" style={shadows.raised}>
      <IconButton icon="add" label="Zoom in" isRepeatable color={palette.ink} onPress={() => onZoom(1)} />
      <IconButton
        icon="remove"
        label="Zoom out"
        isRepeatable
        color={palette.ink}
        onPress={() => onZoom(-1)}
      />
    </View>
  );
}

export function NearMeButton({ busy, onPress }: { busy: boolean; onPress: () => void }) {
  return (
    <Button
      variant="outline"
      icon="navigate-outline"
      label="Near me"
      limitScaling
      busy={busy}
      onPress={onPress}
      className="min-h-11 rounded-full"
      style={shadows.raised}
    />
  );
}

export function SearchAreaButton({ onPress }: { onPress: () => void }) {
  return (
    <Button
      icon="search-outline"
      label="Search this area"
      limitScaling
      onPress={onPress}
      className="min-h-11 rounded-full"
      style={shadows.raised}
    />
  );
}

export function LoadingDisc() {
  return (
    <View className="rounded-full bg-card p-2" style={shadows.raised}>
      <ActivityIndicator accessibilityLabel="Loading deals" color={palette.brand} />
    </View>
  );
}
