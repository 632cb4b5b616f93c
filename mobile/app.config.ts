import appLinkPaths from "@store-stamp/contract/appLinkPaths.json";
import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const applicationId = "app.storestamp";

/** The operator's own key. Without one, Android draws stores on an outline of Korea. */
const androidGoogleMapsApiKey = process.env.ANDROID_MAPS_KEY;

/** The host of the server's `PUBLIC_URL`. Without it, links open in the browser. */
const linkHost = process.env.APP_LINKS_HOST;
if (linkHost && !/^[a-z\d-]+(\.[a-z\d-]+)+$/.test(linkHost))
  throw new Error("APP_LINKS_HOST must be a host name in lower case, such as shop.example");

const linkFilter = {
  action: "VIEW",
  autoVerify: true,
  category: ["BROWSABLE", "DEFAULT"],
  data: appLinkPaths.map((path) => ({
    scheme: "https",
    host: linkHost,
    ...(path.endsWith("*") ? { pathPrefix: path.slice(0, -1) } : { path }),
  })),
};

/** The app's name, and why iOS is asked for each permission. */
const systemTexts = {
  ko: {
    CFBundleDisplayName: "스토어 스탬프",
    NSCameraUsageDescription: "리뷰와 매장 사진을 찍을 때 카메라를 사용해요.",
    NSPhotoLibraryUsageDescription: "리뷰와 매장 사진을 고를 때 사진 보관함을 사용해요.",
    NSLocationWhenInUseUsageDescription: "가까운 매장과 쿠폰을 찾을 때 위치를 사용해요.",
  },
  en: {
    CFBundleDisplayName: "Store Stamp",
    NSCameraUsageDescription: "The camera is used to take review and store photos.",
    NSPhotoLibraryUsageDescription: "Your library is used to choose review and store photos.",
    NSLocationWhenInUseUsageDescription: "Your location is used to find nearby stores and coupons.",
  },
};

const config: ExpoConfig = {
  name: "Store Stamp",
  slug: "store-stamp",
  scheme: "storestamp",
  version,
  userInterfaceStyle: "light",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: applicationId,
    intentFilters: linkHost ? [linkFilter] : undefined,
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
  web: { output: "single", lang: "ko" },
  locales: {
    ko: { ios: systemTexts.ko, android: { app_name: systemTexts.ko.CFBundleDisplayName } },
    en: { ios: systemTexts.en },
  },
  plugins: [
    ["expo-router", { asyncRoutes: { web: true, default: false }, sitemap: false }],
    ["react-native-maps", { androidGoogleMapsApiKey }],
    ["expo-splash-screen", { image: "./assets/mark.png", imageWidth: 120 }],
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ["expo-localization", { supportedLocales: ["ko", "en"] }],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    [
      "expo-image-picker",
      {
        cameraPermission: systemTexts.en.NSCameraUsageDescription,
        photosPermission: systemTexts.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: systemTexts.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
  extra: { hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
  experiments: { typedRoutes: true },
};

export default config;
