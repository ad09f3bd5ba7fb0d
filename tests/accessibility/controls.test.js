import { screen } from "@testing-library/react-native";

import {
  continueToInstallStep,
  createMobileCustomerOptions,
  installProfile,
  launchApp,
  launchSignedInApp,
  launchWizard,
  openAccountLink,
  openTab,
  pressButton,
} from "../support";

async function openFromWelcome(buttonName) {
  await launchApp();
  await pressButton(buttonName);
}

async function openHome() {
  await launchSignedInApp({
    customer: { ...createMobileCustomerOptions(4.2, 5), hasSampleActivity: true },
    setup: { setupState: "needs_update", updateReason: "passwordChanged" },
    deviceState: { isLocationPrecise: false },
  });
}

async function openFromAccount(linkName) {
  await openHome();
  await openAccountLink(linkName);
}

async function openCredentialsStep() {
  await launchWizard();
  await pressButton("Continue");
  await pressButton("Continue");
}

const SCREENS = [
  ["Welcome", launchApp, "Need a hand?"],
  ["Sign-in", () => openFromWelcome("Sign in"), "Welcome back"],
  ["Request Credentials", () => openFromWelcome("I need credentials"), /^I agree/],
  ["FAQ", () => openFromWelcome("FAQ"), "What is Veranda?"],
  ["Contact", () => openFromWelcome("Contact us"), "Suggestion"],
  ["wizard step 1", launchWizard, "Step 1 of 4"],
  ["wizard step 3", openCredentialsStep, "Step 3 of 4"],
  ["wizard step 4", () => launchWizard().then(continueToInstallStep), "Step 4 of 4"],
  [
    "Setup Complete",
    () => launchWizard().then(continueToInstallStep).then(installProfile),
    "Location",
  ],
  ["Home", openHome, "84% used"],
  ["Coverage", () => openHome().then(() => openTab("Coverage")), "High coverage"],
  ["Account", () => openHome().then(() => openTab("Account")), "Redo setup"],
  ["Change Password", () => openFromAccount("Change password"), "A letter and a digit"],
  ["Connection Check", () => openFromAccount("Connection check"), "See which device"],
  ["Devices and Activity", () => openFromAccount("Devices and activity"), "Recent connections"],
];

function findHostElements(predicate) {
  return screen.root.findAll((element) => typeof element.type === "string" && predicate(element));
}

function findUnlabelledControls() {
  const pressables = findHostElements(({ props }) => Boolean(props.onClick && props.accessible));
  const inputs = findHostElements(({ type }) => type === "TextInput");

  return [
    ...pressables.filter(({ props }) => !(props.accessibilityRole ?? props.role)),
    ...[...pressables, ...inputs].filter(({ props }) => !props.accessibilityLabel),
  ].map(({ type, props }) => props.testID ?? type);
}

// A browser renders such a string, and a phone does not.
function findStringsOutsideText() {
  return findHostElements(({ type }) => type !== "Text")
    .flatMap((element) => element.children)
    .filter((child) => typeof child === "string");
}

describe.each(SCREENS)("%s", (_screenName, openScreen, expectedText) => {
  beforeEach(async () => {
    await openScreen();
    await screen.findByText(expectedText);
  });

  it("gives every control a role and a label", () => {
    expect(findUnlabelledControls()).toEqual([]);
  });

  it("renders strings only inside Text", () => {
    expect(findStringsOutsideText()).toEqual([]);
  });
});
