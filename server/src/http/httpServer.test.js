import { once } from "node:events";

import express from "express";
import { describe, expect, it } from "vitest";

import { createHttpServer } from "./httpServer.js";

describe("createHttpServer", () => {
  it("answers a request in progress before it stops", async () => {
    const app = express().get("/", (_request, response) => app.emit("received", response));
    const server = createHttpServer();
    server.serveApp(app);
    const port = await server.listen({ host: "127.0.0.1", port: 0 });
    const clientResponse = fetch(`http://127.0.0.1:${port}`);
    const [serverResponse] = await once(app, "received");

    const shutdown = server.stop();
    serverResponse.send("complete");
    await shutdown;

    expect(await (await clientResponse).text()).toBe("complete");
  });
});
