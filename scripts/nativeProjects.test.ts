// Generates the iOS and Android projects from the template inside the expo package. That needs no SDK or network.
import { execFile } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

import plist from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins";

const ROOT = join(__dirname, "..");
const RELEASE = {
  EXPO_PUBLIC_API_URL: "https://deals.example.edu",
  APP_ID: "edu.example.deals",
  APPLE_TEAM_ID: "ABCDE12345",
  ANDROID_MAPS_API_KEY: "the-map-key",
};

jest.setTimeout(300_000);

const folder = mkdtempSync(join(tmpdir(), "native-projects-"));
const project = join(folder, "client");
const read = (path) => readFileSync(join(project, path), "utf8");
const readPlist = (name) => plist.parse(read(`ios/StudentDeals/${name}`));

const expo = (settings, ...command) =>
  promisify(execFile)(process.execPath, [require.resolve("expo/bin/cli"), ...command], {
    cwd: project,
    env: {
      PATH: process.env.PATH,
      HOME: folder,
      CI: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      ...settings,
    },
  });

let manifest;
beforeAll(async () => {
  for (const name of ["package.json", "app.config.ts", "config.ts", "assets"])
    cpSync(join(ROOT, "client", name), join(project, name), { recursive: true });
  for (const name of ["node_modules", "client/node_modules"])
    symlinkSync(join(ROOT, name), join(folder, name));
  await expo(RELEASE, "prebuild", "--no-install");
  const manifestPath = join(project, "android/app/src/main/AndroidManifest.xml");
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath));
});
afterAll(() => rmSync(folder, { recursive: true }));

describe("iOS", () => {
  test("starts in a scene", () => {
    expect(readPlist("Info.plist").UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: "EXExpoAppSceneDelegate" }],
    });
    expect(read("ios/StudentDeals/AppDelegate.swift")).not.toContain("UIWindow(frame:");
  });

  test("has a text for each private thing that its code can reach, and no background mode", () => {
    const info = readPlist("Info.plist");
    expect(
      Object.keys(info)
        .filter((key) => key.endsWith("UsageDescription"))
        .sort(),
    ).toEqual([
      "NSCameraUsageDescription",
      "NSLocationWhenInUseUsageDescription",
      "NSMotionUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
    expect(info.UIBackgroundModes).toBeUndefined();
    expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test("claims the server's links, and not remote push", () => {
    expect(readPlist("StudentDeals.entitlements")).toEqual({
      "com.apple.developer.associated-domains": ["applinks:deals.example.edu"],
    });
  });

  test("claims no links without a team id, which a free team could not sign", async () => {
    const { stdout } = await expo({ ...RELEASE, APPLE_TEAM_ID: "" }, "config", "--json");
    expect(JSON.parse(stdout).ios).not.toHaveProperty("associatedDomains");
  });
});

describe("Android", () => {
  test("has no microphone or background location, and writes to storage only up to Android 9", () => {
    const permissions = Object.fromEntries(
      manifest["uses-permission"].map(({ $ }) => [
        $["android:name"].replace("android.permission.", ""),
        $["tools:node"] ?? $["android:maxSdkVersion"] ?? "always",
      ]),
    );
    expect(permissions).toEqual({
      ACCESS_COARSE_LOCATION: "always",
      ACCESS_FINE_LOCATION: "always",
      INTERNET: "always",
      VIBRATE: "always",
      WRITE_EXTERNAL_STORAGE: "28",
      READ_EXTERNAL_STORAGE: "remove",
      RECORD_AUDIO: "remove",
      SYSTEM_ALERT_WINDOW: "remove",
    });
  });

  test("claims the server's deal and sign-in links", () => {
    const filters = manifest.application[0].activity[0]["intent-filter"];
    const verified = filters.filter(({ $ }) => $?.["android:autoVerify"] === "true");
    expect(verified.flatMap(({ data }) => data.map(({ $ }) => $))).toEqual(
      ["/deal/", "/sign-in/link"].map((prefix) => ({
        "android:scheme": "https",
        "android:host": "deals.example.edu",
        "android:pathPrefix": prefix,
      })),
    );
  });

  test("has the map's key, and is not generated without one", async () => {
    expect(manifest.application[0]["meta-data"]).toContainEqual({
      $: { "android:name": "com.google.android.geo.API_KEY", "android:value": "the-map-key" },
    });
    await expect(
      expo({ APP_ID: RELEASE.APP_ID }, "prebuild", "--no-install", "--platform=android"),
    ).rejects.toThrow("Android needs ANDROID_MAPS_API_KEY");
  });

  test("has a map library that inserts a marker, where older ones overwrote its neighbour", () => {
    const library = join(require.resolve("react-native-maps/package.json"), "..");
    const source = readFileSync(join(library, "android/src/main/java/com/rnmaps/maps/MapView.java"), "utf8");
    expect(source).toContain("features.add(index, mapFeature)");
  });
});
