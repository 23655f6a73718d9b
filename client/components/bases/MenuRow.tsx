import { palette } from "@/config";

import { AppIcon, type IconName } from "./AppIcon";
import { AppText } from "./AppText";
import { Box } from "./Box";
import { Touchable, type TouchableProps } from "./Touchable";

interface MenuRowProps extends Omit<TouchableProps, "children"> {
  icon: IconName;
  label: string;
  detail?: string | null;
  color?: string;
  iconColor?: string;
}

export function MenuRow({
  icon,
  label,
  detail,
  color = palette.ink,
  iconColor = color,
  ...props
}: MenuRowProps) {
  return (
    <Touchable
      aria-label={detail ? `${label}, ${detail}` : label}
      {...props}
      className="min-h-12 flex-row items-center gap-3 px-4 py-2"
    >
      <AppIcon name={icon} color={iconColor} />
      <Box className="flex-1">
        <AppText style={{ color }}>{label}</AppText>
        {detail ? <AppText variant="note">{detail}</AppText> : null}
      </Box>
      <AppIcon name="chevron-forward" size={16} color={palette.muted} />
    </Touchable>
  );
}
