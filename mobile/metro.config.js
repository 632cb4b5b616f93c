const { join } = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const shakeZod = require("./shakeZod");

const config = getDefaultConfig(__dirname);

/** These browser twins exist for speed, so the phone's own files can run in a browser too. */
const twinForSpeed = /\b(Appear|PhotoImage|SheetSlide|Touchable|shapes)\.web(\.tsx?)$/;

const zodInUse = shakeZod();
config.resolver.resolveRequest = (context, name, platform) => {
  if (name === "zod" && !context.dev) return { type: "sourceFile", filePath: zodInUse };
  const found = context.resolveRequest(context, name, platform);
  // Only the build for e2e/phoneFiles.spec.ts sets this.
  const isSwapped =
    process.env.PHONE_FILES && found.filePath?.startsWith(join(__dirname, "components"));
  return isSwapped ? { ...found, filePath: found.filePath.replace(twinForSpeed, "$1$2") } : found;
};

// NativeWind's default rem of 14 would draw everything smaller on phones than in the browser.
module.exports = withNativeWind(config, { input: "./global.css", inlineRem: 16 });
