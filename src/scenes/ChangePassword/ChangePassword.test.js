import { screen } from "@testing-library/react-native";

import { MINUTE_MS } from "~/lib/durations";

import {
  advanceClock,
  fillField,
  installFakeClock,
  installProfile,
  launchSignedInApp,
  openAccountLink,
  pressButton,
  skipTime,
  submitPasswordChange,
} from "../../../tests/support";

async function launchPasswordForm() {
  const app = await launchSignedInApp();
  await openAccountLink("Change password");
  return app;
}

async function launchLockedForm() {
  installFakeClock();
  const app = await launchPasswordForm();
  await submitPasswordChange("incorrect1", "abc12345");
  await pressButton("Change password");
  await pressButton("Change password");
  await screen.findByText("Too many wrong passwords");
  return app;
}

const getSubmitButton = () => screen.getByRole("button", { name: "Change password" });

it("shows which rules are met while typing", async () => {
  await launchPasswordForm();

  await fillField("New password", "abc12");

  expect(screen.getByLabelText("8 to 64 characters: not met")).toBeOnTheScreen();
  expect(screen.getByLabelText("A letter and a digit: met")).toBeOnTheScreen();
});

it("shows a wrong current password at its field", async () => {
  await launchPasswordForm();

  await submitPasswordChange("incorrect1", "abc12345");

  expect(await screen.findByText("Password incorrect")).toBeOnTheScreen();
});

it("installs the new password without asking for it again", async () => {
  const app = await launchPasswordForm();
  await submitPasswordChange(app.customer.password, 'a "nëw" & 100% pass');

  await installProfile();

  expect(app.getDeviceState().installedProfile.password).toBe('a "nëw" & 100% pass');
});

describe("after three wrong passwords", () => {
  it("locks the form with a countdown", async () => {
    await launchLockedForm();

    expect(screen.getByText(/^Try again in (5:00|4:5\d)$/)).toBeOnTheScreen();
    expect(getSubmitButton()).toBeDisabled();
  });

  it("keeps counting down across a relaunch", async () => {
    const app = await launchLockedForm();
    skipTime(2 * MINUTE_MS);

    await app.relaunch();
    await openAccountLink("Change password");

    expect(screen.getByText(/^Try again in (3:00|2:\d\d)$/)).toBeOnTheScreen();
  });

  it("unlocks after five minutes", async () => {
    await launchLockedForm();

    await advanceClock(5 * MINUTE_MS);

    expect(getSubmitButton()).toBeEnabled();
  });
});
