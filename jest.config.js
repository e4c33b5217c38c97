const shared = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  setupFilesAfterEnv: ["<rootDir>/test/support/setup.ts"],
};

const screensOn = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  // The app's own code goes through React Compiler, as it does in a release.
  transform: {
    "^(?!.*node_modules).*[/\\\\]src[/\\\\].*\\.tsx?$": [
      "babel-jest",
      { caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true } },
    ],
  },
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
