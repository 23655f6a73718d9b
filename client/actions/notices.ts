import { localPush } from "@/services/localPush";
import { showFailure } from "@/stores/overlays";
import { usePreferences } from "@/stores/preferences";

export async function switchNotices(on: boolean): Promise<void> {
  if (on && !(await localPush.register())) {
    showFailure(
      new Error("Notifications are switched off for this app. Allow them in your device's settings."),
    );
    return;
  }
  usePreferences.setState({ noticesOn: on, noticeTimes: {} });
  if (!on) await localPush.unregister();
}
