import { describe, expect, it } from "vitest";

import { buildContactMessage } from "../../test/support/factories.js";
import { sendInParallel } from "../../test/support/requests.js";
import { startTestServer } from "../../test/support/testServer.js";

const postMessage = (server, overrides) =>
  server.client.post("/contact").send(buildContactMessage(overrides));

describe("POST /contact", () => {
  it("delivers the message to support with Reply-To set", async () => {
    const server = await startTestServer();

    await postMessage(server, {
      topic: "problem",
      body: "Järntorget has no signal.",
      replyEmail: "sender@example.com",
    });

    expect(await server.readMail()).toMatchObject([
      {
        recipients: ["support@example.com"],
        replyTo: "sender@example.com",
        subject: "Problem from the Veranda app",
        text: expect.stringContaining("Järntorget has no signal."),
      },
    ]);
  });

  it("acknowledges every copy of a localId and delivers one", async () => {
    const server = await startTestServer();
    const { localId } = buildContactMessage();
    const localIds = [localId, localId, localId.toUpperCase()];

    const statuses = await sendInParallel(3, (index) =>
      postMessage(server, { localId: localIds[index] }),
    );

    expect(statuses).toEqual([202, 202, 202]);
    expect(await server.readMail()).toHaveLength(1);
  });

  it("accepts a body of 2000 code points outside the Basic Multilingual Plane", async () => {
    const server = await startTestServer();

    expect((await postMessage(server, { body: "😀".repeat(2000) })).status).toBe(202);
  });

  it.each([
    ["body", "😀".repeat(9)],
    ["body", "x".repeat(2001)],
    ["topic", "billing"],
    ["localId", "1"],
    ["replyEmail", "sender@example.com\r\nBcc: other@example.com"],
    ["replyEmail", "sender@example.com, other@example.com"],
    ["replyEmail", "<b>sender</b>@example.com"],
  ])("responds with 400 naming an invalid %s (case %#)", async (field, value) => {
    const server = await startTestServer();

    const response = await postMessage(server, { [field]: value });

    expect(response.body).toMatchObject({
      status: 400,
      detail: expect.stringContaining(`body/${field}`),
    });
  });

  it("keeps header lines and SMTP commands in the body as text", async () => {
    const server = await startTestServer();

    await postMessage(server, {
      body: "Bcc: other@example.com\r\n.\r\nRCPT TO:<other@example.com>",
    });

    expect(await server.readMail()).toMatchObject([
      {
        recipients: ["support@example.com"],
        headerNames: expect.not.arrayContaining(["bcc"]),
        text: expect.stringContaining("Bcc: other@example.com\n.\nRCPT TO:<other@example.com>"),
      },
    ]);
  });

  it("escapes markup in the HTML part", async () => {
    const server = await startTestServer();
    await postMessage(server, { body: '<a href="x">Open</a>' });

    const [message] = await server.readMail();

    expect(message.html).toContain("&lt;a href=&quot;x&quot;&gt;Open&lt;/a&gt;");
  });
});
