import { METRES_PER_MILE, type Point } from "@student-deals/shared/rules/geo";
import { SAME_RESTAURANT_MILES } from "@student-deals/shared/rules/limits";

import { useExactPosition } from "@/hooks/device/useLocate";
import type { DevicePosition } from "@/services/location";

import { Box } from "../bases/Box";
import { Button } from "../bases/Button";
import { Callout } from "../bases/Callout";
import { Field, FieldAction } from "../bases/Field";

interface PositionPickerProps {
  position: Point | null;
  error: string | undefined;
  onChange: (position: Point | null) => void;
  /** The device knows only roughly where it is. */
  onApproximate: (position: Point) => void;
  onPlacePin: () => void;
}

/** A restaurant's position is public, so the device's is used only when asked for. */
export function PositionPicker({
  position,
  error,
  onChange,
  onApproximate,
  onPlacePin,
}: PositionPickerProps) {
  const locating = useExactPosition();
  const locateProblem = locating.error && !position ? locating.error.message : undefined;

  function takePosition({ lat, lng, accuracyMetres }: DevicePosition) {
    const isRough = (accuracyMetres ?? 0) / METRES_PER_MILE > SAME_RESTAURANT_MILES;
    (isRough ? onApproximate : onChange)({ lat, lng });
  }

  // Resetting drops a fix that is still on its way, which would undo the later choice.
  function placePin() {
    locating.reset();
    onPlacePin();
  }

  function clear() {
    locating.reset();
    onChange(null);
  }

  return (
    <Field
      label="Where is it?"
      error={locateProblem ?? error}
      aside={position && <FieldAction label="Clear" aria-label="Clear the position" onPress={clear} />}
    >
      {position && (
        <Callout
          tone="good"
          icon="checkmark-circle-outline"
          text="Position set. Everyone will see it on the map."
        />
      )}
      <Box className="flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          icon="navigate-outline"
          label="I'm at the restaurant"
          busy={locating.isPending}
          onPress={() => locating.mutate(undefined, { onSuccess: takePosition })}
          className="grow px-2"
        />
        <Button
          variant="outline"
          icon="location-outline"
          label={position ? "Move the pin" : "Place a pin"}
          onPress={placePin}
          className="grow px-2"
        />
      </Box>
    </Field>
  );
}
