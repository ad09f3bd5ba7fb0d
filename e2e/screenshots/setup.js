import { defineScreenshots } from "../support/defineScreenshots";

const IOS = { platform: "ios" };

async function openStep(app, stepNumber, deviceState) {
  const { username, password } = await app.server.createCustomer({ hasMobileLine: true });
  await app.launch({ deviceState });
  await app.pressButton("Sign in");
  await app.fillField("Username", username);
  await app.fillField("Password", password);
  await app.pressButton("Sign in");
  for (let currentStep = 1; currentStep < stepNumber; currentStep += 1) {
    await app.waitForText(`Step ${currentStep} of 4`);
    await app.pressButton("Continue");
  }
  await app.waitForText(`Step ${stepNumber} of 4`);
}

async function installProfile(app, deviceState, expectedText) {
  await openStep(app, 4, deviceState);
  await app.pressButton(/^(Install|Download) profile$/);
  await app.waitForText(expectedText);
}

async function reopenStepWithoutPassword(app, stepNumber) {
  await openStep(app, stepNumber);
  await app.page.reload();
  await app.waitForText("enter it again");
}

async function answerBothPrompts(app, promptAnswer) {
  await installProfile(app, { promptAnswer }, "You’re all set");
  await app.pressButton("Allow Notifications");
  await app.pressButton("Allow Location");
}

defineScreenshots("setup", {
  "step-1-android": (app) => openStep(app, 1),
  "step-2-android": (app) => openStep(app, 2),
  "step-3-android": (app) => openStep(app, 3),
  "step-4-android": (app) => openStep(app, 4),
  "step-3-password-needed": (app) => reopenStepWithoutPassword(app, 3),
  "step-1-ios": (app) => openStep(app, 1, IOS),
  "step-2-ios": (app) => openStep(app, 2, IOS),
  "step-3-ios": (app) => openStep(app, 3, IOS),
  "step-4-ios": (app) => openStep(app, 4, IOS),
  async "step-4-password-wrong"(app) {
    await reopenStepWithoutPassword(app, 4);
    await app.fillField("Password", "incorrect1");
    await app.pressButton("Install profile");
    await app.waitForText("Password incorrect");
  },
  async "step-4-offline"(app) {
    await openStep(app, 4);
    await app.setDeviceState({ isAirplaneMode: true });
    await app.pressButton("Install profile");
    await app.waitForText("No connection");
  },
  "outcome-ios-confirm": (app) => installProfile(app, IOS, "Finish in Settings"),
  "outcome-refused": (app) => installProfile(app, { installOutcome: "refused" }, "your approval"),
  "outcome-blocked": (app) => installProfile(app, { installOutcome: "blocked" }, "school policy"),
  "outcome-failed": (app) => installProfile(app, { installOutcome: "failed" }, "wasn’t installed"),
  "outcome-android-9": (app) => installProfile(app, { installOutcome: "unsupported" }, "by hand"),
  "outcome-pending": (app) => installProfile(app, { installOutcome: "pending" }, "You’re all set"),
  "permissions-undecided": (app) => installProfile(app, {}, "You’re all set"),
  "permissions-granted": (app) => answerBothPrompts(app, "granted"),
  "permissions-denied": (app) => answerBothPrompts(app, "blocked"),
});
