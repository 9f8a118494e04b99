const projectFor = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ["<rootDir>/tests/*.test.{ts,tsx}"],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/tests/support/network.ts", "<rootDir>/tests/support/phone.ts"],
  moduleNameMapper: { "^ws$": require.resolve("ws") },
  transformIgnorePatterns: [
    "node_modules/(?!((jest-)?react-native|@react-native|expo|@expo|@react-navigation|@sentry/react-native|standard-navigation))",
  ],
});

module.exports = {
  projects: ["ios", "android"].map(projectFor),
  globalSetup: "<rootDir>/tests/support/start-server.mjs",
  globalTeardown: "<rootDir>/tests/support/stop-server.mjs",
  testTimeout: 120_000,
  // The app's own timers, such as the query cache's, outlive a test.
  forceExit: true,
};
