const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "@gorhom",
  "flatqueue",
  "kdbush",
  "supercluster",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["src", "dev", "tests"].map((directory) => `<rootDir>/${directory}`),
    testMatch: ["**/*.test.js", ...(platform === "ios" ? ["!**/*.android.test.js"] : [])],
    resolver: "react-native-worklets/jest/resolver.js",
    moduleNameMapper: { "^~/(.*)$": "<rootDir>/src/$1" },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
      "/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/",
    ],
    setupFiles: ["react-native-gesture-handler/jestSetup.js"],
    setupFilesAfterEnv: ["<rootDir>/tests/support/setupTests.js"],
  };
}

module.exports = {
  globalSetup: "<rootDir>/tests/support/globalSetup.js",
  globalTeardown: "<rootDir>/tests/support/globalTeardown.js",
  projects: [createProject("ios"), createProject("android")],
  testTimeout: 60_000,
};
