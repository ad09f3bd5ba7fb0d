import { describe, expect, it } from "vitest";

import { postAccounting } from "../../test/support/requests.js";
import { startTestServer } from "../../test/support/testServer.js";

async function startAccounting() {
  const server = await startTestServer({ now: "2027-03-15T12:00:00Z" });
  const { client, account } = await server.createSignedInClient();
  return {
    account,
    sendPacket: (options) => postAccounting(server, account, options),
    readUsage: async () => (await client.get("/usage/hotspot?period=last30days")).body,
  };
}

describe("POST /radius/accounting", () => {
  it("counts input as upload and adds gigawords", async () => {
    const { sendPacket, readUsage } = await startAccounting();

    await sendPacket({ inputOctets: 7, inputGigawords: null, outputOctets: 5, outputGigawords: 2 });

    expect(await readUsage()).toMatchObject({ bytesUp: 7, bytesDown: 8_589_934_597 });
  });

  it("adds each increase to its event's day in the operator's zone", async () => {
    const { sendPacket, readUsage } = await startAccounting();

    await sendPacket({ eventAt: "2027-03-14T22:55:00Z", sessionSeconds: 600, bytesDown: 100 });
    await sendPacket({ eventAt: "2027-03-14T23:05:00Z", sessionSeconds: 1200, bytesDown: 130 });

    expect((await readUsage()).dailyUsage).toEqual([
      { date: "2027-03-14", bytesDown: 100, bytesUp: 0 },
      { date: "2027-03-15", bytesDown: 30, bytesUp: 0 },
    ]);
  });

  it.each([
    ["a duplicate", {}],
    [
      "a late Start",
      { statusType: "Start", sessionSeconds: null, delaySeconds: 600, bytesDown: 0 },
    ],
    ["a start time 15 minutes apart", { sessionSeconds: 1500 }],
    ["a packet without a session time", { sessionSeconds: null }],
    ["another spelling of the device", { macAddress: "0200.0000.0001" }],
    ["another address of the same NAS", { nasIpAddress: "192.0.2.2" }],
  ])("treats %s as the same network session", async (_name, overrides) => {
    const { sendPacket, readUsage } = await startAccounting();
    await sendPacket({ bytesDown: 100 });

    await sendPacket({ bytesDown: 100, ...overrides }).expect(204);

    expect(await readUsage()).toMatchObject({ bytesDown: 100, sessionCount: 1 });
  });

  it.each([
    ["another access point", {}, { nasIdentifier: "ap-2" }],
    [
      "another unnamed access point",
      { nasIdentifier: "" },
      { nasIdentifier: "", nasIpAddress: "192.0.2.2" },
    ],
    ["another device", {}, { macAddress: "02-00-00-00-00-02" }],
    ["a start over 15 minutes apart", {}, { sessionSeconds: 1501 }],
  ])("counts a session id reused by %s separately", async (_name, firstPacket, secondPacket) => {
    const { sendPacket, readUsage } = await startAccounting();

    await sendPacket({ bytesDown: 100, ...firstPacket });
    await sendPacket({ bytesDown: 40, ...secondPacket });

    expect(await readUsage()).toMatchObject({ bytesDown: 140, sessionCount: 2 });
  });

  it.each([null, "1970-01-02T00:00:00Z", "2027-03-15T11:00:00Z", "2036-01-01T00:00:00Z"])(
    "replaces the event time %s by arrival minus a delay of one day",
    async (eventAt) => {
      const { sendPacket, readUsage } = await startAccounting();

      await sendPacket({ eventAt, delaySeconds: 86_400, bytesDown: 1 });

      expect((await readUsage()).dailyUsage).toMatchObject([{ date: "2027-03-14" }]);
    },
  );

  it("identifies the account by any one of several Class attributes", async () => {
    const { account, sendPacket, readUsage } = await startAccounting();

    await sendPacket({
      username: "anonymous",
      class: `0xabcd,0x${account.radiusClass}`,
      bytesDown: 9,
    });

    expect((await readUsage()).bytesDown).toBe(9);
  });

  it("prefers Class to a User-Name that names another account", async () => {
    const server = await startTestServer();
    const [namedUser, actualUser] = await Promise.all([
      server.createSignedInClient(),
      server.createSignedInClient(),
    ]);

    await postAccounting(server, namedUser.account, {
      class: `0x${actualUser.account.radiusClass}`,
      bytesDown: 9,
    });

    expect((await actualUser.client.get("/usage/hotspot")).body.bytesDown).toBe(9);
  });

  it.each([{ username: "unknown" }, { statusType: "Accounting-On" }])(
    "acknowledges and ignores %j",
    async (overrides) => {
      const { sendPacket, readUsage } = await startAccounting();

      const response = await sendPacket({ bytesDown: 9, ...overrides });

      expect(response.status).toBe(204);
      expect((await readUsage()).sessionCount).toBe(0);
    },
  );

  it.each([{ inputOctets: -1 }, { outputGigawords: 4_294_967_295 }, { sessionIdHex: "xyz" }])(
    "responds with 400 to %j",
    async (overrides) => {
      const { sendPacket } = await startAccounting();

      expect((await sendPacket(overrides)).status).toBe(400);
    },
  );
});
