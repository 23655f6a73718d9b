import { twMerge } from "tailwind-merge";

import { palette } from "@/config";
import { useIsCompact } from "@/hooks/ui/useIsCompact";

import { AppIcon, type IconName } from "../bases/AppIcon";
import { AppText } from "../bases/AppText";
import { Touchable, type TouchableProps } from "../bases/Touchable";

interface ActionTileProps extends Omit<TouchableProps, "children"> {
  icon: IconName;
  label: string;
}

export function ActionTile({ icon, label, ...props }: ActionTileProps) {
  const isCompact = useIsCompact();
  return (
    <Touchable
      aria-label={label}
      {...props}
      className={twMerge(
        "items-center gap-1 rounded-xl bg-actionTint px-1 py-2.5",
        isCompact ? "grow basis-2/5" : "flex-1",
      )}
    >
      <AppIcon name={icon} size={22} color={palette.action} />
      <AppText variant="label" className="text-center text-action">
        {label}
      </AppText>
    </Touchable>
  );
}
