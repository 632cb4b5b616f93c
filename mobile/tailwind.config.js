const { colors } = require("./constants/colors.ts");

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ["./{app,boot,components,constants}/**/*.{ts,tsx}"],
  presets: [require("nativewind/preset")],
  // The app is light only. Under "media", NativeWind throws when Expo sets the scheme in a browser.
  darkMode: "class",
  theme: {
    extend: {
      colors,
      keyframes: { rise: { from: { transform: "translateY(100%)" } } },
      animation: { rise: "rise 250ms cubic-bezier(0.2, 0.8, 0.3, 1)" },
    },
  },
};
