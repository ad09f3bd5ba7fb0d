import { screen } from "@testing-library/react-native";

import {
  continueToInstallStep,
  fillField,
  findField,
  getStoredSetupState,
  launchSignedInApp,
  launchWizard,
  openAccountLink,
  pressButton,
  pressControl,
  waitUntilCached,
} from "../../../tests/support";

async function relaunchAtCredentialsStep() {
  const app = await launchWizard();
  await pressButton("Continue");
  await pressButton("Continue");
  await app.relaunch();
  return app;
}

it("preselects the detected device type", async () => {
  await launchWizard({ deviceState: { deviceType: "tablet" } });

  expect(screen.getByRole("radio", { name: /iPad|tablet/ })).toBeChecked();
});

it.each([
  [true, "Yes, it does"],
  [false, "No"],
])("preselects the SIM answer for hasMobileLine=%p", async (hasMobileLine, expectedAnswer) => {
  await launchWizard({ customer: { hasMobileLine } });

  await pressButton("Continue");

  expect(screen.getByRole("radio", { name: expectedAnswer })).toBeChecked();
});

it('hides the mobile card after "No" in step 2', async () => {
  const app = await launchWizard({ customer: { hasMobileLine: true } });
  await pressButton("Continue");
  await pressControl("radio", "No");
  await pressButton("Continue");

  await pressButton("Not now");
  await waitUntilCached(app, "details");

  expect(screen.queryByTestId("home-mobile-card")).toBeNull();
});

it("changes nothing on the device before step 4", async () => {
  const app = await launchWizard();

  await continueToInstallStep();

  expect(app.getDeviceState().installedProfile).toBeNull();
});

it("goes back one step at a time", async () => {
  await launchWizard();
  await continueToInstallStep();

  await pressButton("Back");

  expect(screen.getByText("Step 3 of 4")).toBeOnTheScreen();
});

it("resumes at the saved step, without the password, after a relaunch", async () => {
  await relaunchAtCredentialsStep();

  expect(screen.getByText("Step 3 of 4")).toBeOnTheScreen();
  expect(await findField("Password")).toHaveDisplayValue("");
});

it("has the server verify the password in step 3", async () => {
  await relaunchAtCredentialsStep();
  await fillField("Password", "incorrect1");

  await pressButton("Continue");

  expect(await screen.findByText("Password incorrect")).toBeOnTheScreen();
});

it('opens Home with a banner on the launch after "Not now"', async () => {
  const app = await relaunchAtCredentialsStep();
  await pressButton("Not now");

  await app.relaunch();

  expect(screen.getByText("Finish setting up Wi-Fi")).toBeOnTheScreen();
});

it("resumes at the saved step from the Home banner", async () => {
  await relaunchAtCredentialsStep();
  await pressButton("Not now");

  await pressButton("Resume");

  expect(screen.getByText("Step 3 of 4")).toBeOnTheScreen();
});

it('keeps configured when "Redo setup" is cancelled', async () => {
  const app = await launchSignedInApp();
  await openAccountLink("Redo setup");
  await pressButton("Continue");

  await pressButton("Cancel");

  expect(screen.getByRole("tab", { name: "Account" })).toBeSelected();
  expect(getStoredSetupState(app)).toBe("configured");
});
