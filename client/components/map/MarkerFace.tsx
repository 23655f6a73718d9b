import { memo } from "react";

import { categoryStyles, palette, shadows } from "@/config";
import { isQuiet } from "@/utils/clusters";
import { shortCount } from "@/utils/countText";
import { LABEL_STYLE, type MapMarker, MARKER_POINTS, type MarkerLabel } from "@/utils/markers";
import { priceTagText, spokenText } from "@/utils/markerText";

import { AppIcon } from "../bases/AppIcon";
import { Box, type BoxProps } from "../bases/Box";
import { PlainText, type PlainTextProps } from "../bases/PlainText";

const DISC_POINTS = 32;
const PILL_INSET = 3;

export const markerLabel = (marker: MapMarker) => spokenText(marker, marker.label);

/** All that decides how a marker looks, so that it is drawn again only when this changes. */
export const faceOf = ({ best, places, count, lowestPriceCents, label }: MapMarker, isSelected: boolean) => ({
  count,
  category: places === 1 ? best?.category : undefined,
  priceTag: places > 1 && !label && lowestPriceCents !== null ? priceTagText(lowestPriceCents) : undefined,
  isQuiet: best !== undefined && isQuiet(best),
  isSelected,
  ...(label as Partial<MarkerLabel>),
});

type Face = ReturnType<typeof faceOf>;

const Line = ({ text, style }: { text: string; style: PlainTextProps["style"] }) => (
  <PlainText allowFontScaling={false} numberOfLines={1} style={style}>
    {text}
  </PlainText>
);

/** A restaurant has its deal's icon, and a cluster its count. A quiet one is hollow. */
function Disc({ count, category, isQuiet }: Face) {
  const color = category ? categoryStyles[category].color : palette.brand;
  const [backgroundColor, ink] = isQuiet ? [palette.card, color] : [color, palette.card];
  return (
    <Box style={{ ...styles.disc, backgroundColor, borderColor: color }}>
      {category ? (
        <AppIcon name={categoryStyles[category].icon} size={18} color={ink} />
      ) : (
        <Line
          text={shortCount(count)}
          style={{ ...styles.figure, color: ink, ...(count < 100 && styles.large) }}
        />
      )}
    </Box>
  );
}

export const MarkerFace = memo(function MarkerFace(face: Face) {
  const { count, category, priceTag, isQuiet, isSelected, title, detail = "", width = 0, side = 1 } = face;
  const direction = side > 0 ? styles.rightwards : styles.leftwards;
  const selected = isSelected && styles.selectedText;
  return (
    <Box style={{ ...styles.marker, ...direction, width: MARKER_POINTS + width }}>
      <Box
        style={{
          ...styles.pill,
          ...direction,
          ...(isQuiet ? styles.quiet : shadows.raised),
          ...(isSelected && styles.selected),
        }}
      >
        <Disc {...face} />
        {title !== undefined && (
          <Box style={{ ...styles.label, ...(side > 0 ? styles.labelAfter : styles.labelBefore) }}>
            <Line text={title} style={{ ...styles.title, ...(isQuiet && styles.quietTitle), ...selected }} />
            <Line text={detail} style={{ ...styles.detail, ...selected }} />
          </Box>
        )}
      </Box>
      {category && count > 1 && (
        <Box style={{ ...styles.tag, ...(side > 0 ? styles.topLeft : styles.topRight) }}>
          <Line text={shortCount(count)} style={styles.figure} />
        </Box>
      )}
      {priceTag && (
        <Box style={styles.bottom}>
          <Box style={{ ...styles.tag, ...styles.inFlow }}>
            <Line text={priceTag} style={styles.figure} />
          </Box>
        </Box>
      )}
    </Box>
  );
});

export function CentreDot({ isDevice }: { isDevice: boolean }) {
  const color = isDevice ? palette.you : palette.ink;
  return (
    <Box style={{ ...styles.halo, backgroundColor: `${color}29` }}>
      <Box style={{ ...styles.dot, ...shadows.raised, backgroundColor: color }} />
    </Box>
  );
}

const round = { alignItems: "center", justifyContent: "center", borderRadius: MARKER_POINTS / 2 } as const;

// Plain styles: up to 150 of these are drawn at once.
const styles = {
  marker: { height: MARKER_POINTS, alignItems: "center", paddingInline: PILL_INSET },
  rightwards: { flexDirection: "row" },
  leftwards: { flexDirection: "row-reverse" },
  pill: {
    ...round,
    flexShrink: 1,
    padding: PILL_INSET - 1,
    borderWidth: 1,
    borderColor: palette.card,
    backgroundColor: palette.card,
  },
  quiet: { borderColor: palette.faint, borderStyle: "dashed" },
  selected: { borderColor: palette.ink, backgroundColor: palette.ink },
  disc: { ...round, width: DISC_POINTS, height: DISC_POINTS, borderWidth: 1.5 },
  label: { flexShrink: 1 },
  labelAfter: { paddingLeft: 4, paddingRight: LABEL_STYLE.padding - 4 },
  labelBefore: { paddingLeft: LABEL_STYLE.padding - 4, paddingRight: 4, alignItems: "flex-end" },
  title: {
    maxWidth: "100%",
    fontSize: LABEL_STYLE.titleSize,
    lineHeight: 16,
    fontWeight: "700",
    color: palette.ink,
  },
  quietTitle: { fontWeight: "400" },
  detail: { maxWidth: "100%", fontSize: LABEL_STYLE.detailSize, lineHeight: 14, color: palette.muted },
  selectedText: { color: palette.card },
  figure: { fontSize: 11, lineHeight: 13, fontWeight: "700", color: palette.ink },
  large: { fontSize: 14, lineHeight: 16 },
  tag: {
    ...round,
    position: "absolute",
    minWidth: 16,
    paddingInline: 2,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  topLeft: { top: 0, left: 0 },
  topRight: { top: 0, right: 0 },
  bottom: { position: "absolute", left: 0, right: 0, bottom: 0, alignItems: "center" },
  inFlow: { position: "relative" },
  halo: { ...round, width: MARKER_POINTS, height: MARKER_POINTS },
  dot: { ...round, width: 16, height: 16, borderWidth: 2, borderColor: palette.card },
} satisfies Record<string, BoxProps["style"] | PlainTextProps["style"]>;
