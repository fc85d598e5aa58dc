// The workers inherit this, which makes the expected dates independent of the machine.
process.env.TZ = "UTC";

// These packages give React Native untranspiled source or ES modules.
const TRANSFORMED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@marceloterreiro",
  "@reduxjs",
  "@shopify",
  "@tanstack",
  "image-dimensions",
  "immer",
  "react-redux",
  "standard-navigation",
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/tests/native"],
    testMatch: ["**/*.test.tsx", `**/*.test.${platform}.tsx`],
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: [
      "react-native-gesture-handler/jestSetup",
      "<rootDir>/tests/native/support/reportError.js",
    ],
    setupFilesAfterEnv: [
      "<rootDir>/tests/native/support/nativeLibraries.ts",
      "<rootDir>/tests/native/support/setup.ts",
    ],
    transform: {
      "\\.[jt]sx?$": [
        "babel-jest",
        {
          caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true },
          plugins: ["./tests/native/support/requireContextPlugin.js"],
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  // The first test of a cold run includes transforming React Native.
  testTimeout: 300_000,
};
