import type { Point } from "@student-deals/shared/rules/geo";
import { View } from "react-native";

import { useIsCompact } from "@/hooks/ui/useIsCompact";
import { distanceText } from "@/utils/distanceText";

import { AppText } from "../bases/AppText";

interface RestaurantHeadingProps {
  restaurant: Point & { name: string; address?: string };
  centre: Point | null;
}

export function RestaurantHeading({ restaurant, centre }: RestaurantHeadingProps) {
  const distance = distanceText(centre, restaurant);
  const isCompact = useIsCompact();
  return (
    <View className={isCompact ? "grow" : "grow flex-row gap-3"}>
      <View className={isCompact ? "w-full" : "flex-1"}>
        <AppText variant="heading" level={2} className="leading-6">
          {restaurant.name}
        </AppText>
        <AppText variant="note">{restaurant.address ?? " "}</AppText>
      </View>
      {distance && (
        <View className={isCompact ? "flex-row flex-wrap items-baseline gap-x-3" : "items-end"}>
          <AppText variant="strong">{distance.miles}</AppText>
          {distance.walk && <AppText variant="note">{distance.walk}</AppText>}
        </View>
      )}
    </View>
  );
}
