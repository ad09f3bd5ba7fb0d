import { describe, expect, it } from "vitest";

import { insertAccessPoint } from "../../test/support/factories.js";
import { startTestServer } from "../../test/support/testServer.js";

async function startFeed(ids) {
  const server = await startTestServer();
  const { client } = await server.createSignedInClient();
  for (const id of ids) insertAccessPoint(server.database, { id });
  return {
    database: server.database,
    client,
    readPage: async (query) => (await client.get("/access-points").query(query)).body,
  };
}

describe("GET /access-points", () => {
  it("has no service region when there are no access points", async () => {
    const { readPage } = await startFeed([]);

    expect(await readPage()).toEqual({
      items: [],
      deletedIds: [],
      cursor: expect.any(String),
      hasMore: false,
      totalCount: 0,
      updatedAt: null,
      serviceRegion: null,
    });
  });

  it("returns every field of an access point", async () => {
    const { database, readPage } = await startFeed([]);
    const fields = {
      id: "007",
      name: 'Café "Å"',
      lat: 57.704467,
      lng: -11.9,
      addressText: "Quay 1",
      likelihood: "medium",
    };
    insertAccessPoint(database, { ...fields, updatedAt: Date.parse("2027-03-01T08:00:00.123Z") });

    expect((await readPage()).items).toEqual([
      { ...fields, updatedAt: "2027-03-01T08:00:00.123Z" },
    ]);
  });

  it("pages through the list until hasMore is false", async () => {
    const { readPage } = await startFeed(["a", "b", "c", "d"]);

    const firstPage = await readPage({ limit: 2 });
    const secondPage = await readPage({ limit: 2, cursor: firstPage.cursor });

    expect([firstPage, secondPage]).toMatchObject([
      { items: [{ id: "a" }, { id: "b" }], hasMore: true, totalCount: 4 },
      { items: [{ id: "c" }, { id: "d" }], hasMore: false },
    ]);
  });

  it("treats an empty cursor as none", async () => {
    const { readPage } = await startFeed(["a"]);

    expect((await readPage({ cursor: "" })).items).toHaveLength(1);
  });

  it("returns the same cursor when nothing has changed", async () => {
    const { readPage } = await startFeed(["a"]);
    const { cursor } = await readPage();

    expect(await readPage({ cursor })).toMatchObject({ items: [], deletedIds: [], cursor });
  });

  it("includes changes made to earlier pages during a download", async () => {
    const { database, readPage } = await startFeed(["a", "b", "c"]);
    const { cursor } = await readPage({ limit: 2 });

    insertAccessPoint(database, { id: "a", name: "Renamed" });
    insertAccessPoint(database, { id: "b", isDeleted: true });

    expect(await readPage({ cursor })).toMatchObject({
      items: [{ id: "c" }, { id: "a", name: "Renamed" }],
      deletedIds: ["b"],
      totalCount: 2,
    });
  });

  it("shrinks the service region when an access point is removed", async () => {
    const { database, readPage } = await startFeed([]);
    insertAccessPoint(database, { lat: 57, lng: 12 });
    insertAccessPoint(database, { lat: 58, lng: 11 });
    const outlier = insertAccessPoint(database, { lat: 67, lng: 20 });
    await readPage();

    insertAccessPoint(database, { ...outlier, isDeleted: true });

    expect((await readPage()).serviceRegion).toEqual({ south: 57, west: 11, north: 58, east: 12 });
  });

  it("responds with 410 to a cursor from an earlier epoch", async () => {
    const { database, readPage } = await startFeed(["a"]);
    const { cursor } = await readPage();

    database.exec("REPLACE INTO access_point_feed (id) VALUES (1)");

    expect(await readPage({ cursor })).toMatchObject({ status: 410, code: "cursor_invalid" });
  });

  it.each([
    ["malformed", "x"],
    ["ahead of the feed", "0"],
  ])("responds with 410 to a cursor that is %s", async (_name, suffix) => {
    const { readPage } = await startFeed(["a"]);
    const { cursor } = await readPage();

    expect((await readPage({ cursor: cursor + suffix })).status).toBe(410);
  });

  it("sends plain JSON to a client that does not accept gzip", async () => {
    const { client } = await startFeed(["a"]);

    const response = await client.get("/access-points").set("Accept-Encoding", "identity");

    expect(response.headers["content-encoding"]).toBeUndefined();
    expect(response.body.items).toMatchObject([{ id: "a" }]);
  });

  it("compresses a page for a client that accepts gzip", async () => {
    const { client } = await startFeed(["a"]);

    const response = await client.get("/access-points").set("Accept-Encoding", "gzip");

    expect(response.headers["content-encoding"]).toBe("gzip");
  });
});
