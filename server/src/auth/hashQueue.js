import { availableParallelism } from "node:os";

import PQueue from "p-queue";

import { HttpError } from "../http/HttpError.js";

/** The network goes first: FreeRADIUS times out after 3 seconds, the app after 15. */
export const HashPriority = { APP: 0, NETWORK: 1 };

// Leaves half the cores to the event loop, the proxy and FreeRADIUS, which must stay responsive in
// a burst, and one of libuv's four threads to compression and files.
const DEFAULT_CONCURRENCY = Math.min(3, Math.ceil(availableParallelism() / 2));

/** Bounds Argon2 work. Beyond `maxWaitingCount` tasks of one priority, it refuses with 503. */
export function createHashQueue({
  concurrency = DEFAULT_CONCURRENCY,
  maxWaitingCount = 32 * concurrency,
} = {}) {
  const queue = new PQueue({ concurrency });

  return {
    async runTask(task, priority = HashPriority.APP) {
      if (queue.sizeBy({ priority }) >= maxWaitingCount) {
        throw new HttpError(503, "overloaded", "Too many password checks are in progress.", {
          retryAfterSeconds: 2,
        });
      }
      return queue.add(task, { priority });
    },
  };
}
