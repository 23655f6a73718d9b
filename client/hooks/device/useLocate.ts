import { useMutation } from "@tanstack/react-query";

import { timing } from "@/config";
import { type Fix, locateDevice } from "@/services/location";
import { useWhereabouts } from "@/stores/whereabouts";

const PROBLEMS = {
  denied: "Location is switched off for this app.",
  "no-fix": "Your location couldn't be found in time.",
};

async function askForFix(exact: boolean): Promise<Fix> {
  const result = await locateDevice({ ask: true, exact });
  if (typeof result === "string") throw new Error(PROBLEMS[result]);
  return result;
}

/** Makes the device the search centre. */
export function useSearchNearMe() {
  return useMutation({
    mutationFn: () => askForFix(false),
    onSuccess: (device) => useWhereabouts.setState({ device, place: null }),
  });
}

export const useExactPosition = () => useMutation({ mutationFn: () => askForFix(true) });

/** Never asks for permission. Once that is withdrawn, the old position is forgotten. */
export async function refreshStalePosition(): Promise<void> {
  const { device } = useWhereabouts.getState();
  if (!device || Date.now() - device.at <= timing.locationStaleMs) return;
  const result = await locateDevice({ ask: false });
  if (result !== "no-fix") useWhereabouts.setState({ device: result === "denied" ? null : result });
}
