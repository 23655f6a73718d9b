import type { Point } from "@student-deals/shared/rules/geo";
import { View } from "react-native";

import { distanceText } from "@/utils/distanceText";

import { useIsCramped } from "../bases/useIsCramped";
import { Words } from "../bases/Words";

interface RestaurantHeadingProps {
  restaurant: Point & { name: string; address?: string };
  centre: Point | null;
}

export function RestaurantHeading({ restaurant, centre }: RestaurantHeadingProps) {
  const distance = distanceText(centre, restaurant);
  const isCramped = useIsCramped();
  return (
    <View className={isCramped ? "grow" : "grow flex-row gap-3"}>
      <View className={isCramped ? "w-full" : "flex-1"}>
        <Words look="heading" level={2} className="leading-6">
          {restaurant.name}
        </Words>
        <Words look="note">{restaurant.address ?? " "}</Words>
      </View>
      {distance && (
        <View className={isCramped ? "flex-row flex-wrap items-baseline gap-x-3" : "items-end"}>
          <Words look="strong">{distance.miles}</Words>
          {distance.walk && <Words look="note">{distance.walk}</Words>}
        </View>
      )}
    </View>
  );
}
