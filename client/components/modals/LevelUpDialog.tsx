import { type Level, levelProgress } from "@student-deals/shared/rules/points";
import { useEffect, useState } from "react";
import { AccessibilityInfo, Animated, Platform } from "react-native";

import { celebrate, useOverlays } from "@/stores/overlays";
import { numberText } from "@/utils/countText";

import { LevelMedal } from "../badges/LevelMedal";
import { AppText } from "../bases/AppText";
import { Box } from "../bases/Box";
import { Button } from "../bases/Button";
import { Dialog } from "../bases/Dialog";

function Celebration({ level }: { level: Level }) {
  const [scale] = useState(() => new Animated.Value(1));
  const title = `You reached ${level.name}!`;
  const { next } = levelProgress(level.from);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      if (isReduced) return;
      scale.setValue(0.3);
      Animated.spring(scale, { toValue: 1, friction: 3, useNativeDriver: Platform.OS !== "web" }).start();
    });
  }, [scale, title]);

  return (
    <Dialog label={title} onDismiss={() => celebrate(null)}>
      <Box className="items-center gap-2 py-4">
        <Animated.View style={{ transform: [{ scale }] }}>
          <LevelMedal level={level.id} size={112} />
        </Animated.View>
        <AppText variant="title" level={2} className="mt-2 text-center text-points">
          {title}
        </AppText>
        <AppText className="text-center text-muted">
          {next
            ? `Next up: ${next.name}, at ${numberText(next.from)} points.`
            : "That's the top. Campus eats better because of you."}
        </AppText>
      </Box>
      <Button label="Keep scouting" onPress={() => celebrate(null)} />
    </Dialog>
  );
}

export function LevelUpDialog() {
  // iOS shows one modal at a time.
  const level = useOverlays(({ reachedLevel, question }) => (question ? null : reachedLevel));
  return level && <Celebration level={level} />;
}
