import { screen } from "@testing-library/react-native";

import {
  launchSignedInApp,
  launchWizard,
  openAccountLink,
  pressBackKey,
  pressButton,
} from "../support";

it("goes back one wizard step with the back key", async () => {
  await launchWizard();
  await pressButton("Continue");

  await pressBackKey();

  expect(screen.getByText("Step 1 of 4")).toBeOnTheScreen();
});

it("leaves wizard step 1 for Home with the back key", async () => {
  await launchWizard();

  await pressBackKey();

  expect(await screen.findByRole("tab", { name: "Home" })).toBeSelected();
});

it("closes only the dialog with the back key", async () => {
  await launchSignedInApp();
  await openAccountLink("Sign out");
  await screen.findByText("Sign out?");

  await pressBackKey();

  expect(screen.queryByText("Sign out?")).toBeNull();
  expect(screen.getByRole("tab", { name: "Account" })).toBeSelected();
});
