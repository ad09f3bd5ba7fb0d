import { screen, waitFor, within } from "@testing-library/react-native";

import {
  describeOnPlatform,
  findField,
  HOTSPOT_SSID,
  launchSignedInApp,
  NOT_SET_UP,
  openAccountLink,
  pressButton,
} from "../../../tests/support";

const OUT_OF_RANGE_POSITION = { lat: 57.62, lng: 11.8 };

function waitForChecks() {
  return waitFor(() => expect(screen.queryAllByText("Checking…")).toHaveLength(0));
}

/** The default device passes every check: it is on another Wi-Fi network, beside a hotspot. */
async function runCheck({ deviceState, ...options } = {}) {
  const app = await launchSignedInApp({
    deviceState: { ssid: "Office", ...deviceState },
    ...options,
  });
  await openAccountLink("Connection check");
  await waitForChecks();
  return app;
}

function listRemedies() {
  return screen
    .getAllByTestId(/^connection-check-/)
    .flatMap((row) => within(row).queryAllByRole("button"))
    .map((button) => button.props.accessibilityLabel);
}

it("passes on a working device", async () => {
  await runCheck();

  expect(screen.getByText("Everything looks good")).toBeOnTheScreen();
});

it("opens from the connection card", async () => {
  await launchSignedInApp({ deviceState: { ssid: HOTSPOT_SSID } });

  await pressButton(/^Connected to the network/);

  expect(screen.getByRole("header", { name: "Connection check" })).toBeOnTheScreen();
});

it("explains that a network saved by hand must be forgotten", async () => {
  await runCheck();

  expect(await screen.findByText(/In Wi-Fi settings, forget Veranda WiFi/)).toBeOnTheScreen();
});

describe("a single cause whose remedy is in the settings", () => {
  async function expectSettingsRemedy(deviceState, expectedRemedy, expectedLink) {
    const app = await runCheck({ deviceState });
    expect(listRemedies()).toEqual([expectedRemedy]);

    await pressButton(expectedRemedy);

    expect(app.getDeviceState().openedLinks).toEqual([expectedLink]);
  }

  it.each([
    [{ locationPermission: "blocked" }, "Allow location", "settings:app"],
    [{ isLocationPrecise: false }, "Allow precise location", "settings:app"],
    [{ areLocationServicesEnabled: false }, "Turn on location", "settings:location"],
    [{ notificationPermission: "blocked" }, "Allow notifications", "settings:app"],
    [{ isInternetReachable: false }, "Open Wi-Fi settings", "settings:wifi"],
  ])("for %j offers %p", expectSettingsRemedy);

  describeOnPlatform("android", () => {
    it.each([
      [{ isWifiEnabled: false }, "Turn on Wi-Fi", "settings:wifi"],
      [{ approval: "refused" }, "Open settings", "settings:wifiControl"],
    ])("for %j offers %p", expectSettingsRemedy);
  });
});

describe("a single cause whose remedy is in the app", () => {
  async function expectAppRemedy(options, expectedRemedy, expectedText) {
    await runCheck(options);
    expect(listRemedies()).toEqual([expectedRemedy]);

    await pressButton(expectedRemedy);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  }

  it.each([
    [{ setup: NOT_SET_UP }, "Set up Wi-Fi", "Step 1 of 4"],
    [
      { setup: { setupState: "needs_update", updateReason: "passwordChanged" } },
      "Reinstall the profile",
      "Step 4 of 4",
    ],
    [{ deviceState: { position: OUT_OF_RANGE_POSITION } }, "Show the hotspot", "Route"],
  ])("for %j offers %p", expectAppRemedy);

  it("leads to the device whose password the network rejected", async () => {
    const { server, customer } = await runCheck();
    const device = { ...customer, macAddress: "DA:A1:19:5E:7C:42" };
    await server.authenticateOnNetwork(device);
    await server.authenticateOnNetwork({ ...device, password: "previous1" });
    await pressButton("Check again");
    await waitFor(() => expect(listRemedies()).toEqual(["See which device"]));

    await pressButton("See which device");

    expect(await screen.findByText("This device can’t connect")).toBeOnTheScreen();
  });

  describeOnPlatform("android", () => {
    it.each([[{ deviceState: { approval: "pending" } }, "Ask Android again", "Step 4 of 4"]])(
      "for %j offers %p",
      expectAppRemedy,
    );
  });
});

describeOnPlatform("android", () => {
  it("checks again on return from the settings", async () => {
    const app = await runCheck({ deviceState: { approval: "refused" } });

    await app.resume({ approval: "approved" });

    expect(await screen.findByText("Everything looks good")).toBeOnTheScreen();
  });
});

describeOnPlatform("ios", () => {
  it("asks the user to check the Wi-Fi switch, which it cannot read", async () => {
    await runCheck({ deviceState: { isWifiEnabled: false } });

    expect(
      screen.getByText("Not on Wi-Fi. Make sure it’s on in Control Centre."),
    ).toBeOnTheScreen();
  });
});

it("opens Contact with the findings as editable text", async () => {
  await runCheck({ deviceState: { notificationPermission: "blocked" } });

  await pressButton("Send to support");

  expect(await findField("Message")).toHaveDisplayValue(
    /Notifications: Problem\. Needed to show when you’re connected/,
  );
});
