import type { Deal } from "@student-deals/shared/contracts/shapes";
import { isImported } from "@student-deals/shared/rules/campusList";
import { LEVELS } from "@student-deals/shared/rules/points";
import { windowsOf } from "@student-deals/shared/rules/schedule";
import { scheduleInSentence } from "@student-deals/shared/rules/scheduleText";
import { wasConfirmed } from "@student-deals/shared/rules/status";

import { levelIcons, palette } from "@/config";
import { EDITED_TEXT, editedSinceConfirmed } from "@/utils/statusText";
import { ageText, dateTimeText } from "@/utils/timeText";

import { AppIcon, type IconName } from "../bases/AppIcon";
import { AppText } from "../bases/AppText";
import { Box } from "../bases/Box";
import { Button } from "../bases/Button";
import { Card } from "../bases/Card";
import { Pill } from "../bases/Pill";

function Fact({ icon, text, children }: { icon: IconName; text: string; children?: React.ReactNode }) {
  return (
    <Box className="flex-row items-center gap-3">
      <AppIcon name={icon} color={palette.muted} />
      <Box className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <AppText className="shrink">{text}</AppText>
        {children}
      </Box>
    </Box>
  );
}

const siteOf = (url: string) => new URL(url).hostname.replace(/^www\./, "");

interface DealFactsProps {
  deal: Deal;
  now: number;
  onOpenSource: (url: string) => void;
}

export function DealFacts({ deal, now, onOpenSource }: DealFactsProps) {
  const { expiresAt, poster, sourceUrl } = deal;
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
        <Fact icon="time-outline" text={`Runs ${windows.map(scheduleInSentence).join("\nand ")}`} />
      )}
      {expiresAt && (
        <Fact
          icon="hourglass-outline"
          text={`${Date.parse(expiresAt) > now ? "Ends" : "Ended"} ${dateTimeText(expiresAt, now)}`}
        />
      )}
      {isImported(deal) ? (
        <Fact icon="school-outline" text="From the campus's list" />
      ) : deal.official ? (
        <Fact icon="storefront-outline" text={`Posted by ${deal.restaurant.name}`} />
      ) : (
        <Fact icon="person-outline" text={`Posted by ${poster.displayName}`}>
          <Pill tone="points" icon={levelIcons[level.id]} text={level.name} />
        </Fact>
      )}
      {sourceUrl && (
        <Button
          variant="outline"
          role="link"
          icon="open-outline"
          label={`Source: ${siteOf(sourceUrl)}`}
          onPress={() => onOpenSource(sourceUrl)}
        />
      )}
    </Card>
  );
}
