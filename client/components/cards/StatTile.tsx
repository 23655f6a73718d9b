import { twMerge } from "tailwind-merge";

import { palette } from "@/config";
import { numberText } from "@/utils/countText";

import { Card } from "../bases/Card";
import { Glyph, type GlyphName } from "../bases/Glyph";
import { useIsCramped } from "../bases/useIsCramped";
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
  const isCramped = useIsCramped();
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${figure}`}
      className={
        isCramped ? "w-full flex-row items-center gap-3 px-4 py-2" : "flex-1 items-center gap-0.5 px-1 py-3"
      }
    >
      <Glyph name={icon} size={22} color={palette.band} />
      <Words look="title" isCapped>
        {figure}
      </Words>
      <Words look="tiny" className={twMerge("font-normal text-muted", isCramped ? "flex-1" : "text-center")}>
        {label}
      </Words>
    </Card>
  );
}
