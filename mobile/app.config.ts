import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const applicationId = "app.storestamp";

const config: ExpoConfig = {
  name: "Store Stamp",
  slug: "store-stamp",
  scheme: "storestamp",
  version,
  userInterfaceStyle: "light",
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: applicationId, supportsTablet: true },
  android: {
    package: applicationId,
    adaptiveIcon: {
      foregroundImage: "./assets/icon-foreground.png",
      backgroundImage: "./assets/icon-background.png",
    },
    // A backup would carry the offline copy of a user's cards to another device.
    allowBackup: false,
    blockedPermissions: [
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.VIBRATE",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
    ],
  },
  web: { output: "single", lang: "ko", favicon: "./assets/mark.png" },
  plugins: [
    ["expo-router", { asyncRoutes: { web: true, default: false }, sitemap: false }],
    ["expo-splash-screen", { image: "./assets/mark.png", imageWidth: 120 }],
    ["expo-localization", { supportedLocales: ["ko", "en"] }],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    [
      "expo-image-picker",
      {
        cameraPermission: "리뷰와 매장 사진을 찍을 때 카메라를 사용해요.",
        photosPermission: "리뷰와 매장 사진을 고를 때 사진 보관함을 사용해요.",
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: "가까운 매장과 쿠폰을 찾을 때 위치를 사용해요.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
  experiments: { typedRoutes: true },
};

export default config;
