import { describe, expect, it } from "vitest";

import { insertCustomer } from "../../test/support/factories.js";
import { postCredentialRequest } from "../../test/support/requests.js";
import { startTestServer } from "../../test/support/testServer.js";

const CUSTOMER = {
  customerId: "C-204815",
  nationalId: "19800101-1234",
  email: "customer@example.com",
};

async function submitRequest(requestOverrides, customerOverrides) {
  const server = await startTestServer();
  const customer = insertCustomer(server.database, { ...CUSTOMER, ...customerOverrides });
  await postCredentialRequest(server, customer, requestOverrides);
  return server;
}

async function readRecipients(server) {
  return (await server.readMail()).flatMap((message) => message.recipients);
}

describe("credential request matching", () => {
  it.each([
    { customerRef: "C-204815" },
    { customerRef: " c 204.815" },
    { customerRef: "198001011234" },
    { email: "CUSTOMER@Example.com" },
  ])("emails the address on record and support for %j", async (overrides) => {
    const server = await submitRequest(overrides);

    expect(await readRecipients(server)).toEqual(["customer@example.com", "support@example.com"]);
  });

  it.each([
    ["The email address differs", { email: "other@example.com" }, {}],
    ["No customer has this", { customerRef: "C-0" }, {}],
    ["The customer is suspended", {}, { status: "suspended" }],
  ])("emails only support, with the outcome: %s", async (expectedText, request, customer) => {
    const server = await submitRequest(request, customer);

    expect(await server.readMail()).toMatchObject([
      { to: "support@example.com", text: expect.stringContaining(expectedText) },
    ]);
  });

  it.each([
    ["emailed", {}],
    ["rejected", { customerRef: "C-0" }],
  ])("records the status %s for %j", async (expectedStatus, overrides) => {
    const { database, scheduler } = await submitRequest(overrides);

    await scheduler.runMailJob();

    expect(database.prepare("SELECT status FROM credential_requests").pluck().get()).toBe(
      expectedStatus,
    );
  });

  it.each([
    ["a customer's", {}, "Customer: C-204815\n"],
    ["unknown", { nationalId: "1" }, "Customer: 198•••••••••\n"],
    ["also the customer ID", { customerId: "19800101-1234" }, "Customer: 198•••••••••\n"],
  ])(
    "keeps a national ID that is %s out of the support notice",
    async (_name, customer, expectedLine) => {
      const server = await submitRequest({ customerRef: "19800101-1234" }, customer);

      const [notice] = await server.readMail("support@example.com");

      expect(notice.text).toContain(expectedLine);
    },
  );

  it("escapes markup in the customer's name", async () => {
    const server = await submitRequest({}, { name: "<b>Shop</b> & Co" });

    const [message] = await server.readMail("customer@example.com");

    expect(message.html).toContain("Hello &lt;b&gt;Shop&lt;/b&gt; &amp; Co,");
  });
});
