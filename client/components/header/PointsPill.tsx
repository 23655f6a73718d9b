import { levelFor } from "@student-deals/shared/rules/points";
import { router } from "expo-router";
import { View } from "react-native";

import { levelIcons, palette } from "@/config";
import { useViewer } from "@/stores/account";
import { numberText } from "@/utils/countText";

import { Glyph } from "../bases/Glyph";
import { Tap } from "../bases/Tap";
import { useIsCramped } from "../bases/useIsCramped";
import { Words } from "../bases/Words";

export function PointsPill() {
  const points = useViewer()?.points;
  const isGuest = points === undefined;
  const isCramped = useIsCramped();
  return (
    <Tap
      aria-label={isGuest ? "Earn points" : `${numberText(points)} points`}
      onPress={() => (router.canDismiss() ? router.dismissTo("/profile") : router.navigate("/profile"))}
      className="rounded-full"
    >
      <View className="min-h-9 flex-row items-center justify-center gap-1.5 rounded-full bg-pointsTint px-3">
        {!isCramped && (
          <Glyph
            name={isGuest ? "sparkles-outline" : levelIcons[levelFor(points).id]}
            size={16}
            color={palette.points}
          />
        )}
        <Words look="label" isCapped className="text-points">
          {isGuest ? "Earn" : numberText(points)}
        </Words>
      </View>
    </Tap>
  );
}
