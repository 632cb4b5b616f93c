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

function projectWith(settings) {
  const config = execSync("npx expo config --type introspect --json", {
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...settings },
  });
  return JSON.parse(config)._internal.modResults[Platform.OS];
}

const claimedBy = {
  ios: ({ entitlements }) => entitlements["com.apple.developer.associated-domains"] ?? [],
  android: ({ manifest }) =>
    manifest.manifest.application[0].activity[0]["intent-filter"]
      .filter(({ $ }) => $?.["android:autoVerify"] === "true")
      .flatMap(({ data }) => data)
      .map(({ $ }) => {
        const path = $["android:path"] ?? `${$["android:pathPrefix"]}…`;
        return `${$["android:scheme"]}://${$["android:host"]}${path}`;
      }),
};

test("a build asks for the camera, photos and the location while in use, and no more", () => {
  const project = projectWith({ APP_LINKS_HOST: "" });
  expect(askedFor[Platform.OS](project).sort()).toEqual(allowed[Platform.OS]);
  expect(claimedBy[Platform.OS](project)).toEqual([]);
});

test("a build claims the links of the host that it is given", () => {
  const paths = ["/w", "/c", "/pair", "/wait/…", "/store/…", "/orders/…"];
  expect(claimedBy[Platform.OS](projectWith({ APP_LINKS_HOST: "shop.example" }))).toEqual(
    Platform.select({
      ios: ["applinks:shop.example"],
      android: paths.map((path) => `https://shop.example${path}`),
    }),
  );
});

test("an address in place of that host stops the build", () => {
  const env = jest.replaceProperty(process, "env", { APP_LINKS_HOST: "https://shop.example" });
  expect(() => jest.requireActual("@/app.config")).toThrow(/^APP_LINKS_HOST must/);
  env.restore();
});

test.each([
  ["storestamp://w#l.token", "w#l.token"],
  ["storestamp:///c#l.token", "c#l.token"],
  ["storestamp://store/1?scan=1", "store/1?scan=1"],
  ["https://shop.example/w#l.token", "w#l.token"],
  ["https://shop.example/store/1?from=qr", "store/1?from=qr"],
])("%s reaches the router as %s", (path, route) => {
  expect(extractExpoPathFromURL([], redirectSystemPath({ path }))).toBe(route);
});
