import type { Restaurant } from "@student-deals/shared/contracts/shapes";
import { openURL } from "expo-linking";
import { openBrowserAsync } from "expo-web-browser";
import { Linking, Platform } from "react-native";

/** Names only the destination, so the maps app alone learns where the student is. */
export async function openDirections({ lat, lng }: Restaurant): Promise<void> {
  const url =
    Platform.OS === "ios"
      ? `https://maps.apple.com/?daddr=${lat},${lng}`
      : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
  // On the web, expo-linking would leave this page, where React Native's opens a new tab.
  await (Platform.OS === "web" ? Linking.openURL(url) : openURL(url));
}

export async function openMenu(menuUrl: string): Promise<void> {
  await openBrowserAsync(menuUrl);
}
