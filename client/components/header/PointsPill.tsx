import { levelFor } from "@student-deals/shared/rules/points";
import { router } from "expo-router";

import { levelIcons, palette } from "@/config";
import { useIsCompact } from "@/hooks/ui/useIsCompact";
import { useViewer } from "@/stores/account";
import { numberText } from "@/utils/countText";

import { AppIcon } from "../bases/AppIcon";
import { AppText } from "../bases/AppText";
import { Box } from "../bases/Box";
import { Touchable } from "../bases/Touchable";

export function PointsPill() {
  const { points, role } = useViewer() ?? {};
  const isGuest = points === undefined;
  const isCompact = useIsCompact();
  if (role === "restaurant") return null;
  return (
    <Touchable
      aria-label={isGuest ? "Earn points" : `${numberText(points)} points`}
      onPress={() => (router.canDismiss() ? router.dismissTo("/profile") : router.navigate("/profile"))}
      className="rounded-full"
    >
      <Box className="min-h-9 flex-row items-center justify-center gap-1.5 rounded-full bg-pointsTint px-3">
        {!isCompact && (
          <AppIcon
            name={isGuest ? "sparkles-outline" : levelIcons[levelFor(points).id]}
            size={16}
            color={palette.points}
          />
        )}
        <AppText variant="label" limitScaling className="text-points">
          {isGuest ? "Earn" : numberText(points)}
        </AppText>
      </Box>
    </Touchable>
  );
}
