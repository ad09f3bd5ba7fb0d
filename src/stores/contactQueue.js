import uuid from "react-native-uuid";

import { MINUTE_MS, SECOND_MS } from "~/lib/durations";
import { createPersistedStore } from "~/storage/createPersistedStore";
import { STORAGE_KEYS } from "~/storage/storageKeys";

/** The delay before each retry. A message fails when the last retry does. */
const RETRY_DELAYS_SECONDS = [5, 15, 45, 120, 300];
const MAX_SENT_MESSAGE_COUNT = 20;

/**
 * @typedef {import("~/network/api").Schemas["ContactMessage"] & {
 *   author: string | null,
 *   status: "queued" | "sent" | "failed",
 *   createdAt: string,
 *   failureCount: number,
 *   nextAttemptAt: number,
 * }} QueuedMessage `author` is the username, or null for a message written while signed out.
 */

function isValidState({ messages }) {
  const requiredKeys = ["localId", "topic", "body", "replyEmail", "status", "createdAt"];
  return (
    Array.isArray(messages) &&
    messages.every((message) => requiredKeys.every((key) => typeof message?.[key] === "string"))
  );
}

function removeOldSentMessages(messages) {
  const sentMessages = messages.filter((message) => message.status === "sent");
  const oldMessages = sentMessages.slice(MAX_SENT_MESSAGE_COUNT);
  return messages.filter((message) => !oldMessages.includes(message));
}

export function createContactQueueStore({ keyValueStorage }) {
  const options = { key: STORAGE_KEYS.contactQueue, storage: keyValueStorage, isValidState };

  return createPersistedStore(options, (set, get) => {
    function updateMessage(localId, changes) {
      const messages = get().messages.map((message) =>
        message.localId === localId ? { ...message, ...changes } : message,
      );
      set({ messages: removeOldSentMessages(messages) });
    }

    return {
      /** @type {QueuedMessage[]} Newest first. */
      messages: [],

      /** Rejects, and queues nothing, if the message cannot be stored. */
      async enqueueMessage(fields) {
        const message = {
          ...fields,
          localId: uuid.v4(),
          status: "queued",
          createdAt: new Date().toISOString(),
          failureCount: 0,
          // Deferred until the write below succeeds, so that it is stored before it is sent.
          nextAttemptAt: Date.now() + MINUTE_MS,
        };
        try {
          await set({ messages: [message, ...get().messages] });
        } catch (error) {
          await set({ messages: get().messages.filter((other) => other !== message) });
          throw error;
        }
        updateMessage(message.localId, { nextAttemptAt: 0 });
      },

      markSent: (localId) => updateMessage(localId, { status: "sent" }),

      /**
       * @param {QueuedMessage} message
       * @param {import("~/network/ApiError").ApiError} error
       */
      recordFailure({ localId, failureCount }, error) {
        if (error.code === "invalid_request" || failureCount >= RETRY_DELAYS_SECONDS.length) {
          updateMessage(localId, { status: "failed" });
          return;
        }
        const seconds = Math.max(RETRY_DELAYS_SECONDS[failureCount], error.retryAfterSeconds ?? 0);
        updateMessage(localId, {
          failureCount: failureCount + 1,
          nextAttemptAt: Date.now() + seconds * SECOND_MS,
        });
      },

      retryMessage: (localId) =>
        updateMessage(localId, { status: "queued", failureCount: 0, nextAttemptAt: 0 }),
    };
  });
}
