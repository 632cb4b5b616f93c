import { execSync } from "node:child_process";

import { extractExpoPathFromURL } from "expo-router/build/fork/extractPathFromURL";
import { Platform } from "react-native";

import { redirectSystemPath } from "@/app/+native-intent";

const askedFor = {
  ios: ({ infoPlist }) => Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription")),
  android: ({ manifest }) =>
    manifest.manifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"].replace("android.permission.", "")),
};

const allowed = {
  ios: [
    "NSCameraUsageDescription",
    // The development client's. Its build phase takes it out of a release.
    "NSLocalNetworkUsageDescription",
    "NSLocationWhenInUseUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ],
  // CAMERA joins these from the image picker's own manifest. Storage is for photos up to Android 12.
  android: [
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "INTERNET",
    // For the chime. Android grants it without asking.
    "MODIFY_AUDIO_SETTINGS",
    "READ_EXTERNAL_STORAGE",
    "WRITE_EXTERNAL_STORAGE",
  ],
};

test("a build asks for the camera, photos and the location while in use, and no more", () => {
  const config = execSync("npx expo config --type introspect --json", {
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  const project = JSON.parse(config)._internal.modResults[Platform.OS];
  expect(askedFor[Platform.OS](project).sort()).toEqual(allowed[Platform.OS]);
});

test.each([
  ["storestamp://w#l.token", "w#l.token"],
  ["storestamp:///c#l.token", "c#l.token"],
  ["storestamp://store/1?scan=1", "store/1?scan=1"],
])("%s reaches the router as %s", (path, route) => {
  expect(extractExpoPathFromURL([], redirectSystemPath({ path }))).toBe(route);
});
