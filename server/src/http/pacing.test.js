import { setImmediate } from "node:timers/promises";

import { describe, expect, it } from "vitest";

import { createPacing } from "./pacing.js";

describe("createPacing", () => {
  it("lets other work run between two requests that arrive together", async () => {
    const paceRequest = createPacing();
    const events = [];

    await Promise.all([
      paceRequest({}, {}, () => events.push("first request")),
      paceRequest({}, {}, () => events.push("second request")),
      setImmediate().then(() => events.push("other work")),
    ]);

    expect(events).toEqual(["first request", "other work", "second request"]);
  });
});
