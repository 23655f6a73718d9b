import type { Deal } from "@student-deals/shared/contracts/shapes";
import { LEVELS } from "@student-deals/shared/rules/points";
import { windowsOf } from "@student-deals/shared/rules/schedule";
import { View } from "react-native";

import { levelIcons, palette } from "@/config";
import { scheduleText } from "@/utils/hoursText";
import { EDITED_TEXT, editedSinceConfirmed, wasConfirmed } from "@/utils/statusText";
import { ageText, dateTimeText } from "@/utils/timeText";

import { AppIcon, type IconName } from "../bases/AppIcon";
import { AppText } from "../bases/AppText";
import { Card } from "../bases/Card";
import { Pill } from "../bases/Pill";

function Fact({ icon, text, children }: { icon: IconName; text: string; children?: React.ReactNode }) {
  return (
    <View className="flex-row items-center gap-3">
      <AppIcon name={icon} color={palette.muted} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <AppText className="shrink">{text}</AppText>
        {children}
      </View>
    </View>
  );
}

export function DealFacts({ deal, now }: { deal: Deal; now: number }) {
  const { expiresAt, poster } = deal;
  const windows = windowsOf(deal);
  const level = LEVELS.find(({ id }) => id === poster.level) ?? LEVELS[0];
  return (
    <Card className="gap-3 p-4">
      <Fact
        icon="checkmark-circle-outline"
        text={
          wasConfirmed(deal) ? `Last confirmed ${ageText(deal.lastConfirmedAt, now)}` : "Not confirmed yet"
        }
      />
      {editedSinceConfirmed(deal) && <Fact icon="create-outline" text={EDITED_TEXT} />}
      {windows.length > 0 && (
        <Fact icon="time-outline" text={`Runs ${windows.map(scheduleText).join("\nand ")}`} />
      )}
      {expiresAt && (
        <Fact
          icon="hourglass-outline"
          text={`${Date.parse(expiresAt) > now ? "Ends" : "Ended"} ${dateTimeText(expiresAt, now)}`}
        />
      )}
      {deal.official ? (
        <Fact icon="storefront-outline" text={`Posted by ${deal.restaurant.name}`} />
      ) : (
        <Fact icon="person-outline" text={`Posted by ${poster.displayName}`}>
          <Pill tone="points" icon={levelIcons[level.id]} text={level.name} />
        </Fact>
      )}
    </Card>
  );
}
