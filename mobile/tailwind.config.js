const { colors } = require("./constants/colors.ts");

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ["./{app,components,constants}/**/*.{ts,tsx}"],
  presets: [require("nativewind/preset")],
  // The app is light only. Under "media", NativeWind throws when Expo sets the scheme in a browser.
  darkMode: "class",
  theme: { extend: { colors } },
};
