import { describe, expect, it } from "vitest";

import { postAccounting, sendInParallel } from "../../test/support/requests.js";
import { startTestServer } from "../../test/support/testServer.js";

const startLimitedServer = (environment) =>
  startTestServer({ environment: { RATE_LIMIT_PER_MINUTE: "2", ...environment } });

describe("rate limits", () => {
  it("respond with 429 and Retry-After past the limit", async () => {
    const { client } = await startLimitedServer();
    await sendInParallel(2, () => client.get("/faq"));

    const response = await client.get("/faq");

    expect(response.body).toMatchObject({ status: 429, code: "rate_limited" });
    expect(response.headers["retry-after"]).toMatch(/^[1-9]\d?$/);
  });

  it("apply per account once signed in", async () => {
    const server = await startLimitedServer();
    const firstUser = await server.createSignedInClient();
    const secondUser = await server.createSignedInClient();
    await sendInParallel(3, () => firstUser.client.get("/account"));

    expect(await sendInParallel(3, () => secondUser.client.get("/account"))).toEqual([
      200, 200, 429,
    ]);
  });

  it("exempt FreeRADIUS", async () => {
    const server = await startLimitedServer();

    expect(await sendInParallel(3, () => postAccounting(server, { username: "unknown" }))).toEqual([
      204, 204, 204,
    ]);
  });

  it("exempt the health check", async () => {
    const { client } = await startLimitedServer();

    expect(await sendInParallel(3, () => client.get("/health"))).toEqual([200, 200, 200]);
  });

  it("apply to a wrong RADIUS secret", async () => {
    const client = (await startLimitedServer()).createClient("incorrect");

    expect(await sendInParallel(3, () => client.post("/radius/accounting"))).toEqual([
      403, 403, 429,
    ]);
  });

  it.each([
    [200, "192.0.2.2", "192.0.2.1", "loopback"],
    [429, "192.0.2.2", "192.0.2.1", ""],
    [429, "::ffff:192.0.2.1", "192.0.2.1", "1"],
    [429, "2001:db8::2", "2001:db8::1", "loopback"],
    [200, "2001:db8:0:1::1", "2001:db8::1", "loopback"],
  ])(
    "respond with %i to %s after %s reached the limit, with TRUST_PROXY=%j",
    async (expectedStatus, address, limitedAddress, TRUST_PROXY) => {
      const { client } = await startLimitedServer({ TRUST_PROXY });
      await sendInParallel(2, () => client.get("/faq").set("X-Forwarded-For", limitedAddress));

      expect((await client.get("/faq").set("X-Forwarded-For", address)).status).toBe(
        expectedStatus,
      );
    },
  );
});
