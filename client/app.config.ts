// Lets this file import TypeScript.
import "tsx/cjs";

import { APP_LINK_PREFIXES, DEFAULT_APP_ID } from "@student-deals/shared/rules/appLinks";
import type { ExpoConfig } from "expo/config";
import { type ConfigPlugin, withAndroidManifest, withEntitlementsPlist } from "expo/config-plugins";

import { APP_NAME, APP_SCHEME, palette } from "./config";

const applicationId = process.env.APP_ID ?? DEFAULT_APP_ID;
const appleTeamId = process.env.APPLE_TEAM_ID;
const mapKey = process.env.ANDROID_MAPS_API_KEY;
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
/** The server whose links open the app. Both systems verify it, and only over https. */
const linkHost = apiUrl?.startsWith("https://") ? new URL(apiUrl).hostname : null;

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
    // Only on request, since a free Apple team can't sign this entitlement.
    ...(appleTeamId && linkHost && { appleTeamId, associatedDomains: [`applinks:${linkHost}`] }),
    // Plain http reaches only a server on the local network.
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: applicationId,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: palette.brand },
    // The system photo picker needs no storage permission.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
    ...(linkHost && {
      intentFilters: [
        {
          action: "VIEW",
          autoVerify: true,
          category: ["BROWSABLE", "DEFAULT"],
          data: APP_LINK_PREFIXES.map((pathPrefix) => ({ scheme: "https", host: linkHost, pathPrefix })),
        },
      ],
    }),
  },
  web: { output: "single", favicon: "./assets/favicon.png", themeColor: palette.brand },
  experiments: { reactCompiler: true },
  plugins: [
    // An app built with the iOS 27 SDK does not launch without the scene life cycle.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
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
        // The library links motion code, so the App Store wants a text for it.
        motionUsagePermission: "This app does not use your motion or fitness activity.",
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
    ["react-native-maps", { androidGoogleMapsApiKey: mapKey }],
    "@react-native-community/datetimepicker",
    "expo-web-browser",
  ],
};

// expo-notifications always asks for remote push. Local notices don't need it, and a free Apple team can't sign it.
const withoutRemotePush: ConfigPlugin = (app) =>
  withEntitlementsPlist(app, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });

// The picker's camera needs to write to storage up to Android 9, and no later.
const withStorageForOldCameras: ConfigPlugin = (app) =>
  withAndroidManifest(app, (mod) => {
    for (const { $ } of mod.modResults.manifest["uses-permission"] ?? []) {
      if ($["android:name"] === "android.permission.WRITE_EXTERNAL_STORAGE")
        Object.assign($, { "android:maxSdkVersion": "28", "tools:replace": "android:maxSdkVersion" });
    }
    return mod;
  });

// Google's map stops an app that has no key, and the map is the first screen. Only Android's project needs one.
const withRequiredMapKey: ConfigPlugin = (app) =>
  withAndroidManifest(app, (mod) => {
    if (mapKey) return mod;
    throw new Error("Android needs ANDROID_MAPS_API_KEY. Set it, then run `npx expo prebuild --clean`.");
  });

export default withRequiredMapKey(withStorageForOldCameras(withoutRemotePush(config)));
