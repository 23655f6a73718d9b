import { timing } from "@/config";
import { locateDevice } from "@/services/location";
import { useSearchLocation } from "@/stores/searchLocation";

/** Never asks for permission. Once that is withdrawn, the old position is forgotten. */
export async function refreshStalePosition(): Promise<void> {
  const { device } = useSearchLocation.getState();
  if (!device || Date.now() - device.at <= timing.locationStaleMs) return;
  const result = await locateDevice({ ask: false });
  if (result !== "no-fix") useSearchLocation.setState({ device: result === "denied" ? null : result });
}
