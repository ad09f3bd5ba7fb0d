import { describe, expect, it } from "vitest";

import {
  postPasswordChange,
  postWifiProfile,
  sendInParallel,
} from "../../test/support/requests.js";
import { startTestServer } from "../../test/support/testServer.js";
import { createSaturableHashQueue } from "../../test/support/hashQueue.js";
import { MINUTE_MS } from "../lib/time.js";

const submitWrongPassword = (user) => postPasswordChange(user, { currentPassword: "incorrect-1" });

async function startWithFailures(failureCount, serverOptions) {
  const server = await startTestServer(serverOptions);
  const user = await server.createSignedInClient();
  for (let index = 0; index < failureCount; index++) await submitWrongPassword(user);
  return { server, user };
}

describe("the password lock", () => {
  it("responds with 403 to the second wrong password", async () => {
    const { user } = await startWithFailures(1);

    expect((await submitWrongPassword(user)).body).toMatchObject({
      status: 403,
      code: "wrong_password",
    });
  });

  it("responds with 429 to the third wrong password", async () => {
    const { user } = await startWithFailures(2);

    const response = await submitWrongPassword(user);

    expect(response.body).toMatchObject({ status: 429, code: "password_locked" });
    expect(response.headers["retry-after"]).toBe("300");
  });

  it("refuses the correct password with the remaining time", async () => {
    const { server, user } = await startWithFailures(3);
    server.clock.advanceTime(2 * MINUTE_MS);

    expect((await postPasswordChange(user)).headers["retry-after"]).toBe("180");
  });

  it("ends after 5 minutes, despite attempts in between", async () => {
    const { server, user } = await startWithFailures(3);
    server.clock.advanceTime(4 * MINUTE_MS);
    await submitWrongPassword(user);
    server.clock.advanceTime(MINUTE_MS);

    expect((await postPasswordChange(user)).status).toBe(200);
  });

  it("also applies to Wi-Fi profiles", async () => {
    const { user } = await startWithFailures(3);

    expect((await postWifiProfile(user)).body.code).toBe("password_locked");
  });

  it("does not affect the account's other sessions", async () => {
    const { server, user } = await startWithFailures(3);

    expect((await postPasswordChange(await server.signIn(user.account))).status).toBe(200);
  });

  it("resets the count after a correct password", async () => {
    const { user } = await startWithFailures(2);
    await postWifiProfile(user);

    expect((await submitWrongPassword(user)).status).toBe(403);
  });

  it("counts parallel attempts", async () => {
    const { user } = await startWithFailures(0);

    expect(await sendInParallel(5, () => submitWrongPassword(user))).toEqual([
      403, 403, 429, 429, 429,
    ]);
  });

  it("does not count an attempt that was refused with 503", async () => {
    const hashQueue = createSaturableHashQueue();
    const { user } = await startWithFailures(2, { hashQueue });
    await hashQueue.runWhileSaturated(() => postPasswordChange(user).expect(503));

    expect((await postPasswordChange(user)).status).toBe(200);
  });
});
