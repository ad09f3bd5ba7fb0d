import { screen } from "@testing-library/react-native";

import {
  createDevServerClient,
  describeOnPlatform,
  fillField,
  getStoredSetupState,
  installProfile,
  launchSignedInApp,
  openAccountLink,
  pressButton,
  submitPasswordChange,
  submitSignInForm,
  waitUntilCached,
} from "../support";

const LOST_RESPONSE = { type: "dropResponse", path: "/account/password" };

async function changePasswordWithFaults(...faults) {
  const app = await launchSignedInApp();
  await waitUntilCached(app, "details");
  await openAccountLink("Change password");
  await app.server.setFaults(...faults);
  await submitPasswordChange(app.customer.password, "abc12345");
  return app;
}

describe("a password change on a dropping connection", () => {
  it("is never repeated", async () => {
    const app = await changePasswordWithFaults({ type: "dropRequest", path: "/account/password" });

    await screen.findByText("No connection; try again");

    expect(await app.server.countRequests("/account/password")).toBe(1);
  });

  it("ends in needs_update when only its response is lost", async () => {
    const app = await changePasswordWithFaults(LOST_RESPONSE);

    await screen.findByText("Password changed");

    expect(getStoredSetupState(app)).toBe("needs_update");
  });

  it("succeeds when the platform resends it and reports only the second response", async () => {
    const { httpConfig } = createDevServerClient();
    async function sendPostTwice(config) {
      if (config.method === "post") await httpConfig.adapter(config);
      return httpConfig.adapter(config);
    }
    const { customer } = await launchSignedInApp({
      services: { httpConfig: { ...httpConfig, adapter: sendPostTwice } },
    });
    await openAccountLink("Change password");

    await submitPasswordChange(customer.password, "abc12345");

    expect(await screen.findByText("Password changed")).toBeOnTheScreen();
  });

  it("ends in needs_update on the next resume when the connection stays down", async () => {
    const app = await changePasswordWithFaults(
      LOST_RESPONSE,
      { type: "delay", path: "/account", delayMs: 1, count: 1 },
      { type: "dropRequest" },
    );
    await screen.findByText("The connection dropped");
    await app.server.setFaults();

    await app.resume();
    await pressButton("Back");

    expect(await screen.findByText("Needs update")).toBeOnTheScreen();
  });
});

describe("a stale profile", () => {
  it("is detected after a password change on another device", async () => {
    const app = await launchSignedInApp();
    await app.server.changePassword(app.customer, "abc12345");

    await app.resume();
    await submitSignInForm({ ...app.customer, password: "abc12345" });

    expect(await screen.findByText("Your password has changed.")).toBeOnTheScreen();
  });

  it("is detected on resume after the network settings change", async () => {
    const app = await launchSignedInApp();
    await waitUntilCached(app, "networks");
    await app.server.setFaults({
      type: "respond",
      path: "/networks",
      status: 200,
      body: { items: [], profileVersion: "new-ca" },
    });

    await app.resume();

    expect(await screen.findByText("Our network settings have changed.")).toBeOnTheScreen();
  });

  it("is replaced from the Home banner, which asks for the password", async () => {
    const app = await launchSignedInApp({
      setup: { setupState: "needs_update", updateReason: "passwordChanged" },
    });

    await pressButton("Reinstall");
    await fillField("Password", app.customer.password);
    await installProfile();

    expect(getStoredSetupState(app)).toBe("configured");
  });

  it("is not reported again after the reinstallation that follows a password change", async () => {
    await changePasswordWithFaults();
    await installProfile();
    await pressButton("Go to Home");

    await openAccountLink("Connection check");
    await screen.findByText("No recent rejections");

    expect(screen.getByText("Installed and up to date")).toBeOnTheScreen();
  });

  describeOnPlatform("android", () => {
    it("is detected offline when the suggestion no longer exists", async () => {
      const app = await launchSignedInApp();

      await app.resume({ installedProfile: null, isAirplaneMode: true });

      expect(await screen.findByText("It’s no longer on this device.")).toBeOnTheScreen();
    });
  });
});
