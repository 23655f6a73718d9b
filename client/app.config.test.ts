import { execFileSync } from "node:child_process";

// What the config plugins would write into the native projects.
const { ios, _internal } = JSON.parse(
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "config", "--type=introspect", "--json"], {
    cwd: __dirname,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    encoding: "utf8",
  }),
);

test("iOS asks only for the camera, photos and location while in use", () => {
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith("UsageDescription"))
      .sort(),
  ).toEqual([
    "NSCameraUsageDescription",
    "NSLocationWhenInUseUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
  expect(ios.entitlements).toEqual({});
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test("Android's manifest takes out the microphone and storage, and has no background location", () => {
  const permissions = _internal.modResults.android.manifest.manifest["uses-permission"].map(({ $ }) => $);
  const named = (isRemoved: boolean) =>
    permissions
      .filter((permission) => (permission["tools:node"] === "remove") === isRemoved)
      .map((permission) => permission["android:name"].replace("android.permission.", ""))
      .sort();
  expect(named(false)).toEqual(["ACCESS_COARSE_LOCATION", "ACCESS_FINE_LOCATION", "INTERNET", "VIBRATE"]);
  expect(named(true)).toEqual(expect.arrayContaining(["READ_EXTERNAL_STORAGE", "RECORD_AUDIO"]));
});
