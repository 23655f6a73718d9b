import * as Location from "expo-location";

import { resumeApp } from "./lifeCycle";

/**
 * An Android phone with location switched off, whose owner refuses to turn it on. Unless told not to, the library
 * shows the system's dialog, and closing that resumes the app.
 */
export function switchLocationOff() {
  const phone = { dialogsShown: 0 };
  const location = jest.mocked(Location);
  location.getForegroundPermissionsAsync.mockResolvedValue({ status: "granted" });
  location.requestForegroundPermissionsAsync.mockResolvedValue({ status: "granted" });
  location.getLastKnownPositionAsync.mockResolvedValue(null);
  location.getCurrentPositionAsync.mockImplementation(async ({ mayShowUserSettingsDialog = true } = {}) => {
    if (mayShowUserSettingsDialog) {
      phone.dialogsShown++;
      setTimeout(resumeApp, 100);
    }
    throw new Error("Current location is unavailable. Make sure that location services are enabled");
  });
  return phone;
}
