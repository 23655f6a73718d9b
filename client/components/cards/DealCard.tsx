import type { Deal } from "@student-deals/shared/contracts/shapes";
import type { Point } from "@student-deals/shared/rules/geo";
import { headlineOf } from "@student-deals/shared/rules/offer";
import { statusAt } from "@student-deals/shared/rules/status";
import { memo, type ReactNode } from "react";
import { twMerge } from "tailwind-merge";

import { useIsCompact } from "@/hooks/ui/useIsCompact";
import { distanceText } from "@/utils/distanceText";
import { isQuietDeal } from "@/utils/statusText";
import { ageText } from "@/utils/timeText";

import { categoriesText, CategoryLine } from "../badges/CategoryLine";
import { DealPills, pillsOf } from "../badges/DealPills";
import { PriceTag } from "../badges/PriceTag";
import { AppText } from "../bases/AppText";
import { Box } from "../bases/Box";
import { IconButton } from "../bases/Button";
import { Card } from "../bases/Card";
import { Touchable } from "../bases/Touchable";
import { DealPhoto } from "./DealPhoto";

interface DealCardProps {
  deal: Deal;
  now: number;
  /** The weekday that the student asks about, whose hours are then shown. */
  day?: number;
  onOpen: (deal: Deal) => void;
  onMenu?: (deal: Deal) => unknown;
  /** Given when the card stands without its restaurant's heading: it then names the place and the distance. */
  centre?: Point | null;
  /** Buttons under the card's content. */
  children?: ReactNode;
}

export const DealCard = memo(function DealCard({
  deal,
  now,
  day,
  onOpen,
  onMenu,
  centre,
  children,
}: DealCardProps) {
  const isOver = statusAt(deal, now) !== "active";
  const isQuiet = isQuietDeal(deal, now);
  const headline = headlineOf(deal.title, deal.priceCents);
  const distance = distanceText(centre ?? null, deal.restaurant);
  const age = ageText(deal.createdAt, now);
  const { status, tone, hours, isOn, isOfficial } = pillsOf(deal, now, day);
  const isCompact = useIsCompact();
  const photoWidth = isCompact ? "w-32" : "w-[76px]";
  // In the order shown, so that voice control matches what is read off the card.
  const spoken = [
    deal.title,
    centre !== undefined && deal.restaurant.name,
    distance?.miles,
    categoriesText(deal),
    age,
    status,
    hours,
    isOfficial && "Official",
    headline,
    centre === undefined && `at ${deal.restaurant.name}`,
  ];
  return (
    <Card
      testID="deal-card"
      className={twMerge(isQuiet && "border-dashed border-faint/60", isOver && "bg-page")}
    >
      <Touchable
        role="link"
        aria-label={spoken.filter(Boolean).join(", ")}
        onPress={() => onOpen(deal)}
        className={isCompact ? "gap-2 p-1.5" : "flex-row gap-2.5 p-1.5"}
      >
        <DealPhoto
          deal={deal}
          size="thumb"
          className={twMerge(
            "min-h-[72px] rounded-lg",
            photoWidth,
            headline && "pt-6",
            isQuiet && "opacity-60",
            isOver && "opacity-40",
          )}
        />
        <Box className={twMerge("justify-center gap-0.5", !isCompact && "flex-1")}>
          <AppText
            variant="strong"
            numberOfLines={isCompact ? undefined : 3}
            className={twMerge(
              "leading-5",
              onMenu && !isCompact && "pr-8",
              isQuiet && "font-normal",
              isOver && "text-muted",
            )}
          >
            {deal.title}
          </AppText>
          {centre !== undefined && (
            <Box className="flex-row gap-2 pr-1">
              <AppText variant="note" numberOfLines={isCompact ? 2 : 1} className="flex-1 text-ink">
                {deal.restaurant.name}
              </AppText>
              {distance && <AppText variant="label">{distance.miles}</AppText>}
            </Box>
          )}
          <CategoryLine deal={deal} age={age} />
          <DealPills status={status} tone={tone} hours={hours} isOn={isOn} isOfficial={isOfficial} />
        </Box>
        {headline && (
          <Box className={twMerge("absolute left-1.5 top-1.5", photoWidth)}>
            <PriceTag text={headline} isQuiet={isQuiet} />
          </Box>
        )}
      </Touchable>
      {onMenu && (
        <IconButton
          icon="ellipsis-horizontal"
          label={`Options for ${deal.title}`}
          onPress={() => onMenu(deal)}
          className="absolute -top-1 right-0"
        />
      )}
      {children}
    </Card>
  );
});
