import { readFile } from "node:fs/promises";
import path from "node:path";

import appConfig from "../../app.config";
import { defineScreenshots } from "../support/defineScreenshots";

async function openSignIn(app, options) {
  await app.launch(options);
  await app.pressButton("Sign in");
  await app.waitForText("Welcome back");
}

async function submitSignIn(app, options) {
  await openSignIn(app, options);
  await app.fillField("Username", "your.username");
  await app.fillField("Password", "incorrect1");
  await app.pressButton("Sign in");
}

async function openCredentialRequest(app, options) {
  await app.launch(options);
  await app.pressButton("I need credentials");
  await app.waitForText("We’ll email them to you");
}

async function submitCredentialRequest(app, options) {
  await openCredentialRequest(app, options);
  await app.fillField("Customer ID or national ID", "C-204815");
  await app.fillField("Email", "name@example.com");
  await app.pressControl("checkbox", /^I agree/);
  await app.pressButton("Request credentials");
}

defineScreenshots("onboarding", {
  async welcome(app) {
    await app.launch();
    await app.waitForText("Your Wi-Fi, all over town");
  },
  async "welcome-after-request"(app) {
    await submitCredentialRequest(app);
    await app.waitForText("If the details match");
  },
  "sign-in-empty": openSignIn,
  async "sign-in-required"(app) {
    await openSignIn(app);
    await app.pressButton("Sign in");
    await app.waitForText("Required");
  },
  "sign-in-submitting": (app) =>
    submitSignIn(app, { faults: [{ type: "hang", path: "/auth/login" }] }),
  async "sign-in-incorrect"(app) {
    await submitSignIn(app);
    await app.waitForText("Username or password incorrect");
  },
  async "sign-in-offline"(app) {
    await submitSignIn(app, { deviceState: { isAirplaneMode: true } });
    await app.waitForText("No connection");
  },
  async "sign-in-throttled"(app) {
    await submitSignIn(app, {
      faults: [{ type: "respond", path: "/auth/login", status: 429, retryAfterSeconds: 900 }],
    });
    await app.waitForText("Too many attempts");
  },
  async "sign-in-session-expired"(app) {
    await app.launchSignedIn({ faults: [{ type: "respond", status: 401 }] });
    await app.waitForText("Please sign in again");
  },
  "request-empty": openCredentialRequest,
  async "request-inline-errors"(app) {
    await openCredentialRequest(app);
    await app.fillField("Email", "name@example");
    await app.pressButton("Request credentials");
    await app.waitForText("Enter a valid email address");
  },
  "request-submitting": (app) =>
    submitCredentialRequest(app, { faults: [{ type: "hang", path: "/credential-requests" }] }),
  async "request-offline"(app) {
    await submitCredentialRequest(app, { deviceState: { isAirplaneMode: true } });
    await app.waitForText("No connection");
  },
  // The splash screen is native, so this draws it from its configuration.
  async splash({ page }) {
    const [, splash] = appConfig.plugins.find(([name]) => name === "expo-splash-screen");
    const image = await readFile(path.join(__dirname, "../..", splash.image), "base64");
    await page.setContent(`<style>
      html { height: 100%; background: ${splash.backgroundColor}
        url(data:image/png;base64,${image}) center / ${splash.imageWidth}px no-repeat }
      @media (prefers-color-scheme: dark) { html { background-color: ${splash.dark.backgroundColor} } }
    </style>`);
  },
  async "crash-fallback"(app) {
    await app.launchSignedIn({
      faults: [{ type: "respond", path: "/networks", status: 200, body: {} }],
    });
    await app.waitForText("Something went wrong");
  },
});
