const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const shakeZod = require("./shakeZod");

const config = getDefaultConfig(__dirname);

const zodInUse = shakeZod();
config.resolver.resolveRequest = (context, name, platform) =>
  name === "zod" && !context.dev
    ? { type: "sourceFile", filePath: zodInUse }
    : context.resolveRequest(context, name, platform);

// NativeWind's default rem of 14 would draw everything smaller on phones than in the browser.
module.exports = withNativeWind(config, { input: "./global.css", inlineRem: 16 });
