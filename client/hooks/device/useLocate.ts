import { useMutation } from "@tanstack/react-query";

import { type DevicePosition, locateDevice } from "@/services/location";
import { useSearchLocation } from "@/stores/searchLocation";

const PROBLEMS = {
  denied: "Location is switched off for this app.",
  "no-fix": "Your location couldn't be found in time.",
};

async function askForPosition(exact: boolean): Promise<DevicePosition> {
  const result = await locateDevice({ ask: true, exact });
  if (typeof result === "string") throw new Error(PROBLEMS[result]);
  return result;
}

/** Makes the device the search centre. */
export function useSearchNearMe() {
  return useMutation({
    mutationFn: () => askForPosition(false),
    onSuccess: (device) => useSearchLocation.setState({ device, place: null }),
  });
}

export const useExactPosition = () => useMutation({ mutationFn: () => askForPosition(true) });
