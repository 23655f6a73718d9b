import { DAILY_LIMITS } from "@student-deals/shared/rules/limits";
import { levelFor, LEVELS, POINTS, VOTE_PAY_GAP_MS } from "@student-deals/shared/rules/points";
import { HOUR_MS } from "@student-deals/shared/rules/time";

import { numberText } from "@/utils/countText";

import { LevelMedal } from "../badges/LevelMedal";
import { AppText } from "../bases/AppText";
import { Box } from "../bases/Box";
import { Card } from "../bases/Card";
import { Pill } from "../bases/Pill";

const WAYS_TO_EARN = [
  [`+${POINTS.post}`, `Post a deal, up to ${DAILY_LIMITS.posts} a day.`],
  [
    `+${POINTS.vote}`,
    `Vote, up to ${DAILY_LIMITS.votes} a day. A deal pays again ${VOTE_PAY_GAP_MS / HOUR_MS} hours after your last vote on it.`,
  ],
  [`−${POINTS.post}`, "Delete a deal of yours. One that ends or is voted gone keeps its points."],
];

/** How points work, and all the levels. `points` is null for a guest. */
export function LevelLadder({ points }: { points: number | null }) {
  return (
    <Card className="gap-3 p-4">
      <AppText variant="heading" level={2}>
        How points work
      </AppText>
      {WAYS_TO_EARN.map(([amount, way]) => (
        <Box key={amount} className="flex-row gap-3">
          <AppText variant="strong" className="min-w-[2.25rem] text-points">
            {amount}
          </AppText>
          <AppText variant="note" className="flex-1 pt-0.5 text-ink">
            {way}
          </AppText>
        </Box>
      ))}
      <Box className="h-px bg-line" />
      {LEVELS.map((level) => (
        <Box key={level.id} className="flex-row items-center gap-3">
          <LevelMedal level={level.id} size={36} isReached={points === null || points >= level.from} />
          <Box className="flex-1 flex-row flex-wrap items-center gap-x-3">
            <AppText className="shrink">{level.name}</AppText>
            {points !== null && level === levelFor(points) && <Pill tone="points" text="You" />}
          </Box>
          <AppText variant="note">{`${numberText(level.from)}+`}</AppText>
        </Box>
      ))}
    </Card>
  );
}
