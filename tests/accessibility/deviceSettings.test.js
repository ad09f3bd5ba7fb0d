import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { AccessibilityInfo, Dimensions } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  findField,
  launchApp,
  launchSignedInApp,
  openTab,
  pressButton,
  signIn,
  submitMessage,
} from "../support";

jest.mock("react-native-reanimated", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-reanimated"),
  useReducedMotion: jest.fn(() => false),
}));

async function launchSignInForm() {
  await launchApp();
  await pressButton("Sign in");
}

describe("safe areas", () => {
  beforeAll(() => useSafeAreaInsets.mockReturnValue({ top: 59, bottom: 34, left: 0, right: 0 }));

  it("keeps the header below the status bar", async () => {
    await launchSignInForm();

    expect(screen.getByTestId("common-header")).toHaveStyle({ paddingTop: 59 });
  });

  it("keeps the footer above the home indicator", async () => {
    await launchSignInForm();

    expect(screen.getByTestId("common-screen-footer")).toHaveStyle({ paddingBottom: 34 });
  });

  it("keeps the tab bar above the home indicator", async () => {
    await launchSignedInApp();

    expect(screen.getByTestId("navigation-tab-bar")).toHaveStyle({ paddingBottom: 34 });
  });
});

describe("keyboard", () => {
  it("scrolls the focused field clear of the submit button above the keyboard", async () => {
    await launchSignInForm();
    const submitButton = within(screen.getByTestId("common-screen-footer")).getByRole("button");

    fireEvent(submitButton, "layout", { nativeEvent: { layout: { height: 68 } } });

    expect(screen.getByTestId("common-screen-scroll")).toHaveProp("bottomOffset", 116);
  });

  it("submits the form with the return key of its last field", async () => {
    await launchSignInForm();

    fireEvent(await findField("Password"), "submitEditing");

    expect(await screen.findAllByText("Required")).toHaveLength(2);
  });
});

describe("screen reader announcements", () => {
  const waitForAnnouncement = (message) =>
    waitFor(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(message));

  beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

  it.each([
    ["Required", ""],
    ["No connection; try again", "password1"],
  ])("announces the error %p", async (expectedMessage, password) => {
    await launchApp({ deviceState: { isAirplaneMode: true } });

    await signIn({ username: "some.customer", password });

    await waitForAnnouncement(expectedMessage);
  });

  it("announces a toast", async () => {
    await launchApp();
    await pressButton("Contact us");

    await submitMessage("Is there a hotspot at the airport?");

    await waitForAnnouncement("Message sent");
  });
});

describe("reduced motion", () => {
  afterEach(() => useReducedMotion.mockReturnValue(false));

  it("removes a screen without a transition", async () => {
    useReducedMotion.mockReturnValue(true);
    await launchSignInForm();

    await pressButton("Back");

    expect(screen.queryByText("Welcome back", { includeHiddenElements: true })).toBeNull();
  });
});

describe("font scale", () => {
  const setFontScale = (fontScale) =>
    Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });

  it.each([
    [1, 0],
    [2, 2],
  ])("at %d× moves %d of Account's values below their titles", async (fontScale, expectedCount) => {
    setFontScale(fontScale);
    await launchSignedInApp();

    await openTab("Account");

    expect(screen.queryAllByTestId("common-row-stacked-trailing")).toHaveLength(expectedCount);
  });

  it("wraps a button's label instead of truncating it", async () => {
    setFontScale(2);
    await launchApp();

    expect(screen.getByText("I need credentials")).not.toHaveProp("numberOfLines");
  });
});
