import type { User } from "@student-deals/shared/contracts/shapes";
import { levelProgress } from "@student-deals/shared/rules/points";
import { View } from "react-native";

import { numberText } from "@/utils/countText";

import { LevelMedal } from "../badges/LevelMedal";
import { AppText } from "../bases/AppText";
import { Box } from "../bases/Box";
import { Card } from "../bases/Card";

export function LevelCard({ user: { displayName, points } }: { user: Pick<User, "displayName" | "points"> }) {
  const { level, next, pointsToNext, fraction } = levelProgress(points);
  const progress = next ? `${numberText(pointsToNext)} to ${next.name}` : "Top level reached";
  return (
    <Card className="items-center gap-1 p-4">
      <LevelMedal level={level.id} size={72} />
      <AppText variant="title" limitScaling level={2} className="mt-1 text-center">
        {displayName}
      </AppText>
      <AppText variant="strong" className="text-muted">
        {level.name}
      </AppText>
      <AppText
        variant="hero"
        limitScaling
        className="my-1 text-points"
      >{`${numberText(points)} points`}</AppText>
      <View
        accessible
        role="progressbar"
        aria-label={progress}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.floor(fraction * 100)}
        className="h-3 self-stretch overflow-hidden rounded-full bg-pointsTint"
      >
        <Box className="h-full rounded-full bg-points" style={{ width: `${fraction * 100}%` }} />
      </View>
      <AppText variant="note">{progress}</AppText>
    </Card>
  );
}
