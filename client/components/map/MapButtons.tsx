import { ActivityIndicator, View } from "react-native";

import { palette, shadows } from "@/config";

import { Button, GlyphButton } from "../bases/Button";

export function ZoomButtons({ onZoom }: { onZoom: (steps: 1 | -1) => void }) {
  return (
    <View className="rounded-full bg-card" style={shadows.raised}>
      <GlyphButton icon="add" label="Zoom in" color={palette.ink} onPress={() => onZoom(1)} />
      <GlyphButton icon="remove" label="Zoom out" color={palette.ink} onPress={() => onZoom(-1)} />
    </View>
  );
}

export function NearMeButton({ busy, onPress }: { busy: boolean; onPress: () => void }) {
  return (
    <Button
      look="plain"
      icon="navigate-outline"
      label="Near me"
      isCapped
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
      isCapped
      onPress={onPress}
      className="min-h-11 rounded-full"
      style={shadows.raised}
    />
  );
}

export function LoadingDisc() {
  return (
    <View className="rounded-full bg-card p-2" style={shadows.raised}>
      <ActivityIndicator accessibilityLabel="Loading deals" color={palette.band} />
    </View>
  );
}
