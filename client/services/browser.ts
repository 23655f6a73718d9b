// What only a browser needs. On phones each of these does nothing.
import { Platform } from "react-native";

const inBrowser = Platform.OS === "web";

export const isPhoneBrowser = () => inBrowser && /Android|iPhone|iPad/.test(navigator.userAgent);

export const isAppleBrowser = () => inBrowser && /iPhone|iPad/.test(navigator.userAgent);

/** Lets the app start with no connection. */
export function cacheAppFiles(): void {
  if (!inBrowser || __DEV__ || !("serviceWorker" in navigator)) return;
  // Private windows refuse; the app then simply needs a connection to start.
  navigator.serviceWorker.register("/sw.js").catch(() => undefined);
}

/** A sign-in link opens a second tab, and the first must follow what that one stores. */
export function onStoredByOtherTab(key: string, listener: () => void): void {
  if (!inBrowser) return;
  window.addEventListener("storage", (event) => {
    if (event.key === key) listener();
  });
}
