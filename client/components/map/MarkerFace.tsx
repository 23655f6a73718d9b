import { memo } from "react";
import { StyleSheet, Text, View } from "react-native";

import { categoryStyles, palette, shadows } from "@/config";
import { type MapMarker, MARKER_POINTS, NAME_SIZE } from "@/utils/clusters";
import { pluralize, shortCount } from "@/utils/countText";

import { AppIcon } from "../bases/AppIcon";

export const markerLabel = ({ pin, count }: MapMarker) =>
  pin
    ? `${pin.name}, ${categoryStyles[pin.category].label}, ${pluralize(count, "deal")}`
    : `Cluster of ${pluralize(count, "deal")}`;

/** All that decides how a marker looks, so that it is drawn again only when this changes. */
export const faceOf = ({ pin, count, showsName }: MapMarker, isSelected: boolean) => ({
  count,
  category: pin?.category,
  name: showsName ? pin?.name : undefined,
  isSelected,
});

const disc = (size: number, backgroundColor: string) => [
  styles.disc,
  shadows.raised,
  { width: size, height: size, backgroundColor },
];

export const MarkerFace = memo(function MarkerFace({
  count,
  category,
  name,
  isSelected,
}: ReturnType<typeof faceOf>) {
  const appearance = category && categoryStyles[category];
  const figure = (color: string, fontSize: number) => (
    <Text allowFontScaling={false} style={[styles.figure, { color, fontSize }]}>
      {shortCount(count)}
    </Text>
  );
  return (
    <View style={styles.marker}>
      <View style={[styles.target, isSelected && styles.selected]}>
        {appearance ? (
          <View style={disc(34, appearance.color)}>
            <AppIcon name={appearance.icon} size={18} color={palette.card} />
          </View>
        ) : (
          <View style={disc(count < 10 ? 34 : count < 100 ? 38 : 42, palette.brand)}>
            {figure(palette.card, 14)}
          </View>
        )}
        {appearance && count > 1 && <View style={styles.count}>{figure(palette.ink, 12)}</View>}
      </View>
      {name !== undefined && (
        <Text allowFontScaling={false} numberOfLines={1} style={styles.name}>
          {name}
        </Text>
      )}
    </View>
  );
});

export function CentreDot({ isDevice }: { isDevice: boolean }) {
  return (
    <View style={[styles.halo, { backgroundColor: `${isDevice ? palette.you : palette.ink}29` }]}>
      <View style={disc(16, isDevice ? palette.you : palette.ink)} />
    </View>
  );
}

const centred = { alignItems: "center", justifyContent: "center" } as const;

// Plain styles: up to 150 of these are drawn at once.
const styles = StyleSheet.create({
  marker: { alignItems: "center" },
  target: { ...centred, width: MARKER_POINTS, height: MARKER_POINTS, borderRadius: MARKER_POINTS / 2 },
  selected: { backgroundColor: palette.ink },
  disc: { ...centred, borderRadius: MARKER_POINTS, borderWidth: 2, borderColor: palette.card },
  halo: { ...centred, width: MARKER_POINTS, height: MARKER_POINTS, borderRadius: MARKER_POINTS / 2 },
  figure: { fontWeight: "700" },
  count: {
    ...centred,
    position: "absolute",
    top: 0,
    right: 0,
    minWidth: 18,
    height: 18,
    paddingHorizontal: 3,
    borderRadius: 9,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  name: {
    maxWidth: NAME_SIZE.width,
    paddingHorizontal: 4,
    borderRadius: 6,
    overflow: "hidden",
    fontSize: 12,
    lineHeight: NAME_SIZE.height,
    fontWeight: "600",
    color: palette.ink,
    backgroundColor: palette.card,
  },
});
