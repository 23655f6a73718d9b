import { palette } from "@/config";
import { numberText } from "@/utils/countText";

import { Card } from "../bases/Card";
import { Glyph, type GlyphName } from "../bases/Glyph";
import { Words } from "../bases/Words";

export function StatTile({
  icon,
  label,
  value,
}: {
  icon: GlyphName;
  label: string;
  value: number | undefined;
}) {
  const figure = value === undefined ? "–" : numberText(value);
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${figure}`}
      className="flex-1 items-center gap-0.5 px-1 py-3"
    >
      <Glyph name={icon} size={22} color={palette.band} />
      <Words look="title">{figure}</Words>
      <Words look="tiny" className="text-center font-normal text-muted">
        {label}
      </Words>
    </Card>
  );
}
