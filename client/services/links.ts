import type { Restaurant } from "@student-deals/shared/contracts/shapes";
import { openURL } from "expo-linking";
import { openBrowserAsync } from "expo-web-browser";
import { Linking, Platform } from "react-native";

import { isAppleBrowser } from "./browser";

/**
 * Shows the restaurant by name at its position, a tap from the route. No maps app takes a name along with a
 * route's coordinates, and a name alone can lead to another branch. Only that app learns where the student is.
 */
export async function openDirections({ name, lat, lng }: Restaurant): Promise<void> {
  const apple = `https://maps.apple.com/?ll=${lat},${lng}&q=${encodeURIComponent(name)}`;
  // Android's form for a labelled point. A bracket in the name would end the label.
  const labelled = `${lat},${lng}(${encodeURIComponent(name.replace(/[()]/g, ""))})`;
  const google = `https://www.google.com/maps?q=${labelled}`;

  // On the web, expo-linking would leave this page, where React Native's opens a new tab.
  if (Platform.OS === "web") await Linking.openURL(isAppleBrowser() ? apple : google);
  else if (Platform.OS === "ios") await openURL(apple);
  // It fails on a phone with no maps app.
  else await openURL(`geo:0,0?q=${labelled}`).catch(() => openURL(google));
}

export async function openWebPage(url: string): Promise<void> {
  await openBrowserAsync(url);
}
