import { twMerge } from "tailwind-merge";

import { palette } from "@/config";
import { useIsCompact } from "@/hooks/ui/useIsCompact";
import { numberText } from "@/utils/countText";

import { AppIcon, type IconName } from "../bases/AppIcon";
import { AppText } from "../bases/AppText";
import { Card } from "../bases/Card";

export function StatTile({
  icon,
  label,
  value,
}: {
  icon: IconName;
  label: string;
  value: number | undefined;
}) {
  const figure = value === undefined ? "–" : numberText(value);
  const isCompact = useIsCompact();
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${figure}`}
      className={
        isCompact ? "w-full flex-row items-center gap-3 px-4 py-2" : "flex-1 items-center gap-0.5 px-1 py-3"
      }
    >
      <AppIcon name={icon} size={22} color={palette.brand} />
      <AppText variant="title" limitScaling>
        {figure}
      </AppText>
      <AppText
        variant="tiny"
        className={twMerge("font-normal text-muted", isCompact ? "flex-1" : "text-center")}
      >
        {label}
      </AppText>
    </Card>
  );
}
