import { describe, expect, it } from "vitest";

import { insertAccount } from "../../test/support/factories.js";
import { postAuthentication, sendInParallel } from "../../test/support/requests.js";
import { startTestServer } from "../../test/support/testServer.js";
import { createSaturableHashQueue } from "../../test/support/hashQueue.js";

describe("the RADIUS API secret", () => {
  it.each(["/radius/authenticate", "/radius/accounting"])(
    "is required for %s, with 403",
    async (path) => {
      const server = await startTestServer();

      const response = await server.createClient("incorrect").post(path).send({});

      expect(response.body).toMatchObject({ status: 403, code: "forbidden" });
    },
  );

  it("cannot be replaced by an access token", async () => {
    const server = await startTestServer();
    const { client } = await server.createSignedInClient();

    expect((await client.post("/radius/accounting").send({ statusType: "Start" })).status).toBe(
      403,
    );
  });
});

describe("POST /radius/authenticate", () => {
  async function startWithThrottledDevice() {
    const server = await startTestServer();
    const account = await insertAccount(server.database);
    await sendInParallel(10, (index) =>
      postAuthentication(server, { ...account, password: `guess-${index}` }),
    );
    return { server, account };
  }

  it("returns the stored username and the account's Class as literal attributes", async () => {
    const server = await startTestServer();
    const account = await insertAccount(server.database, {
      username: "wifi.customer",
      password: 'å "1" & %{x}',
    });

    const response = await postAuthentication(server, { ...account, username: "WiFi.Customer" });

    expect(response.body).toEqual({
      "reply:User-Name": { value: "wifi.customer", do_xlat: false },
      "reply:Class": { value: `0x${account.radiusClass}`, do_xlat: false },
    });
  });

  it.each([
    ["a wrong password", { password: "incorrect-1" }, "active"],
    ["an empty password", { password: "" }, "active"],
    ["an unknown username", { username: "unknown" }, "active"],
    ["a suspended customer", {}, "suspended"],
  ])("responds with 401 to %s", async (_name, overrides, status) => {
    const server = await startTestServer();
    const account = await insertAccount(server.database, { status });

    expect((await postAuthentication(server, { ...account, ...overrides })).status).toBe(401);
  });

  it("responds with 401 to a body that is not JSON", async () => {
    const { radiusClient } = await startTestServer();

    const response = await radiusClient
      .post("/radius/authenticate")
      .type("json")
      .send('{"username":"\\377"}');

    expect(response.status).toBe(401);
  });

  it("responds with 401 to a throttled device", async () => {
    const { server, account } = await startWithThrottledDevice();

    expect((await postAuthentication(server, account)).status).toBe(401);
  });

  it("accepts another device while one is throttled", async () => {
    const { server, account } = await startWithThrottledDevice();

    const response = await postAuthentication(server, {
      ...account,
      callingStationId: "02-00-00-00-00-02",
    });

    expect(response.status).toBe(200);
  });

  it("accepts an updated device that had retried an old password", async () => {
    const server = await startTestServer();
    const account = await insertAccount(server.database);
    const retryOldPassword = () =>
      postAuthentication(server, { ...account, password: "previous-1" });
    await sendInParallel(6, retryOldPassword);
    await sendInParallel(6, retryOldPassword);

    expect((await postAuthentication(server, account)).status).toBe(200);
  });

  it("responds with 503, not a rejection, when its hash queue is full", async () => {
    const hashQueue = createSaturableHashQueue();
    const server = await startTestServer({ hashQueue });
    const account = await insertAccount(server.database);

    const response = await hashQueue.runWhileSaturated(() => postAuthentication(server, account));

    expect(response.status).toBe(503);
  });
});
