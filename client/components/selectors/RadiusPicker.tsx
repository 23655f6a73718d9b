import { RADII, type Radius } from "@student-deals/shared/rules/geo";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";

import { counted } from "@/utils/countText";

import { Tap } from "../bases/Tap";
import { Words } from "../bases/Words";

interface RadiusPickerProps {
  label: string;
  value: Radius;
  onChange: (radius: Radius) => void;
}

export function RadiusPicker({ label, value, onChange }: RadiusPickerProps) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row self-start">
      <View className="absolute inset-x-0 inset-y-1.5 rounded-full bg-page" />
      {RADII.map((radius) => {
        const isChosen = radius === value;
        return (
          <Tap
            key={radius}
            role="radio"
            aria-checked={isChosen}
            aria-label={radius === "all" ? "All" : counted(radius, "mile")}
            onPress={() => onChange(radius)}
          >
            <View className={twMerge("min-h-8 justify-center rounded-full px-2", isChosen && "bg-accent")}>
              <Words look="label" isCapped className={twMerge("text-center", isChosen && "text-card")}>
                {radius === "all" ? "All" : `${radius}${isChosen ? " mi" : ""}`}
              </Words>
            </View>
          </Tap>
        );
      })}
    </View>
  );
}
