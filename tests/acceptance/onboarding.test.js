import { screen } from "@testing-library/react-native";

import {
  continueToInstallStep,
  getStoredSetupState,
  installProfile,
  launchApp,
  launchWizard,
  signIn,
  submitCredentialRequest,
} from "../support";

describe("1. Credential request", () => {
  it("shows the neutral message and sends one email to the customer", async () => {
    const { server } = await launchApp();
    const customer = await server.createCustomer({ hasAccount: false });

    await submitCredentialRequest(customer);

    expect(
      await screen.findByText(
        "If the details match a customer, credentials will be emailed shortly",
      ),
    ).toBeOnTheScreen();
    expect(await server.listMail(customer.email)).toHaveLength(1);
  });
});

describe("2. Sign-in validation", () => {
  it('shows "Required" for an empty password and sends no request', async () => {
    const { server } = await launchApp();

    await signIn({ username: "some.customer", password: "" });

    expect(await screen.findByText("Required")).toBeOnTheScreen();
    expect(await server.countRequests("/auth/login")).toBe(0);
  });
});

describe("3. Finishing setup", () => {
  async function finishSetup() {
    const app = await launchWizard();
    await continueToInstallStep();
    await installProfile();
    return app;
  }

  it("sets setupState to configured", async () => {
    const app = await finishSetup();

    expect(getStoredSetupState(app)).toBe("configured");
  });

  it("opens Home directly after a relaunch", async () => {
    const app = await finishSetup();

    await app.relaunch();

    expect(screen.getByRole("tab", { name: "Home" })).toBeSelected();
  });
});
