import { screen } from "@testing-library/react-native";

import {
  fillField,
  launchApp,
  launchSignedInApp,
  openAccountLink,
  pressButton,
  submitMessage,
  submitPasswordChange,
  waitUntilCached,
} from "../support";

describe("9. Password change", () => {
  it("shows the mismatch error for a different confirmation", async () => {
    const { customer } = await launchSignedInApp();
    await openAccountLink("Change password");

    await submitPasswordChange(customer.password, "abc12345", "abc12346");

    expect(await screen.findByText("Passwords don’t match")).toBeOnTheScreen();
  });

  it("succeeds, and Home asks for the profile to be reinstalled", async () => {
    const { customer } = await launchSignedInApp();
    await openAccountLink("Change password");

    await submitPasswordChange(customer.password, "abc12345");
    await screen.findByText("Password changed");
    await pressButton("Not now");

    expect(await screen.findByText("Reinstall your Wi-Fi profile")).toBeOnTheScreen();
  });
});

describe("10. Offline contact", () => {
  it("queues a message in airplane mode and sends it on reconnection", async () => {
    const app = await launchApp({ deviceState: { isAirplaneMode: true } });
    await pressButton("Contact us");
    await submitMessage("Is there a hotspot at the airport?");
    expect(await screen.findByText("Queued")).toBeOnTheScreen();

    await app.setDeviceState({ isAirplaneMode: false });

    expect(await screen.findByText("Sent")).toBeOnTheScreen();
  });
});

describe("11. Offline FAQ", () => {
  async function reopenFaqOffline() {
    const app = await launchApp();
    await pressButton("FAQ");
    await waitUntilCached(app, "faq");
    await app.relaunch({ isAirplaneMode: true });
    await pressButton("FAQ");
  }

  it("still shows the questions", async () => {
    await reopenFaqOffline();

    expect(screen.getByText("Is the network secure?")).toBeOnTheScreen();
  });

  it("still searches them", async () => {
    await reopenFaqOffline();

    await fillField("Search questions", "encrypt");

    expect(screen.getByText("Is the network secure?")).toBeOnTheScreen();
    expect(screen.queryByText("What is Veranda?")).toBeNull();
  });
});
