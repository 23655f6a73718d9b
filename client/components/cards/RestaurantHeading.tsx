import type { Point } from "@student-deals/shared/rules/geo";
import { twMerge } from "tailwind-merge";

import { useIsCompact } from "@/hooks/ui/useIsCompact";
import { distanceText } from "@/utils/distanceText";

import { AppText } from "../bases/AppText";
import { Box } from "../bases/Box";

interface RestaurantHeadingProps {
  restaurant: Point & { name: string; address?: string };
  centre: Point | null;
  /** One line, without the address, where many restaurants share the screen. */
  isBrief?: boolean;
}

export function RestaurantHeading({ restaurant, centre, isBrief = false }: RestaurantHeadingProps) {
  const distance = distanceText(centre, restaurant);
  const isCompact = useIsCompact();
  return (
    <Box className={isCompact ? "grow" : twMerge("grow flex-row gap-3", isBrief && "items-baseline gap-2")}>
      <Box className={isCompact ? "w-full" : "flex-1"}>
        <AppText variant="heading" level={2} className={isBrief ? "text-base leading-5" : "leading-6"}>
          {restaurant.name}
        </AppText>
        {!isBrief && <AppText variant="note">{restaurant.address ?? " "}</AppText>}
      </Box>
      {distance && (
        <Box className={isCompact || isBrief ? "flex-row flex-wrap items-baseline gap-x-2" : "items-end"}>
          <AppText variant={isBrief ? "label" : "strong"}>{distance.miles}</AppText>
          {distance.walk && <AppText variant="note">{distance.walk}</AppText>}
        </Box>
      )}
    </Box>
  );
}
