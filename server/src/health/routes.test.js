import { describe, expect, it } from "vitest";

import { startTestServer } from "../../test/support/testServer.js";

describe("GET /health", () => {
  it("responds with 200 when the database answers", async () => {
    const { client } = await startTestServer();

    expect(await client.get("/health")).toMatchObject({ status: 200, body: { status: "ok" } });
  });

  it("responds with 200 to HEAD", async () => {
    const { client } = await startTestServer();

    expect((await client.head("/health")).status).toBe(200);
  });

  it("responds with 500 when the database does not answer", async () => {
    const { client, database } = await startTestServer();
    database.close();

    expect((await client.get("/health")).status).toBe(500);
  });
});
