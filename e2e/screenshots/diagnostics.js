import { defineScreenshots } from "../support/defineScreenshots";

const OFFLINE = { deviceState: { isAirplaneMode: true } };
const HANGING_ACTIVITY = { faults: [{ type: "hang", path: "/account/activity" }] };

async function openFromAccount(app, linkName, options, expectedText) {
  await app.launchSignedIn(options);
  await app.openTab("Account");
  await app.pressButton(linkName);
  await app.waitForText(expectedText);
}

const openCheck = (app, ...rest) => openFromAccount(app, "Connection check", ...rest);
const openActivity = (app, ...rest) => openFromAccount(app, "Devices and activity", ...rest);

defineScreenshots("diagnostics", {
  "check-passed": (app) =>
    openCheck(app, { deviceState: { ssid: "Veranda WiFi" } }, "Everything looks good"),
  "check-running": (app) => openCheck(app, HANGING_ACTIVITY, "Checking your connection"),
  "check-problems": (app) =>
    openCheck(
      app,
      {
        customer: { hasSampleActivity: true },
        deviceState: { approval: "refused", isLocationPrecise: false },
      },
      "3 things to fix",
    ),
  "check-offline": (app) => openCheck(app, OFFLINE, "We couldn’t reach our server"),
  "check-ios": (app) => openCheck(app, { deviceState: { platform: "ios" } }, "No problems found"),
  activity: (app) =>
    openActivity(app, { customer: { hasSampleActivity: true } }, "Recent connections"),
  "activity-loading": (app) => openActivity(app, HANGING_ACTIVITY, "Devices and activity"),
  "activity-empty": (app) => openActivity(app, {}, "No devices yet"),
  "activity-error": (app) => openActivity(app, OFFLINE, "Couldn’t load your activity"),
  async "activity-cached"(app) {
    await openActivity(app, { customer: { hasSampleActivity: true } }, "Recent connections");
    await app.setDeviceState(OFFLINE.deviceState);
  },
});
