import { describe, expect, it } from "vitest";

import { insertAccount, insertMobileUsage } from "../../test/support/factories.js";
import { postAccounting } from "../../test/support/requests.js";
import { startTestServer } from "../../test/support/testServer.js";

describe("GET /usage/hotspot", () => {
  it("returns zeros when only another account has usage", async () => {
    const server = await startTestServer({ now: "2027-03-15T12:00:00Z" });
    const { client } = await server.createSignedInClient();
    await postAccounting(server, await insertAccount(server.database), { bytesDown: 5 });

    expect((await client.get("/usage/hotspot")).body).toEqual({
      periodStart: "2027-03-01",
      periodEnd: "2027-03-15",
      bytesDown: 0,
      bytesUp: 0,
      sessionCount: 0,
      fetchedAt: "2027-03-15T12:00:00.000Z",
      dailyUsage: [],
    });
  });

  it.each([
    ["month", "2027-03-01", "2027-02-28T23:00:00Z"],
    ["last30days", "2027-02-14", "2027-02-13T23:00:00Z"],
  ])("starts the period %s at local midnight on %s", async (period, periodStart, midnight) => {
    const server = await startTestServer({ now: "2027-03-15T12:00:00Z" });
    const { client, account } = await server.createSignedInClient();
    await postAccounting(server, account, {
      sessionId: "before",
      eventAt: Date.parse(midnight) - 1000,
      bytesDown: 1,
    });
    await postAccounting(server, account, {
      sessionId: "within",
      eventAt: midnight,
      bytesDown: 20,
    });

    const response = await client.get("/usage/hotspot").query({ period });

    expect(response.body).toMatchObject({ periodStart, bytesDown: 20, sessionCount: 1 });
  });

  it.each(["period=year", "period=constructor", "period=month&period=month"])(
    "responds with 400 to %s",
    async (query) => {
      const server = await startTestServer();
      const { client } = await server.createSignedInClient();

      expect((await client.get(`/usage/hotspot?${query}`)).status).toBe(400);
    },
  );
});

describe("GET /usage/mobile", () => {
  async function readMarchUsageAt(now) {
    const server = await startTestServer({ now });
    const { client } = await server.createSignedInClient({ msisdn: "46701234567" });
    insertMobileUsage(server.database, {
      msisdn: "46701234567",
      month: "2027-03",
      usedBytes: 4_509_715_661,
      allowanceBytes: 5_368_709_120,
      measuredAt: Date.parse("2027-03-31T06:00:00Z"),
    });
    return (await client.get("/usage/mobile")).body;
  }

  it("returns the current month's figures", async () => {
    expect(await readMarchUsageAt("2027-03-31T21:59:59Z")).toEqual({
      month: "2027-03",
      usedBytes: 4_509_715_661,
      allowanceBytes: 5_368_709_120,
      measuredAt: "2027-03-31T06:00:00.000Z",
      fetchedAt: "2027-03-31T21:59:59.000Z",
    });
  });

  it("has no figures once a new month starts in the operator's zone", async () => {
    expect(await readMarchUsageAt("2027-03-31T22:00:00Z")).toMatchObject({
      month: "2027-04",
      usedBytes: 0,
      allowanceBytes: null,
      measuredAt: null,
    });
  });

  it("responds with 404 without an msisdn", async () => {
    const server = await startTestServer();
    const { client } = await server.createSignedInClient();

    expect((await client.get("/usage/mobile")).body).toMatchObject({
      status: 404,
      code: "no_mobile_line",
    });
  });
});
