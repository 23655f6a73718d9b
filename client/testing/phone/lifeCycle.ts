import { AppState, DeviceEventEmitter } from "react-native";

export function resumeApp() {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.filter(([name]) => name === "change");
  listeners.forEach(([, listener]) => listener("active"));
}

/** Android's Back button. */
export const pressBack = () => void DeviceEventEmitter.emit("hardwareBackPress");
