import { describe, expect, it } from "vitest";

import {
  obtainCredentials,
  postLogin,
  postPasswordChange,
  sendInParallel,
} from "../../test/support/requests.js";
import { startTestServer } from "../../test/support/testServer.js";

describe("GET /account", () => {
  it("returns the signed-in account", async () => {
    const server = await startTestServer();
    const details = {
      username: "mobile.customer",
      email: "mobile@example.com",
      msisdn: "46701234567",
    };
    const { client } = await server.createSignedInClient(details);

    const response = await client.get("/account");

    expect(response.body).toEqual({ ...details, passwordChangedAt: "2026-01-01T00:00:00.000Z" });
  });
});

describe("POST /account/password", () => {
  async function startSignedIn() {
    const server = await startTestServer({ now: "2027-03-15T12:00:00Z" });
    return {
      server,
      user: await server.createSignedInClient({
        username: "wifi.customer",
        password: "original-1",
      }),
    };
  }

  it.each([
    ["changed-2", 200],
    ["original-1", 401],
  ])("makes a sign-in with %s respond with %i", async (password, expectedStatus) => {
    const { server, user } = await startSignedIn();

    await postPasswordChange(user, { newPassword: "changed-2" });

    expect((await postLogin(server, { username: "wifi.customer", password })).status).toBe(
      expectedStatus,
    );
  });

  it("keeps the current session, which sees the new passwordChangedAt", async () => {
    const { user } = await startSignedIn();

    await postPasswordChange(user);

    expect((await user.client.get("/account")).body.passwordChangedAt).toBe(
      "2027-03-15T12:00:00.000Z",
    );
  });

  it("increases passwordChangedAt even if the clock has not advanced", async () => {
    const { user } = await startSignedIn();
    await postPasswordChange(user, { newPassword: "changed-2" });

    const response = await postPasswordChange(user, {
      currentPassword: "changed-2",
      newPassword: "changed-3",
    });

    expect(response.body).toEqual({ passwordChangedAt: "2027-03-15T12:00:00.001Z" });
  });

  it("ends the account's other sessions", async () => {
    const { server, user } = await startSignedIn();
    const otherDevice = await server.signIn(user.account);

    await postPasswordChange(user);

    expect((await otherDevice.client.get("/account")).status).toBe(401);
  });

  it("clears a pending emailed password", async () => {
    const { server, user } = await startSignedIn();
    const emailedCredentials = await obtainCredentials(server, user.account);

    await postPasswordChange(user);

    expect((await postLogin(server, emailedCredentials)).status).toBe(401);
  });

  it("emails the customer the time of the change in the operator's zone", async () => {
    const { server, user } = await startSignedIn();

    await postPasswordChange(user);

    expect(await server.readMail(user.account.email)).toMatchObject([
      {
        subject: "Your Veranda password was changed",
        text: expect.stringContaining("Changed: 15 March 2027 at 13:00"),
      },
    ]);
  });

  it("responds with 400 and the violated rule to an invalid new password", async () => {
    const { user } = await startSignedIn();

    const response = await postPasswordChange(user, { newPassword: "abcdefgh" });

    expect(response.body).toMatchObject({
      status: 400,
      code: "invalid_password",
      detail: "newPassword must contain a letter and a digit.",
    });
  });

  it("applies only one of two concurrent changes", async () => {
    const { user } = await startSignedIn();

    const statuses = await sendInParallel(2, (index) =>
      postPasswordChange(user, { newPassword: `changed-${index}` }),
    );

    expect(statuses).toEqual([200, 403]);
  });
});
