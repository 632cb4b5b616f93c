const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const shakeZod = require("./shakeZod");

const config = getDefaultConfig(__dirname);

const zodInUse = shakeZod();
config.resolver.resolveRequest = (context, name, platform) => {
  if (name === "zod" && !context.dev) return { type: "sourceFile", filePath: zodInUse };
  return context.resolveRequest(context, name, platform);
};

// NativeWind's default rem of 14 would draw everything smaller on phones than in the browser.
module.exports = withNativeWind(config, { input: "./global.css", inlineRem: 16 });
