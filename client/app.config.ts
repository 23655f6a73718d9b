// Lets this file import TypeScript.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";
import { withEntitlementsPlist } from "expo/config-plugins";

import { APP_NAME, APP_SCHEME, palette } from "./config";

const applicationId = process.env.APP_ID ?? "org.studentdeals.app";

const config: ExpoConfig = {
  name: APP_NAME,
  slug: "student-deals",
  version: "1.0.0",
  // Google's sign-in returns to the application id.
  scheme: [APP_SCHEME, applicationId],
  orientation: "portrait",
  userInterfaceStyle: "light",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    // Plain http reaches only a server on the local network.
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: applicationId,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: palette.brand },
    // The system photo picker needs no storage permission.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  web: { output: "single", favicon: "./assets/favicon.png", themeColor: palette.brand },
  experiments: { reactCompiler: true },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 160, backgroundColor: palette.brand },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Your location finds the deals near you. It is never stored with your account.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: "The camera takes a photo of the deal that you post.",
        photosPermission: "Choose a photo of the deal that you post.",
        microphonePermission: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    ["react-native-maps", { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_API_KEY }],
    "@react-native-community/datetimepicker",
    "expo-web-browser",
  ],
};

// expo-notifications always asks for remote push. Local notices don't need it, and a free Apple team can't sign it.
export default withEntitlementsPlist(config, (withEntitlements) => {
  delete withEntitlements.modResults["aps-environment"];
  return withEntitlements;
});
