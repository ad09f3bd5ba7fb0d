import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import {
  continueToInstallStep,
  createDevServerClient,
  describeOnPlatform,
  getStoredSetupState,
  installProfile,
  launchWizard,
  pressButton,
  pressInstallButton,
} from "../../../tests/support";

async function launchInstallStep(deviceState) {
  const app = await launchWizard({ deviceState });
  await continueToInstallStep();
  return app;
}

function startInstallation() {
  fireEvent.press(screen.getByRole("button", { name: /^(Install|Download) profile$/ }));
}

async function attemptInstallation(deviceState) {
  const app = await launchInstallStep(deviceState);
  await pressInstallButton();
  return app;
}

it("gives the installer the credentials and the server's identity", async () => {
  const app = await launchInstallStep();

  await installProfile();

  expect(app.getDeviceState().installedProfile).toMatchObject({
    ssids: ["Veranda WiFi"],
    username: app.customer.username,
    password: app.customer.password,
    serverName: "radius.example.com",
    caCertificates: [expect.stringContaining("BEGIN CERTIFICATE")],
  });
});

it("shows an error when offline", async () => {
  const app = await launchInstallStep();
  await app.setDeviceState({ isAirplaneMode: true });

  await pressInstallButton();

  expect(await screen.findByText("No connection; try again")).toBeOnTheScreen();
});

it("installs nothing if the user leaves before the profile arrives", async () => {
  const server = createDevServerClient();
  const adapter = jest.fn(server.httpConfig.adapter);
  const app = await launchWizard({
    server,
    services: { httpConfig: { ...server.httpConfig, adapter } },
  });
  await continueToInstallStep();
  let sendResponse;
  adapter.mockImplementationOnce(async (config) => {
    const response = await server.httpConfig.adapter(config);
    return new Promise((resolve) => (sendResponse = () => resolve(response)));
  });
  startInstallation();
  await waitFor(() => expect(sendResponse).toBeDefined());
  await pressButton("Not now");

  await act(async () => sendResponse());

  expect(app.getDeviceState().installedProfile).toBeNull();
});

describe("permissions", () => {
  it.each([
    ["Allow Notifications", "notificationPermission"],
    ["Allow Location", "locationPermission"],
  ])("%s requests %s", async (buttonName, permissionName) => {
    const app = await launchInstallStep();
    await installProfile();

    await pressButton(buttonName);

    expect(await screen.findByText("Allowed")).toBeOnTheScreen();
    expect(app.getDeviceState()[permissionName]).toBe("granted");
  });

  it("offers the settings for a blocked permission", async () => {
    const app = await launchInstallStep({ notificationPermission: "blocked" });
    await installProfile();

    await pressButton("Open settings for Notifications");

    expect(app.getDeviceState().openedLinks).toEqual(["settings:app"]);
  });
});

describeOnPlatform("android", () => {
  it.each([
    ["pending", /^Android may ask/, "configured"],
    ["refused", "Android needs your approval", "in_progress"],
    ["blocked", "This phone doesn’t allow new networks", "in_progress"],
    ["failed", "The profile wasn’t installed", "in_progress"],
    ["unsupported", "Add the network by hand", "in_progress"],
  ])("explains the outcome %s", async (installOutcome, expectedText, expectedSetupState) => {
    const app = await attemptInstallation({ installOutcome });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(getStoredSetupState(app)).toBe(expectedSetupState);
  });

  it("finishes on a second attempt once a refusal is undone", async () => {
    const app = await attemptInstallation({ installOutcome: "refused" });
    await pressButton("Open settings");
    await app.resume({ installOutcome: "approved" });

    await pressButton("Try again");

    expect(await screen.findByText("You’re all set")).toBeOnTheScreen();
  });

  it("offers the CA certificate for a manual setup", async () => {
    const app = await attemptInstallation({ installOutcome: "unsupported" });

    await pressButton("Download the certificate");

    expect(app.getDeviceState().openedLinks).toEqual([
      `url:${app.server.httpConfig.baseURL}/ca-certificate`,
    ]);
  });

  it("offers background location once both permissions are granted", async () => {
    const app = await attemptInstallation({
      locationPermission: "granted",
      notificationPermission: "granted",
    });

    await pressButton("Allow Icon with the app closed");

    expect(app.getDeviceState().backgroundLocationPermission).toBe("granted");
  });
});

describeOnPlatform("ios", () => {
  it("is not configured until the user confirms the installation", async () => {
    const app = await attemptInstallation();

    await screen.findByText("Finish in Settings");

    expect(getStoredSetupState(app)).toBe("in_progress");
  });

  it("accepts the confirmation after iOS closed the app meanwhile", async () => {
    const app = await launchInstallStep();
    const install = jest.spyOn(app.services.profileInstaller, "install");
    install.mockReturnValue(new Promise(() => {}));
    startInstallation();
    await waitFor(() => expect(install).toHaveBeenCalled());
    await app.relaunch();

    await pressButton("I’ve installed it");

    expect(getStoredSetupState(app)).toBe("configured");
  });

  it("offers the profile link for Safari", async () => {
    const app = await attemptInstallation();

    await pressButton(/^Copy the link for Safari/);

    expect(app.getDeviceState().openedLinks).toEqual([
      expect.stringMatching(/^share:.+\/wifi-profiles\/.+/),
    ]);
  });
});
