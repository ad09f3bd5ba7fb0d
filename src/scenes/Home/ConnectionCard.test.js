import { screen, waitFor } from "@testing-library/react-native";

import { HOTSPOT_SSID, launchSignedInApp, pressButton } from "../../../tests/support";

const launchOnHotspot = (deviceState) =>
  launchSignedInApp({ deviceState: { ssid: HOTSPOT_SSID, ...deviceState } });

describe("connection card", () => {
  it("names another Wi-Fi network", async () => {
    await launchSignedInApp({ deviceState: { ssid: "Office" } });

    expect(
      await screen.findByRole("button", { name: "Not connected, You’re on Office" }),
    ).toBeOnTheScreen();
  });

  it("shows the time of a connection that the app saw begin", async () => {
    const app = await launchSignedInApp();
    await screen.findByText("Not connected");

    await app.setDeviceState({ ssid: HOTSPOT_SSID });

    expect(await screen.findByText(/^Veranda WiFi · since \d+:\d\d$/)).toBeOnTheScreen();
  });

  it("reads the SSID after the permission is granted", async () => {
    await launchOnHotspot({ locationPermission: "requestable" });

    await pressButton("Allow");

    expect(await screen.findByText("Connected to the network")).toBeOnTheScreen();
  });

  it("shows no time for a connection that began while the app was suspended", async () => {
    const app = await launchSignedInApp();
    await screen.findByText("Not connected");

    await app.resume({ ssid: HOTSPOT_SSID });

    expect(await screen.findByText("Veranda WiFi")).toBeOnTheScreen();
  });

  it.each([
    [{ locationPermission: "blocked" }, "Allow", "settings:app"],
    [{ isLocationPrecise: false }, "Settings", "settings:app"],
    [{ areLocationServicesEnabled: false }, "Turn on", "settings:location"],
  ])("offers a remedy for %j", async (deviceState, buttonName, expectedLink) => {
    const app = await launchOnHotspot(deviceState);

    await pressButton(buttonName);

    expect(app.getDeviceState().openedLinks).toEqual([expectedLink]);
  });

  it("reads the SSID again on resume", async () => {
    const app = await launchOnHotspot({ isLocationPrecise: false });
    await screen.findByText("Status unknown");

    await app.resume({ isLocationPrecise: true });

    expect(await screen.findByText("Connected to the network")).toBeOnTheScreen();
  });

  it("posts the notification once its permission is granted in the settings", async () => {
    const app = await launchOnHotspot({ notificationPermission: "blocked" });
    await screen.findByText("Connected to the network");

    await app.resume({ notificationPermission: "granted" });

    await waitFor(() =>
      expect(app.getDeviceState().connectionNotification).toEqual({ ssid: "Veranda WiFi" }),
    );
  });

  it.each([{ isInternetReachable: false }, { isUsingCellularFallback: true }])(
    'leads from "Connected, no internet" to the check for %j',
    async (deviceState) => {
      const app = await launchOnHotspot({ platform: "android" });
      await screen.findByText("Connected to the network");
      await app.setDeviceState(deviceState);
      expect(screen.getByText("Connected, no internet")).toBeOnTheScreen();

      await pressButton("Check");

      expect(await screen.findByText(/^This Wi-Fi has no internet/)).toBeOnTheScreen();
    },
  );
});
