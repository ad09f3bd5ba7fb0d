import { screen } from "@testing-library/react-native";

import {
  describeOnPlatform,
  getStoredSetupState,
  launchSignedInApp,
  NOT_SET_UP,
  openAccountLink,
  openTab,
  pressDialogButton,
} from "../../../tests/support";

it("shows the username, email, SIM flag and version", async () => {
  const { customer } = await launchSignedInApp({ customer: { hasMobileLine: true } });

  await openTab("Account");

  expect(await screen.findByText(customer.email)).toBeOnTheScreen();
  expect(screen.getByText(customer.username)).toBeOnTheScreen();
  expect(screen.getByText("Yes")).toBeOnTheScreen();
  expect(screen.getByText(/^Veranda \d+\.\d+\.\d+$/)).toBeOnTheScreen();
});

it.each([
  ["Configured", {}],
  ["Not set up", NOT_SET_UP],
  ["Unfinished", { ...NOT_SET_UP, setupState: "in_progress" }],
  ["Needs update", { setupState: "needs_update", updateReason: "passwordChanged" }],
])("shows the setup state %p", async (expectedLabel, setup) => {
  await launchSignedInApp({ setup });

  await openTab("Account");

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

it("says before signing out that the profile stays", async () => {
  await launchSignedInApp();

  await openAccountLink("Sign out");

  expect(await screen.findByText(/The Wi-Fi profile stays installed/)).toBeOnTheScreen();
});

describe("Remove from this device", () => {
  async function openRemovalDialog() {
    const app = await launchSignedInApp();
    await openAccountLink("Remove from this device");
    return app;
  }

  it("stays on Account with setupState none", async () => {
    const app = await openRemovalDialog();

    await pressDialogButton(/remove/i);

    expect(screen.getByRole("tab", { name: "Account" })).toBeSelected();
    expect(getStoredSetupState(app)).toBe("none");
  });

  it("changes nothing when cancelled", async () => {
    const app = await openRemovalDialog();

    await pressDialogButton("Cancel");

    expect(getStoredSetupState(app)).toBe("configured");
  });

  describeOnPlatform("android", () => {
    it("removes the suggestion", async () => {
      const app = await openRemovalDialog();

      await pressDialogButton("Remove");

      expect(app.getDeviceState().installedProfile).toBeNull();
    });

    it("stays configured when Android fails to remove the suggestion", async () => {
      const app = await openRemovalDialog();
      jest.spyOn(app.services.profileInstaller, "remove").mockRejectedValue(new Error("Status 1"));

      await pressDialogButton("Remove");

      expect(await screen.findByText(/couldn’t be removed/)).toBeOnTheScreen();
      expect(getStoredSetupState(app)).toBe("configured");
    });
  });

  describeOnPlatform("ios", () => {
    it("shows the steps in Settings", async () => {
      await openRemovalDialog();

      expect(await screen.findByText("Tap VPN & Device Management")).toBeOnTheScreen();
    });
  });
});
