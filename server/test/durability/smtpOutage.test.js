import { beforeEach, describe, expect, it } from "vitest";
import { buildContactMessage } from "../support/factories.js";
import { postLogin } from "../support/requests.js";
import { startServerProcess, startServerWithAccount } from "./serverProcess.js";
import { startSmtpOutage } from "./smtpOutage.js";

let outage;
let server;

beforeEach(async () => {
  outage = await startSmtpOutage();
  server = await startServerWithAccount({ SMTP_URL: outage.url });
});

async function postDuringOutage(route, body) {
  await server.client.post(route).send(body).expect(202);
  await outage.firstFailure;
}

describe("mail queued during an SMTP outage", () => {
  it("is delivered when the outage ends", async () => {
    await postDuringOutage("/contact", buildContactMessage({ body: "Sent during the outage." }));

    const { waitForMail } = await outage.restoreService();

    expect((await waitForMail("support@example.com")).text).toContain("Sent during the outage.");
  });

  it("is delivered with a working password after SIGKILL and a restart", async () => {
    const { customerId, email, username } = server.account;
    await postDuringOutage("/credential-requests", {
      customerRef: customerId,
      email,
      consent: true,
    });
    await server.kill();

    const { waitForMail } = await outage.restoreService();
    const { client } = await startServerProcess(server.environment);

    const [, password] = /^Password: (.+)$/m.exec((await waitForMail(email)).text);
    const response = await postLogin({ client }, { username, password });
    expect(response.status).toBe(200);
  });
});
