import { describe, expect, it } from "vitest";

import { startTestServer } from "../../test/support/testServer.js";

describe("GET /faq", () => {
  it("is empty before the first import", async () => {
    const { client } = await startTestServer();

    const response = await client.get("/faq").set("Accept-Encoding", "identity");

    expect(response.body).toEqual({ items: [], updatedAt: null });
  });

  it("lists newly imported items in order, with the time of the latest change", async () => {
    const { client, database } = await startTestServer();
    await client.get("/faq");

    database.exec(`INSERT INTO faq_items (id, question, answer, sort_order, updated_at)
      VALUES ('cost', 'Is it free?', 'Yes.', 10, 1000), ('setup', 'How?', 'In the app.', 2, 2000)`);

    expect((await client.get("/faq")).body).toEqual({
      items: [
        {
          id: "setup",
          question: "How?",
          answer: "In the app.",
          order: 2,
          updatedAt: "1970-01-01T00:00:02.000Z",
        },
        {
          id: "cost",
          question: "Is it free?",
          answer: "Yes.",
          order: 10,
          updatedAt: "1970-01-01T00:00:01.000Z",
        },
      ],
      updatedAt: "1970-01-01T00:00:02.000Z",
    });
  });
});
