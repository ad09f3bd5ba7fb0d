import { describe, expect, it } from "vitest";

import { createHashQueue, HashPriority } from "./hashQueue.js";

describe("hash queue", () => {
  it("runs a network task ahead of a full queue of app tasks", async () => {
    const hashQueue = createHashQueue({ concurrency: 1, maxWaitingCount: 1 });
    const taskNames = [];
    const addTask = (name, priority) =>
      hashQueue.runTask(async () => taskNames.push(name), priority);

    await Promise.allSettled([
      addTask("running", HashPriority.APP),
      addTask("waiting", HashPriority.APP),
      addTask("refused", HashPriority.APP),
      addTask("network", HashPriority.NETWORK),
    ]);

    expect(taskNames).toEqual(["running", "network", "waiting"]);
  });
});
