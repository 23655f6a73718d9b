import { useMutation } from "@tanstack/react-query";
import { Platform } from "react-native";

import { type DevicePosition, locateDevice } from "@/services/location";
import { useSearchLocation } from "@/stores/searchLocation";

const HOW_TO_ALLOW = Platform.select({
  web: "To allow it, tap the icon beside this page's address, turn on Location, and try again.",
  ios: "To allow it, open Settings, tap Location and choose While Using the App.",
  default: "To allow it, open Settings, tap Permissions, then Location.",
});

/** The system asks only once, so after a refusal the message has to say where the switch is. */
export class LocationDeniedError extends Error {}

/** `alternative` is a sentence on what to do without a position. */
async function askForPosition(exact: boolean, alternative?: string): Promise<DevicePosition> {
  const result = await locateDevice({ ask: true, exact });
  const explain = (problem: string) => (alternative ? `${problem} ${alternative}` : problem);
  if (result === "no-fix") throw new Error(explain("Your location couldn't be found in time."));
  if (result === "denied")
    throw new LocationDeniedError(`${explain("Location is switched off for this app.")} ${HOW_TO_ALLOW}`);
  return result;
}

/** Makes the device the search centre. */
export function useSearchNearMe(alternative?: string) {
  return useMutation({
    mutationFn: () => askForPosition(false, alternative),
    onSuccess: (device) => useSearchLocation.setState({ device, place: null }),
  });
}

export const useExactPosition = () =>
  useMutation({ mutationFn: () => askForPosition(true, "Place a pin instead.") });
