import { setImmediate } from "node:timers/promises";

import PQueue from "p-queue";

/**
 * Admits one request per event-loop iteration. libuv accepts one connection per iteration, so a
 * burst handled in a few long iterations would leave other clients' new connections waiting.
 */
export function createPacing() {
  const queue = new PQueue({ concurrency: 1 });

  return async (_request, _response, next) => {
    await queue.add(() => setImmediate());
    next();
  };
}
