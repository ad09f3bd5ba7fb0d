import { describe, expect, it } from "vitest";

import {
  postAccounting,
  postAuthentication,
  postPasswordChange,
  sendInParallel,
} from "../../test/support/requests.js";
import { startTestServer } from "../../test/support/testServer.js";
import { MINUTE_MS } from "../lib/time.js";

async function startWithUser() {
  const server = await startTestServer({ now: "2027-03-15T12:00:00Z" });
  const user = await server.createSignedInClient();
  return { server, user, account: user.account };
}

const readActivity = async ({ client }) => (await client.get("/account/activity")).body;

describe("devices in GET /account/activity", () => {
  it("marks a device that retries the old password as rejected", async () => {
    const { server, user, account } = await startWithUser();
    await postAuthentication(server, { ...account, callingStationId: "da-a1-19-5e-7c-42" });
    await postPasswordChange(user);
    server.clock.advanceTime(MINUTE_MS);

    await postAuthentication(server, { ...account, callingStationId: "DAA1195E7C42" });

    expect((await readActivity(user)).devices).toEqual([
      {
        macAddress: "DA:A1:19:5E:7C:42",
        firstSeenAt: "2027-03-15T12:00:00.000Z",
        lastSeenAt: "2027-03-15T12:00:00.000Z",
        lastAuthAt: "2027-03-15T12:01:00.000Z",
        lastAuthResult: "rejected",
        bytesDown: 0,
        bytesUp: 0,
      },
    ]);
  });

  it.each([
    ["accepted", "a correct password", postAuthentication],
    ["rejected", "a late accounting packet", postAccounting],
  ])("shows a rejected device as %s after %s", async (lastAuthResult, _name, sendRequest) => {
    const { server, user, account } = await startWithUser();
    await postAuthentication(server, account);
    await postAuthentication(server, { ...account, password: "previous-1" });

    await sendRequest(server, account);

    expect((await readActivity(user)).devices).toMatchObject([{ lastAuthResult }]);
  });

  it("omits a device that was never accepted", async () => {
    const { server, user, account } = await startWithUser();

    await postAuthentication(server, { ...account, password: "incorrect-1" });

    expect((await readActivity(user)).devices).toEqual([]);
  });

  it("totals each device's last 30 days, most recently seen first", async () => {
    const { server, user, account } = await startWithUser();
    await postAccounting(server, account, { eventAt: "2027-02-13T12:00:00Z", bytesDown: 1 });
    await postAccounting(server, account, { eventAt: "2027-02-14T12:00:00Z", bytesDown: 20 });
    await postAccounting(server, account, { eventAt: "2027-03-01T12:00:00Z", bytesDown: 300 });
    await postAccounting(server, account, { macAddress: "02-00-00-00-00-02", bytesDown: 4000 });

    expect((await readActivity(user)).devices).toMatchObject([
      { macAddress: "02:00:00:00:00:02", bytesDown: 4000, lastSeenAt: "2027-03-15T12:00:00.000Z" },
      { macAddress: "02:00:00:00:00:01", bytesDown: 320, lastSeenAt: "2027-03-01T12:00:00.000Z" },
    ]);
  });

  it("shows nothing of another account", async () => {
    const { server, account } = await startWithUser();
    const otherUser = await server.createSignedInClient();
    await postAccounting(server, account, { bytesDown: 1 });
    await postAuthentication(server, { ...otherUser.account, password: "incorrect-1" });

    expect(await readActivity(otherUser)).toEqual({ devices: [], networkSessions: [] });
  });
});

describe("network sessions in GET /account/activity", () => {
  it("reports start, duration and data", async () => {
    const { server, user, account } = await startWithUser();

    await postAccounting(server, account, { sessionSeconds: 1800, bytesDown: 900, bytesUp: 70 });

    expect((await readActivity(user)).networkSessions).toEqual([
      {
        id: expect.any(String),
        macAddress: "02:00:00:00:00:01",
        startedAt: "2027-03-15T11:30:00.000Z",
        durationSeconds: 1800,
        bytesDown: 900,
        bytesUp: 70,
        isActive: true,
      },
    ]);
  });

  it.each([
    [{ isActive: false }, { statusType: "Stop" }],
    [{ isActive: false }, { eventAt: "2027-03-15T11:35:00Z" }],
    [{ macAddress: null }, { macAddress: "" }],
  ])("reports %j after the packet %j", async (expectedFields, packet) => {
    const { server, user, account } = await startWithUser();

    await postAccounting(server, account, packet);

    expect((await readActivity(user)).networkSessions).toMatchObject([expectedFields]);
  });

  it("lists the newest 50, newest first", async () => {
    const { server, user, account } = await startWithUser();
    await sendInParallel(52, (index) =>
      postAccounting(server, account, { delaySeconds: index * 3600, bytesDown: index }),
    );

    const { networkSessions } = await readActivity(user);

    expect(networkSessions.map((session) => session.bytesDown)).toEqual([...Array(50).keys()]);
  });
});
