const shared = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  setupFilesAfterEnv: ["<rootDir>/test/support/setup.ts"],
};

const screensOn = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/**/*.test.tsx"],
  setupFilesAfterEnv: [...shared.setupFilesAfterEnv, "<rootDir>/test/support/setupScreens.ts"],
});

module.exports = {
  // The first screen test of a cold run also compiles React Native.
  testTimeout: 120_000,
  projects: [
    { ...shared, displayName: "logic", testMatch: ["<rootDir>/test/**/*.test.ts"] },
    screensOn("ios"),
    screensOn("android"),
  ],
};
