import { describe, expect, it } from "vitest";

import { insertAccount, insertCustomer, suspendCustomer } from "../../test/support/factories.js";
import {
  obtainCredentials,
  postAuthentication,
  postCredentialRequest,
  postLogin,
  postWifiProfile,
} from "../../test/support/requests.js";
import { startTestServer } from "../../test/support/testServer.js";
import { HOUR_MS, MINUTE_MS } from "../lib/time.js";

async function startWithPendingPassword() {
  const server = await startTestServer({ now: "2027-03-15T12:00:00Z" });
  const account = await insertAccount(server.database);
  return { server, account, credentials: await obtainCredentials(server, account) };
}

describe("emailed credentials", () => {
  it("sign in a customer who had no account, under a generated username", async () => {
    const server = await startTestServer();
    const credentials = await obtainCredentials(server, insertCustomer(server.database));

    const response = await postLogin(server, credentials);

    expect(response.body.username).toMatch(/^[a-z]{6}\d{3}$/);
  });

  it("leave the current password working", async () => {
    const { server, account } = await startWithPendingPassword();

    expect((await postLogin(server, account)).status).toBe(200);
  });

  it("stay pending while a device uses the current password", async () => {
    const { server, account, credentials } = await startWithPendingPassword();
    await postAuthentication(server, account).expect(200);

    expect((await postLogin(server, credentials)).status).toBe(200);
  });

  it.each([
    ["in the app", postLogin],
    ["on the network", postAuthentication],
  ])("replace the current password at first use %s", async (_name, submitCredentials) => {
    const { server, account, credentials } = await startWithPendingPassword();

    await submitCredentials(server, credentials).expect(200);

    expect((await postLogin(server, account)).status).toBe(401);
  });

  it("end earlier sessions at first use", async () => {
    const { server, account, credentials } = await startWithPendingPassword();
    const { client } = await server.signIn(account);

    await postLogin(server, credentials);

    expect((await client.get("/account")).status).toBe(401);
  });

  it("keep the session that first uses them for a Wi-Fi profile", async () => {
    const { server, account, credentials } = await startWithPendingPassword();
    const user = await server.signIn(account);

    await postWifiProfile(user, { password: credentials.password });

    expect((await user.client.get("/account")).body.passwordChangedAt).toBe(
      "2027-03-15T12:00:00.000Z",
    );
  });

  it.each([
    [200, 71],
    [401, 72],
  ])("get %i when first used after %i hours", async (expectedStatus, hours) => {
    const { server, credentials } = await startWithPendingPassword();
    server.clock.advanceTime(hours * HOUR_MS);

    expect((await postLogin(server, credentials)).status).toBe(expectedStatus);
  });

  it("no longer expire once used", async () => {
    const { server, credentials } = await startWithPendingPassword();
    await postLogin(server, credentials);
    server.clock.advanceTime(100 * HOUR_MS);

    expect((await postLogin(server, credentials)).status).toBe(200);
  });

  it("are superseded by newer ones", async () => {
    const { server, account, credentials } = await startWithPendingPassword();

    await obtainCredentials(server, account);

    expect((await postLogin(server, credentials)).status).toBe(401);
  });

  it("are not superseded by an email that could not be delivered", async () => {
    const { server, account, credentials } = await startWithPendingPassword();
    server.smtpSink.refusedRecipients.add(account.email);
    await postCredentialRequest(server, account);
    await server.scheduler.runMailJob();

    expect((await postLogin(server, credentials)).status).toBe(200);
  });

  it("are not sent if the customer is suspended while the email is queued", async () => {
    const server = await startTestServer();
    const customer = insertCustomer(server.database);
    server.smtpSink.refusedRecipients.add(customer.email);
    await postCredentialRequest(server, customer);
    await server.scheduler.runMailJob();
    server.smtpSink.refusedRecipients.clear();

    suspendCustomer(server.database, customer);
    server.clock.advanceTime(MINUTE_MS);

    expect(await server.readMail(customer.email)).toEqual([]);
  });

  it("leave no password in the database", async () => {
    const { server, credentials } = await startWithPendingPassword();

    expect(server.database.serialize().includes(credentials.password)).toBe(false);
  });

  it("leave no password in the support notice", async () => {
    const { server, credentials } = await startWithPendingPassword();

    const [notice] = await server.readMail("support@example.com");

    expect(notice.text + notice.html).not.toContain(credentials.password);
  });
});
