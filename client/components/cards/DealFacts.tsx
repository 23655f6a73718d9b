import type { Deal } from "@student-deals/shared/contracts/shapes";
import { LEVELS } from "@student-deals/shared/rules/points";
import { View } from "react-native";

import { levelIcons, palette } from "@/config";
import { scheduleText } from "@/utils/hoursText";
import { EDITED_TEXT, editedSinceConfirmed, wasConfirmed } from "@/utils/statusText";
import { ageText, momentText } from "@/utils/timeText";

import { Card } from "../bases/Card";
import { Glyph, type GlyphName } from "../bases/Glyph";
import { Pill } from "../bases/Pill";
import { Words } from "../bases/Words";

function Fact({ icon, text, children }: { icon: GlyphName; text: string; children?: React.ReactNode }) {
  return (
    <View className="flex-row items-center gap-3">
      <Glyph name={icon} color={palette.muted} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <Words className="shrink">{text}</Words>
        {children}
      </View>
    </View>
  );
}

export function DealFacts({ deal, now }: { deal: Deal; now: number }) {
  const { hours, expiresAt, poster } = deal;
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
      {hours && <Fact icon="time-outline" text={`Runs ${scheduleText(hours)}`} />}
      {expiresAt && (
        <Fact
          icon="hourglass-outline"
          text={`${Date.parse(expiresAt) > now ? "Ends" : "Ended"} ${momentText(expiresAt, now)}`}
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
