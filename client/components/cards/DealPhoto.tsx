import type { ListedDeal } from "@student-deals/shared/contracts/shapes";
import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { twMerge } from "tailwind-merge";

import { categoryStyles } from "@/config";
import { photoSource } from "@/data/photoSource";

import { AppIcon } from "../bases/AppIcon";

interface DealPhotoProps {
  deal: ListedDeal;
  size?: "thumb";
  className: string;
}

/** The category's icon stands behind the photo, for while it loads and for when there is none. */
export function DealPhoto({ deal, size, className }: DealPhotoProps) {
  const { icon, color } = categoryStyles[deal.category];
  const source = photoSource(deal, size);
  return (
    <View
      aria-hidden={size === "thumb"}
      className={twMerge("items-center justify-center overflow-hidden bg-page", className)}
    >
      <AppIcon name={icon} size={28} color={color} />
      {source && (
        <Image
          source={source}
          recyclingKey={deal.photoKey}
          accessibilityLabel={`Photo of ${deal.title}`}
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
