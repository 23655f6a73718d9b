import type { ListedDeal } from "@student-deals/shared/contracts/shapes";
import { useState } from "react";
import { View } from "react-native";

import { palette } from "@/config";

import { AppIcon } from "../bases/AppIcon";
import { Touchable } from "../bases/Touchable";
import { DealPhoto } from "./DealPhoto";

/** A deal's photo is often of a sign, so a tap uncrops it to show the small print. */
export function HeroPhoto({ deal }: { deal: ListedDeal }) {
  const [isUncropped, setUncropped] = useState(false);
  return (
    <Touchable
      aria-label={isUncropped ? "Shrink the photo" : "Show the whole photo"}
      onPress={() => setUncropped(!isUncropped)}
      className="focus-inside -mx-4"
    >
      <DealPhoto
        deal={deal}
        isUncropped={isUncropped}
        className={isUncropped ? "h-[520px]" : "aspect-[16/10] max-h-80 w-full"}
      />
      <View className="absolute bottom-2 right-2 rounded-full bg-black/50 p-1.5">
        <AppIcon name={isUncropped ? "contract-outline" : "expand-outline"} size={16} color={palette.card} />
      </View>
    </Touchable>
  );
}
