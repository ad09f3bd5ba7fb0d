import { defineScreenshots } from "../support/defineScreenshots";

async function openAccount(app, options) {
  const customer = await app.launchSignedIn({ customer: { hasMobileLine: true }, ...options });
  await app.openTab("Account");
  await app.waitForText(customer.email);
  return customer;
}

async function openAccountLink(app, name, options) {
  const customer = await openAccount(app, options);
  await app.pressButton(name);
  return customer;
}

async function fillPasswordForm(app, { currentPassword, confirmation = "abc12345" } = {}) {
  const customer = await openAccountLink(app, "Change password");
  await app.fillField("Current password", currentPassword ?? customer.password);
  await app.fillField("New password", "abc12345");
  await app.fillField("Confirm new password", confirmation);
}

async function submitPasswordForm(app, expectedText) {
  await app.pressButton("Change password");
  await app.waitForText(expectedText);
}

defineScreenshots("account", {
  configured: (app) =>
    openAccount(app, {
      customer: { username: "your.name", email: "name@example.com", hasMobileLine: true },
    }),
  "not-set-up-long-names": (app) =>
    openAccount(app, {
      customer: {
        username: "a.very.long.username.from.an.older.billing.system",
        email: "accounts.payable.department@subsidiary.example.com",
      },
      setup: { setupState: "none", installedProfile: null },
    }),
  "in-progress": (app) =>
    openAccount(app, { setup: { setupState: "in_progress", installedProfile: null } }),
  "needs-update": (app) =>
    openAccount(app, { setup: { setupState: "needs_update", updateReason: "networkChanged" } }),
  "sign-out-dialog": (app) => openAccountLink(app, "Sign out"),
  "remove-android": (app) => openAccountLink(app, "Remove from this device"),
  "remove-ios": (app) =>
    openAccountLink(app, "Remove from this device", { deviceState: { platform: "ios" } }),
});

defineScreenshots("change-password", {
  async "live-rules"(app) {
    await openAccountLink(app, "Change password");
    await app.fillField("Current password", "current123");
    await app.fillField("New password", "abc12");
  },
  async mismatch(app) {
    await fillPasswordForm(app, { confirmation: "abc12346" });
    await submitPasswordForm(app, "Passwords don’t match");
  },
  async "wrong-current-password"(app) {
    await fillPasswordForm(app, { currentPassword: "incorrect1" });
    await submitPasswordForm(app, "Password incorrect");
  },
  async locked(app) {
    await fillPasswordForm(app, { currentPassword: "incorrect1" });
    await submitPasswordForm(app, "Password incorrect");
    await submitPasswordForm(app, "Password incorrect");
    await submitPasswordForm(app, "Too many wrong passwords");
  },
  async offline(app) {
    await fillPasswordForm(app);
    await app.setDeviceState({ isAirplaneMode: true });
    await submitPasswordForm(app, "No connection");
  },
  async "success-notice"(app) {
    await fillPasswordForm(app);
    await submitPasswordForm(app, "Password changed");
  },
});
