import { randomUUID } from "node:crypto";

import { screen, waitFor } from "@testing-library/react-native";

import { HOUR_MS, MINUTE_MS } from "~/lib/durations";
import { STORAGE_KEYS } from "~/storage/storageKeys";

import {
  advanceClock,
  findField,
  installFakeClock,
  launchApp,
  launchSignedInApp,
  openAccountLink,
  pressButton,
  signOut,
  submitMessage,
  SUPPORT_EMAIL,
} from "../support";

const OFFLINE = { deviceState: { isAirplaneMode: true } };
const SERVER_ERROR = { faults: [{ type: "respond", path: "/contact", status: 500 }] };

async function launchAndSubmitMessage(options) {
  installFakeClock();
  const app = await launchApp(options);
  const body = `Message ${randomUUID()}`;
  await pressButton("Contact us");
  await submitMessage(body);

  async function countSupportEmails() {
    const emails = await app.server.listMail(SUPPORT_EMAIL);
    return emails.filter((email) => email.text.includes(body)).length;
  }

  return { ...app, countSupportEmails };
}

function getStoredMessage(app) {
  return JSON.parse(app.getDeviceState().keyValueEntries[STORAGE_KEYS.contactQueue]).state
    .messages[0];
}

async function runRetries(app, retryCount) {
  for (let failureCount = 1; failureCount <= retryCount; failureCount += 1) {
    await waitFor(() => expect(getStoredMessage(app).failureCount).toBe(failureCount));
    await advanceClock(5 * MINUTE_MS);
  }
}

it("sends a queued message after a relaunch", async () => {
  const app = await launchAndSubmitMessage(OFFLINE);
  await screen.findByText("Queued");

  await app.relaunch({ isAirplaneMode: false });

  expect(await screen.findByText("Message sent")).toBeOnTheScreen();
  expect(await app.countSupportEmails()).toBe(1);
});

it("reaches support once when the first response is lost", async () => {
  const app = await launchAndSubmitMessage({
    faults: [{ type: "dropResponse", path: "/contact", count: 1 }],
  });

  await runRetries(app, 1);
  await screen.findByText("Sent");

  expect(await app.server.countRequests("/contact")).toBe(2);
  expect(await app.countSupportEmails()).toBe(1);
});

it("fails after five retries", async () => {
  const app = await launchAndSubmitMessage(SERVER_ERROR);

  await runRetries(app, 5);

  expect(await screen.findByText("Failed to send")).toBeOnTheScreen();
  expect(await app.server.countRequests("/contact")).toBe(6);
});

it("sends a failed message again with the same localId on Retry", async () => {
  const app = await launchAndSubmitMessage({
    faults: [{ type: "dropResponse", path: "/contact", count: 6 }],
  });
  await runRetries(app, 5);

  await pressButton("Retry");

  expect(await screen.findByText("Sent")).toBeOnTheScreen();
  expect(await app.countSupportEmails()).toBe(1);
});

it("consumes no attempts while offline", async () => {
  const app = await launchAndSubmitMessage(OFFLINE);

  await advanceClock(HOUR_MS);

  expect(getStoredMessage(app)).toMatchObject({ status: "queued", failureCount: 0 });
});

it("still sends a queued message after its author signs out", async () => {
  const app = await launchSignedInApp(OFFLINE);
  await openAccountLink("Contact");
  await submitMessage("Written before signing out");
  await pressButton("Back");
  await signOut();

  await app.setDeviceState({ isAirplaneMode: false });

  await waitFor(() => expect(getStoredMessage(app).status).toBe("sent"));
});

it("keeps the text and sends nothing when the message cannot be stored", async () => {
  const app = await launchApp();
  await pressButton("Contact us");
  jest.spyOn(app.services.keyValueStorage, "setItem").mockRejectedValue(new Error("Disk full"));

  await submitMessage("A message that does not fit");

  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(await findField("Message")).toHaveDisplayValue("A message that does not fit");
  expect(await app.server.countRequests("/contact")).toBe(0);
});
