import { configure } from "@testing-library/react-native";
import { setUpTests } from "react-native-reanimated";

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));

setUpTests();

// Queries wait for a real server, which hashes passwords while other test files use the CPU.
configure({ asyncUtilTimeout: 14_000 });

// Otherwise `findBy` and `waitFor` would advance fake timers ahead of the server's responses.
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = "true";

// Caused by imports in @react-navigation/stack and react-native-toast-notifications.
const LIBRARY_DEPRECATION_PATTERN = /^(InteractionManager|SafeAreaView) has been deprecated/;
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!LIBRARY_DEPRECATION_PATTERN.test(message)) printWarning(message, ...details);
};

afterEach(() => {
  jest.useRealTimers();
});
