import { RADII, type Radius } from "@student-deals/shared/rules/geo";
import { twMerge } from "tailwind-merge";

import { pluralize } from "@/utils/countText";

import { AppText } from "../bases/AppText";
import { Box } from "../bases/Box";
import { Touchable } from "../bases/Touchable";

interface RadiusPickerProps {
  label: string;
  value: Radius;
  onChange: (radius: Radius) => void;
}

export function RadiusPicker({ label, value, onChange }: RadiusPickerProps) {
  return (
    <Box role="radiogroup" aria-label={label} className="flex-row self-start">
      <Box className="absolute inset-x-0 inset-y-1.5 rounded-full bg-page" />
      {RADII.map((radius) => {
        const isChosen = radius === value;
        return (
          <Touchable
            key={radius}
            role="radio"
            aria-checked={isChosen}
            aria-label={radius === "all" ? "All" : pluralize(radius, "mile")}
            onPress={() => onChange(radius)}
          >
            <Box className={twMerge("min-h-8 justify-center rounded-full px-2", isChosen && "bg-accent")}>
              <AppText
                variant="label"
                limitScaling
                className={twMerge("text-center", isChosen && "text-card")}
              >
                {radius === "all" ? "All" : `${radius}${isChosen ? " mi" : ""}`}
              </AppText>
            </Box>
          </Touchable>
        );
      })}
    </Box>
  );
}
