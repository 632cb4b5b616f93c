const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const { shakePackages, shakeZod } = require("./bundling/shake");
const subsetIcons = require("./bundling/subsetIcons");

const shakenForBrowser = [
  "@tanstack/query-async-storage-persister",
  "@tanstack/react-query",
  "@tanstack/react-query-persist-client",
  "axios",
  "i18next",
  "react-i18next",
  "zustand/middleware",
];

/** The router loads react-native-web's whole index. The app's own imports bypass it, and still work. */
const unusedInIndex =
  /\/exports\/(Button|CheckBox|FlatList|PanResponder|Picker|ProgressBar|SectionList|Touchable|TouchableHighlight|VirtualizedList)$/;

const file = (filePath) => ({ type: "sourceFile", filePath });

async function configure() {
  const zodInUse = shakeZod();
  const packagesInUse = shakePackages(shakenForBrowser);
  const browserIcons = await subsetIcons("woff2");
  const phoneIcons = await subsetIcons("ttf");

  const config = getDefaultConfig(__dirname);
  config.resolver.assetExts.push("woff2");
  config.resolver.resolveRequest = (context, name, platform) => {
    if (context.dev) return context.resolveRequest(context, name, platform);
    if (name === "zod") return file(zodInUse);
    if (platform === "web" && shakenForBrowser.includes(name)) return file(packagesInUse);
    if (unusedInIndex.test(name) && /react-native-web.dist/.test(context.originModulePath))
      return file(require.resolve("./bundling/leftOut"));

    const found = context.resolveRequest(context, name, platform);
    const iconsInUse = platform === "web" ? browserIcons : phoneIcons;
    const icons = iconsInUse[found.filePath ?? found.filePaths?.[0]];
    return icons ? file(icons) : found;
  };

  // NativeWind's default rem of 14 would draw everything smaller on phones than in the browser.
  return withNativeWind(config, { input: "./global.css", inlineRem: 16 });
}

module.exports = configure();
