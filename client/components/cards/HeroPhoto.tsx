import type { ListedDeal } from "@student-deals/shared/contracts/shapes";
import { useState } from "react";
import { View } from "react-native";

import { palette } from "@/config";

import { Glyph } from "../bases/Glyph";
import { Tap } from "../bases/Tap";
import { DealPhoto } from "./DealPhoto";

/** A deal's photo is often of a sign, so a tap uncrops it to show the small print. */
export function HeroPhoto({ deal }: { deal: ListedDeal }) {
  const [isWhole, setWhole] = useState(false);
  return (
    <Tap
      aria-label={isWhole ? "Shrink the photo" : "Show the whole photo"}
      onPress={() => setWhole(!isWhole)}
      className="focus-inside -mx-4"
    >
      <DealPhoto
        deal={deal}
        isWhole={isWhole}
        className={isWhole ? "h-[520px]" : "aspect-[16/10] max-h-80 w-full"}
      />
      <View className="absolute bottom-2 right-2 rounded-full bg-black/50 p-1.5">
        <Glyph name={isWhole ? "contract-outline" : "expand-outline"} size={16} color={palette.card} />
      </View>
    </Tap>
  );
}
