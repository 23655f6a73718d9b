import type { Point } from "@student-deals/shared/rules/geo";
import { View } from "react-native";

import { useExactPosition } from "@/hooks/device/useLocate";

import { Button } from "../bases/Button";
import { Callout } from "../bases/Callout";
import { Field } from "../bases/Field";

interface PositionPickerProps {
  position: Point | null;
  error: string | undefined;
  onChange: (position: Point) => void;
  onPlacePin: () => void;
}

/** A restaurant's position is public, so the device's is used only when asked for. */
export function PositionPicker({ position, error, onChange, onPlacePin }: PositionPickerProps) {
  const locating = useExactPosition();
  const locateProblem = locating.error && !position ? locating.error.message : undefined;
  return (
    <Field label="Where is it?" error={locateProblem ?? error}>
      {position && (
        <Callout
          tone="good"
          icon="checkmark-circle-outline"
          text="Position set. Everyone will see it on the map."
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          icon="navigate-outline"
          label="I'm at the restaurant"
          busy={locating.isPending}
          onPress={() => locating.mutate(undefined, { onSuccess: ({ lat, lng }) => onChange({ lat, lng }) })}
          className="grow px-2"
        />
        <Button
          variant="outline"
          icon="location-outline"
          label={position ? "Move the pin" : "Place a pin"}
          onPress={onPlacePin}
          className="grow px-2"
        />
      </View>
    </Field>
  );
}
