function projectFor(platform) {
  const { watchPlugins: _global, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    resolver: "react-native-worklets/jest/resolver",
    moduleNameMapper: { "\\.css$": "<rootDir>/testing/emptyModule.js", ...preset.moduleNameMapper },
    setupFilesAfterEnv: ["<rootDir>/testing/setup.ts"],
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", "(?!(@shopify/flash-list|"),
    ),
  };
}

module.exports = {
  projects: ["ios", "android"].map(projectFor),
  globalSetup: "<rootDir>/testing/buildServer.js",
  testTimeout: 120_000,
};
