function projectFor(platform, options) {
  const { watchPlugins: _global, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    resolver: "react-native-worklets/jest/resolver",
    moduleNameMapper: { "\\.css$": "<rootDir>/testing/emptyModule.js", ...preset.moduleNameMapper },
    setupFilesAfterEnv: ["<rootDir>/testing/setup.ts"],
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", "(?!(@shopify/flash-list|"),
    ),
    ...options,
  };
}

module.exports = {
  projects: [
    projectFor("ios"),
    // The other tests draw nothing and never ask which system they are on.
    projectFor("android", {
      testMatch: ["**/*.test.tsx", "**/{phoneBuild,secureStorage}.test.ts"],
    }),
  ],
  globalSetup: "<rootDir>/testing/buildServer.js",
  testTimeout: 120_000,
};
