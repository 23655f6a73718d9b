import { twMerge } from "tailwind-merge";

import { palette } from "@/config";

import { Glyph, type GlyphName } from "../bases/Glyph";
import { Tap, type TapProps } from "../bases/Tap";
import { useIsCramped } from "../bases/useIsCramped";
import { Words } from "../bases/Words";

interface ActionTileProps extends Omit<TapProps, "children"> {
  icon: GlyphName;
  label: string;
}

export function ActionTile({ icon, label, ...props }: ActionTileProps) {
  const isCramped = useIsCramped();
  return (
    <Tap
      aria-label={label}
      {...props}
      className={twMerge(
        "items-center gap-1 rounded-xl bg-actionTint px-1 py-2.5",
        isCramped ? "grow basis-2/5" : "flex-1",
      )}
    >
      <Glyph name={icon} size={22} color={palette.action} />
      <Words look="label" className="text-center text-action">
        {label}
      </Words>
    </Tap>
  );
}
