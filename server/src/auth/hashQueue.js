import { availableParallelism } from "node:os";

import PQueue from "p-queue";

import { HttpError } from "../http/HttpError.js";

/** The network goes first: FreeRADIUS times out after 3 seconds, the app after 15. */
export const HashPriority = { APP: 0, NETWORK: 1 };

// Leaves one core for the event loop, and one of libuv's four threads for compression and files.
const CONCURRENCY = Math.max(1, Math.min(3, availableParallelism() - 1));
const MAX_WAITING_PER_PRIORITY = 32 * CONCURRENCY;

/** Bounds the Argon2 work in progress. Overflow is refused with 503 rather than left to time out. */
export function createHashQueue() {
  const queue = new PQueue({ concurrency: CONCURRENCY });

  return {
    async runTask(task, priority = HashPriority.APP) {
      if (queue.sizeBy({ priority }) >= MAX_WAITING_PER_PRIORITY) {
        throw new HttpError(503, "overloaded", "Too many password checks are in progress.", {
          retryAfterSeconds: 2,
        });
      }
      return queue.add(task, { priority });
    },
  };
}
