import { STORAGE_KEYS } from "../../src/storage/storageKeys";
import { serializeStoreState } from "../../tests/support/createSignedInDeviceState";
import { defineScreenshots } from "../support/defineScreenshots";

async function openFaq(app, options) {
  await app.launchSignedIn(options);
  await app.openTab("FAQ");
}

async function openLoadedFaq(app) {
  await openFaq(app);
  await app.waitForText("Is the network secure?");
}

async function searchFaq(app, searchText) {
  await openLoadedFaq(app);
  await app.fillField("Search questions", searchText);
}

defineScreenshots("faq", {
  loading: (app) => openFaq(app, { faults: [{ type: "hang", path: "/faq" }] }),
  list: openLoadedFaq,
  async expanded(app) {
    await openFaq(app);
    await app.pressButton("Is the network secure?");
  },
  results: (app) => searchFaq(app, "passw"),
  "no-results": (app) => searchFaq(app, "roaming"),
  async cached(app) {
    await openLoadedFaq(app);
    await app.setDeviceState({ isAirplaneMode: true });
  },
  async "error-without-cache-signed-out"(app) {
    await app.launch({ deviceState: { isAirplaneMode: true } });
    await app.pressButton("FAQ");
    await app.waitForText("Couldn’t load the questions");
  },
});

async function openContact(app, deviceState) {
  await app.launch({ deviceState });
  await app.pressButton("Contact us");
}

async function sendMessage(app, deviceState) {
  await openContact(app, deviceState);
  await app.pressControl("radio", "Problem");
  await app.fillField("Message", "The hotspot at North Station drops every few minutes.");
  await app.fillField("Reply email", "name@example.com");
  await app.pressButton("Send");
}

function createStoredMessage(status, topic, body) {
  const createdAt = new Date(Date.now() - 24 * 3600 * 1000).toISOString();
  return {
    localId: status,
    author: null,
    replyEmail: "name@example.com",
    createdAt,
    status,
    topic,
    body,
  };
}

defineScreenshots("contact", {
  empty: (app) => openContact(app),
  async "inline-errors"(app) {
    await openContact(app);
    await app.fillField("Message", "Hello");
    await app.pressButton("Send");
    await app.waitForText("Write at least 10 characters");
  },
  async sent(app) {
    await sendMessage(app);
    await app.waitForText("Message sent");
  },
  async queued(app) {
    await sendMessage(app, { isAirplaneMode: true });
    await app.waitForText("Queued");
  },
  async "prefilled-by-connection-check"(app) {
    await app.launchSignedIn({ deviceState: { notificationPermission: "blocked" } });
    await app.pressButton(/^Not connected/);
    await app.waitForText("No recent rejections");
    await app.pressButton("Send to support");
    await app.waitForText("Suggestion");
  },
  async "discard-dialog"(app) {
    await openContact(app);
    await app.fillField("Message", "Is there a hotspot at");
    await app.pressButton("Back");
    await app.waitForText("Discard this message?");
  },
  async failed(app) {
    const messages = [
      createStoredMessage(
        "queued",
        "suggestion",
        "A hotspot at the ferry terminal would be great.",
      ),
      createStoredMessage(
        "failed",
        "problem",
        "The hotspot at North Station drops every few minutes.",
      ),
      createStoredMessage("sent", "information", "Can I use my laptop too?"),
    ];
    const keyValueEntries = { [STORAGE_KEYS.contactQueue]: serializeStoreState({ messages }) };
    await openContact(app, { isAirplaneMode: true, keyValueEntries });
    await app.waitForText("Failed to send");
  },
});
