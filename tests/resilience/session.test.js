import { screen, waitFor } from "@testing-library/react-native";

import {
  continueToInstallStep,
  CUSTOMER_WITH_USAGE,
  describeOnPlatform,
  findField,
  installProfile,
  launchSignedInApp,
  launchWizard,
  listCachedResources,
  openAccountLink,
  openTab,
  pressButton,
  pressControl,
  pullToRefresh,
  signIn,
  signOut,
  submitMessage,
  submitSignInForm,
  waitUntilCached,
} from "../support";

async function launchWithCaches() {
  const app = await launchSignedInApp({ customer: CUSTOMER_WITH_USAGE });
  await openTab("FAQ");
  await waitUntilCached(app, "faq");
  await openTab("Home");
  await waitUntilCached(app, "hotspotUsage");
  return app;
}

describe("a failed refresh", () => {
  it("returns to Sign-in with the caches kept when the server rejects it", async () => {
    const app = await launchWithCaches();
    await app.server.revokeSessions(app.customer);

    await pullToRefresh();

    expect(await screen.findByText("Please sign in again")).toBeOnTheScreen();
    expect(listCachedResources(app)).toEqual(expect.arrayContaining(["faq", "hotspotUsage"]));
  });

  it("does not sign the user out when the server is unreachable", async () => {
    const app = await launchWithCaches();
    await app.server.setFaults(
      { type: "dropRequest", path: "/auth/refresh" },
      { type: "respond", status: 401 },
    );

    await pullToRefresh();

    expect(await screen.findByText(/^Last updated/)).toBeOnTheScreen();
  });
});

describe("sign-out", () => {
  it("clears the tokens", async () => {
    const app = await launchSignedInApp();

    await signOut();

    expect(JSON.stringify(app.getDeviceState().secureEntries)).not.toMatch(/token/i);
  });

  it("clears the account's caches and keeps the FAQ", async () => {
    const app = await launchWithCaches();

    await signOut();

    await waitFor(() => expect(listCachedResources(app).sort()).toEqual(["faq", "networks"]));
  });

  it("ends the session on the server", async () => {
    const { server } = await launchSignedInApp();

    await signOut();

    await waitFor(async () => expect(await server.countRequests("/auth/logout")).toBe(1));
  });

  it("works offline", async () => {
    const app = await launchSignedInApp({ deviceState: { isAirplaneMode: true } });
    await signOut();

    await app.relaunch();

    expect(screen.getByText("Your Wi-Fi, all over town")).toBeOnTheScreen();
  });

  it("leaves the profile installed", async () => {
    const app = await launchSignedInApp();

    await signOut();

    expect(app.getDeviceState().installedProfile).not.toBeNull();
  });

  it("does not repeat the setup when the same account signs in again", async () => {
    const { customer } = await launchSignedInApp();
    await signOut();

    await signIn(customer);

    expect(await screen.findByRole("tab", { name: "Home" })).toBeSelected();
  });
});

describe("a second account on the device", () => {
  async function submitSecondAccount({ server }) {
    await submitSignInForm(await server.createCustomer());
    await screen.findByText("Step 1 of 4");
    await pressButton("Not now");
  }

  async function switchAccount(app) {
    await signOut();
    await pressButton("Sign in");
    await submitSecondAccount(app);
  }

  it("never sees the usage that an expired session left in the cache", async () => {
    const app = await launchWithCaches();
    await app.server.revokeSessions(app.customer);
    await pullToRefresh();
    await screen.findByText("Please sign in again");
    await app.server.setFaults({ type: "hang", path: "/usage/hotspot" });

    await submitSecondAccount(app);

    expect(await screen.findByTestId("home-hotspot-card")).not.toHaveTextContent(/1\.4/);
    expect(listCachedResources(app)).not.toContain("hotspotUsage");
  });

  it("never sees the first account's messages", async () => {
    const app = await launchSignedInApp();
    await openAccountLink("Contact");
    await submitMessage("A private question about my bill");
    await screen.findByText("Sent");
    await pressButton("Back");
    await switchAccount(app);

    await openAccountLink("Contact");

    expect(screen.queryByText("A private question about my bill")).toBeNull();
  });

  it("never sees the first account's saved hotspots", async () => {
    const app = await launchSignedInApp();
    await pressButton(/Nearest hotspot/);
    await pressButton("Save hotspot");
    await switchAccount(app);
    await openTab("Coverage");

    await pressControl("checkbox", "Saved");

    expect(screen.getByText("No saved hotspots yet")).toBeOnTheScreen();
  });

  describeOnPlatform("android", () => {
    it("removes the first account's suggestion", async () => {
      const app = await launchSignedInApp();

      await switchAccount(app);

      expect(app.getDeviceState().installedProfile).toBeNull();
    });
  });
});

it("keeps the setup of a session that outlived a reinstallation of the app", async () => {
  const app = await launchSignedInApp();
  await app.relaunch({ keyValueEntries: {} });
  await pressButton("Set up");
  await pressButton("Continue");
  await pressButton("Not now");
  await signOut();

  await signIn(app.customer);

  expect(await screen.findByText("Step 2 of 4")).toBeOnTheScreen();
});

it("does not keep the password of a sign-in on a configured device", async () => {
  const { customer } = await launchSignedInApp();
  await signOut();
  await signIn(customer);

  await openAccountLink("Redo setup");
  await pressButton("Continue");
  await pressButton("Continue");

  expect(await findField("Password")).toHaveDisplayValue("");
});

it("never stores the password or the profile link", async () => {
  const app = await launchWizard({ customer: { password: "unique-secret-42" } });
  const storedValues = jest.spyOn(app.services.keyValueStorage, "setItem");

  await continueToInstallStep();
  await installProfile();

  const storedText = JSON.stringify([storedValues.mock.calls, app.getDeviceState().secureEntries]);
  expect(storedText).not.toMatch(/unique-secret-42|wifi-profiles/);
});
