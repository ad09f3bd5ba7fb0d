import { describe, expect, it } from "vitest";

import { startTestServer } from "../../test/support/testServer.js";

describe("error responses", () => {
  it.each([
    [
      "truncated JSON",
      '{"password":"secret',
      400,
      "invalid_request",
      "The request body is not a valid JSON object.",
    ],
    [
      "a missing field",
      '{"username":"a"}',
      400,
      "invalid_request",
      "request/body must have required property 'password'",
    ],
    [
      "a wrong type",
      '{"username":1,"password":"a"}',
      400,
      "invalid_request",
      "request/body/username must be string",
    ],
    [
      "deep nesting",
      "[".repeat(9000) + "]".repeat(9000),
      400,
      "invalid_request",
      "request/body must be object",
    ],
    [
      "a body over 32 KiB",
      `["${"x".repeat(33_000)}"]`,
      413,
      "payload_too_large",
      "request entity too large",
    ],
  ])("name the cause of %s", async (_name, body, status, code, detail) => {
    const { client } = await startTestServer();

    const response = await client.post("/auth/login").type("json").send(body);

    expect(response.body).toMatchObject({ status, code, detail });
  });

  it("report a form body as 415", async () => {
    const { client } = await startTestServer();

    const response = await client.post("/auth/login").type("form").send("username=a&password=b");

    expect(response.body).toMatchObject({ status: 415, code: "unsupported_media_type" });
  });

  it.each([
    ["/", 404],
    ["/unknown", 404],
    ["/wifi-profiles/%E0", 400],
  ])("report GET %s as problem details with status %i", async (path, status) => {
    const { client } = await startTestServer();

    expect(await client.get(path)).toMatchObject({ status, type: "application/problem+json" });
  });

  it("list the allowed methods on 405", async () => {
    const { client } = await startTestServer();

    expect(await client.get("/auth/login")).toMatchObject({
      status: 405,
      headers: { allow: "POST" },
    });
  });

  it("log an unexpected error's cause instead of returning it", async () => {
    const { client, database, logLines } = await startTestServer();
    database.exec("DROP TABLE faq_items");

    const response = await client.get("/faq");

    expect(response.body.detail).toBe("The server failed to handle the request.");
    expect(logLines.join("")).toContain("no such table: faq_items");
  });
});
