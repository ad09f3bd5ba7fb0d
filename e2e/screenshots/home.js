import { createMobileCustomerOptions, HOTSPOT_SSID } from "../../tests/support/fixtures";
import { defineScreenshots } from "../support/defineScreenshots";

const ON_HOTSPOT = { ssid: HOTSPOT_SSID };

function createCustomerOptions(usedGigabytes, allowanceGigabytes = 5) {
  return {
    ...createMobileCustomerOptions(usedGigabytes, allowanceGigabytes),
    hasSampleActivity: true,
  };
}

async function openHome(app, options) {
  await app.launchSignedIn({ customer: createCustomerOptions(4.2), ...options });
  await app.waitForText("Updated just now");
}

defineScreenshots("home", {
  async connected(app) {
    await openHome(app);
    await app.setDeviceState(ON_HOTSPOT);
    await app.waitForText("Nearest hotspot");
  },
  async loading(app) {
    const paths = ["/networks", "/usage/hotspot", "/usage/mobile"];
    await app.launchSignedIn({
      customer: { hasMobileLine: true },
      deviceState: ON_HOTSPOT,
      faults: paths.map((path) => ({ type: "hang", path })),
    });
    await app.waitForText("Mobile data");
  },
  "not-connected-mobile-normal": (app) =>
    openHome(app, {
      customer: createCustomerOptions(1.3),
      deviceState: { ssid: "A very long home network name 5G" },
    }),
  "no-permission-mobile-full": (app) =>
    openHome(app, {
      customer: createCustomerOptions(5.4),
      deviceState: { locationPermission: "requestable" },
    }),
  "approximate-no-allowance": (app) =>
    openHome(app, {
      customer: createCustomerOptions(112.4, null),
      deviceState: { isLocationPrecise: false },
    }),
  "location-off-no-figures": (app) =>
    openHome(app, {
      customer: { hasMobileLine: true },
      deviceState: { areLocationServicesEnabled: false },
    }),
  "no-usage-setup-unfinished": (app) =>
    openHome(app, { customer: {}, setup: { setupState: "in_progress", installedProfile: null } }),
  async "cached-needs-update"(app) {
    await openHome(app, { setup: { setupState: "needs_update", updateReason: "passwordChanged" } });
    await app.waitForText("84% used");
    await app.setDeviceState({ isAirplaneMode: true });
    await app.waitForText("Last updated");
  },
  async "error-without-cache"(app) {
    await app.launchSignedIn({ deviceState: { isAirplaneMode: true } });
    await app.waitForText("Couldn’t load your usage");
  },
  async "connected-no-internet"(app) {
    await openHome(app, { customer: { hasSampleActivity: true } });
    await app.setDeviceState({ ...ON_HOTSPOT, isInternetReachable: false });
    await app.waitForText("Connected, no internet");
  },
});
