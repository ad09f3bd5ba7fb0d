const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");
const accessibilityPlugin = require("eslint-plugin-react-native-a11y");
const globals = require("globals");

// Top to bottom: a layer may import only the layers below it.
const LAYERS = [
  ["app"],
  ["navigation"],
  ["scenes"],
  ["containers"],
  ["hooks"],
  ["stores"],
  ["network", "storage"],
  ["components"],
  ["theme", "i18n"],
  ["lib"],
];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const restrictedImportZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: toSourcePaths(layer),
    from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
    message: "Imports point downward; see docs/architecture.md.",
  })),
  {
    target: toSourcePaths(LAYERS.flat()),
    from: "./src/device",
    message: "Adapters are injected: use useServices().",
  },
  {
    target: ["./src", "./server/src", "./index.js"],
    from: ["./dev", "./tests", "./server/test"],
    message: "Production code must work with the development code deleted.",
  },
];

const NATIVE_DEVICE_LIBRARIES = [
  "@react-native-async-storage/async-storage",
  "@react-native-community/netinfo",
  "expo-constants",
  "expo-device",
  "expo-linking",
  "expo-location",
  "expo-notifications",
  "expo-secure-store",
  "expo-splash-screen",
  "expo-web-browser",
  "react-native-map-clustering",
  "react-native-maps",
];

module.exports = defineConfig([
  globalIgnores(["android", "ios", "**/dist", "**/.expo", "dev/.data", "**/*.d.ts"]),
  expoConfig,
  prettierConfig,
  {
    settings: { "import/resolver": { typescript: { project: "./jsconfig.json" } } },
    rules: {
      curly: ["error", "multi-line"],
      eqeqeq: "error",
      "max-lines": ["error", 250],
      "no-shadow": "error",
      "no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "prefer-const": "error",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["src/**", "server/src/**", "index.js"],
    ignores: ["**/*.test.js"],
    rules: { "import/no-restricted-paths": ["error", { zones: restrictedImportZones }] },
  },
  {
    files: ["src/**"],
    ignores: ["**/*.test.js"],
    plugins: { "react-native-a11y": accessibilityPlugin },
    rules: {
      ...accessibilityPlugin.configs.all.rules,
      // Both platforms' guidelines reserve hints for controls whose label is not enough.
      "react-native-a11y/has-accessibility-hint": "off",
      "no-console": "error",
      "react/jsx-no-literals": "error",
    },
  },
  {
    files: ["src/**"],
    ignores: ["src/device/**", "**/*.test.js"],
    rules: { "no-restricted-imports": ["error", ...NATIVE_DEVICE_LIBRARIES] },
  },
  {
    files: ["{server,dev/server,e2e,bench,scripts,plugins,.ci}/**", "**/*.config.js", "**/*.mjs"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["{src,dev}/**/*.test.js", "tests/**"],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
]);
