import { createHashQueue, HashPriority } from "../../src/auth/hashQueue.js";

/** A real hash queue of minimal size that a test can overload. */
export function createSaturableHashQueue() {
  const hashQueue = createHashQueue({ concurrency: 1, maxWaitingCount: 1 });

  return {
    ...hashQueue,

    /** Runs `operation` while one task occupies the queue and one of each priority waits. */
    async runWhileSaturated(operation) {
      let releaseTasks;
      const blockingTask = new Promise((resolve) => (releaseTasks = resolve));
      const tasks = [HashPriority.APP, HashPriority.APP, HashPriority.NETWORK].map((priority) =>
        hashQueue.runTask(() => blockingTask, priority),
      );
      const result = await operation();
      releaseTasks();
      await Promise.all(tasks);
      return result;
    },
  };
}
