import { ActivityIndicator } from "react-native";

import { palette, shadows } from "@/config";
import { pluralize } from "@/utils/countText";
import { CONTROL_SIZES } from "@/utils/mapControls";

import { AppIcon } from "../bases/AppIcon";
import { AppText } from "../bases/AppText";
import { Box } from "../bases/Box";
import { Button, IconButton } from "../bases/Button";
import { Touchable } from "../bases/Touchable";

/** Past this, the device may not know of every place. */
const MOST_PLACES_COUNTED = 99;

export function ZoomButtons({ onZoom }: { onZoom: (steps: 1 | -1) => void }) {
  return (
    <Box className="rounded-full bg-card" style={shadows.raised}>
      <IconButton icon="add" label="Zoom in" isRepeatable color={palette.ink} onPress={() => onZoom(1)} />
      <IconButton
        icon="remove"
        label="Zoom out"
        isRepeatable
        color={palette.ink}
        onPress={() => onZoom(-1)}
      />
    </Box>
  );
}

export function NearMeButton({ busy, onPress }: { busy: boolean; onPress: () => void }) {
  return (
    <Touchable
      aria-label="Near me"
      aria-busy={busy}
      onPress={() => busy || onPress()}
      className="items-center rounded-full bg-card"
      style={shadows.raised}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette.action} />
      ) : (
        <AppIcon name="navigate-outline" size={22} color={palette.action} />
      )}
    </Touchable>
  );
}

export function SearchAreaButton({ onPress }: { onPress: () => void }) {
  return (
    <Button
      icon="search-outline"
      label="Search this area"
      limitScaling
      onPress={onPress}
      className="min-h-11 rounded-full py-1"
      style={{ ...shadows.raised, maxWidth: CONTROL_SIZES.searchArea.width }}
    />
  );
}

export function OffScreenButton({ places, onPress }: { places: number; onPress: () => void }) {
  const label = `${places > MOST_PLACES_COUNTED ? "More" : pluralize(places, "place")} off screen`;
  return (
    <Touchable aria-label={label} onPress={onPress} className="focus-on-face">
      <Box className="min-h-9 justify-center rounded-full bg-ink px-3" style={shadows.raised}>
        <AppText variant="label" limitScaling numberOfLines={1} className="text-card">
          {label}
        </AppText>
      </Box>
    </Touchable>
  );
}

export function LoadingDisc() {
  return (
    <Box className="rounded-full bg-card p-2" style={shadows.raised}>
      <ActivityIndicator accessibilityLabel="Loading deals" color={palette.brand} />
    </Box>
  );
}
