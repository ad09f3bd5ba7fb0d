import { screen, waitFor, within } from "@testing-library/react-native";

import {
  createMobileCustomerOptions,
  CUSTOMER_WITH_USAGE,
  HOTSPOT_SSID,
  launchSignedInApp,
  waitUntilCached,
} from "../support";

describe("4. Connection notification", () => {
  it("shows the connection and posts the notification on joining a hotspot", async () => {
    const app = await launchSignedInApp();

    await app.setDeviceState({ ssid: HOTSPOT_SSID });

    expect(await screen.findByText("Connected to the network")).toBeOnTheScreen();
    await waitFor(() =>
      expect(app.getDeviceState().connectionNotification).toEqual({ ssid: "Veranda WiFi" }),
    );
  });

  it("clears the notification on leaving the hotspot", async () => {
    const app = await launchSignedInApp({ deviceState: { ssid: HOTSPOT_SSID } });
    await waitFor(() => expect(app.getDeviceState().connectionNotification).not.toBeNull());

    await app.setDeviceState({ ssid: null });

    expect(screen.getByText("Not connected")).toBeOnTheScreen();
    expect(app.getDeviceState().connectionNotification).toBeNull();
  });
});

describe("5. Hotspot usage display", () => {
  it('shows "1.4 GB" for 1,200,000,000 bytes down and 300,000,000 up', async () => {
    await launchSignedInApp({ customer: CUSTOMER_WITH_USAGE });

    const monthTotal = within(await screen.findByTestId("home-hotspot-month"));

    expect(monthTotal.getByText("1.4 GB")).toBeOnTheScreen();
  });
});

describe("6. No mobile line", () => {
  it("has no mobile card and requests no mobile usage", async () => {
    const app = await launchSignedInApp({ setup: { hasOperatorSim: true } });

    await waitUntilCached(app, "details");

    expect(screen.queryByTestId("home-mobile-card")).toBeNull();
    expect(await app.server.countRequests("/usage/mobile")).toBe(0);
  });
});

describe("7. Mobile usage warning", () => {
  it("shows 84% in amber for 4.2 GB of 5 GB", async () => {
    await launchSignedInApp({ customer: createMobileCustomerOptions(4.2, 5) });

    expect(await screen.findByText("84% used")).toBeOnTheScreen();
    expect(screen.getByTestId("common-progress-fill")).toHaveStyle({
      width: "84%",
      backgroundColor: "#f59f00",
    });
  });
});
