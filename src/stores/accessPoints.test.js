import { DAY_MS, HOUR_MS } from "~/lib/durations";
import { ApiError } from "~/network/ApiError";

import { createSimulatedDevice } from "../../dev/standIns";
import {
  buildAccessPoint,
  buildAccessPointGrid,
  buildFeedPage,
} from "../../tests/support/accessPoints";
import { createAccessPointStore } from "./accessPoints";

const NO_RESPONSE = new ApiError("Network Error", { code: "no_response" });
const CURSOR_INVALID = new ApiError("Gone", { code: "cursor_invalid", status: 410 });

const buildPage = (ids, fields) =>
  buildFeedPage({ items: ids.map((id) => buildAccessPoint({ id })), ...fields });

let keyValueStorage;

beforeEach(() => {
  ({ keyValueStorage } = createSimulatedDevice({ httpConfig: {} }).services);
  jest.spyOn(Date, "now").mockReturnValue(DAY_MS);
});

afterEach(() => jest.restoreAllMocks());

function advanceClock(durationMs) {
  Date.now.mockReturnValue(Date.now() + durationMs);
}

/** Synchronizes a new store with a feed that gives `responses` in order, and then no response. */
async function launchStore(...responses) {
  const cursors = [];
  async function getAccessPointPage(cursor) {
    cursors.push(cursor);
    const response = responses.shift() ?? NO_RESPONSE;
    if (response instanceof Error) throw response;
    return response;
  }
  const store = createAccessPointStore({ api: { getAccessPointPage }, keyValueStorage });
  await store.getState().syncAccessPoints();
  const { index, ...state } = store.getState();
  return { ...state, cursors, ids: index && [...index.accessPointsById.keys()] };
}

it("downloads pages until the feed ends", async () => {
  const { ids } = await launchStore(buildPage(["a"], { hasMore: true }), buildPage(["b"]));

  expect(ids).toEqual(["a", "b"]);
});

it("publishes no partial list", async () => {
  const state = await launchStore(buildPage(["a"], { hasMore: true, totalCount: 2 }));

  expect(state).toMatchObject({
    ids: null,
    error: NO_RESPONSE,
    progress: { downloadedCount: 1, totalCount: 2 },
  });
});

it("resumes an interrupted download after a relaunch", async () => {
  await launchStore(buildPage(["a"], { hasMore: true, cursor: "page-2" }));

  expect(await launchStore(buildPage(["b"]))).toMatchObject({
    cursors: ["page-2"],
    ids: ["a", "b"],
  });
});

it("sends no request while the list is under a day old", async () => {
  await launchStore(buildPage(["a"]));
  advanceClock(23 * HOUR_MS);

  expect(await launchStore()).toMatchObject({ cursors: [], ids: ["a"] });
});

it("applies additions and deletions after a day", async () => {
  await launchStore(buildPage(["a", "b"], { cursor: "day-1" }));
  advanceClock(DAY_MS);

  expect(await launchStore(buildPage(["c"], { deletedIds: ["a"] }))).toMatchObject({
    cursors: ["day-1"],
    ids: ["b", "c"],
  });
});

it("keeps the list after 30 days offline", async () => {
  await launchStore(buildPage(["a"]));
  advanceClock(30 * DAY_MS);

  expect(await launchStore()).toMatchObject({ ids: ["a"], error: NO_RESPONSE });
});

describe("when the download after an invalidated cursor is interrupted", () => {
  beforeEach(async () => {
    await launchStore(buildPage(["old"]));
    advanceClock(DAY_MS);
    await launchStore(CURSOR_INVALID, buildPage(["a"], { hasMore: true }));
  });

  it("keeps the previous list", async () => {
    expect((await launchStore()).ids).toEqual(["old"]);
  });

  it("replaces the previous list on completion", async () => {
    expect((await launchStore(buildPage(["b"]))).ids).toEqual(["a", "b"]);
  });
});

it("removes superseded batches from storage", async () => {
  await launchStore(buildPage(["a"]));
  advanceClock(DAY_MS);
  await launchStore(buildPage(["a"]));

  expect(await keyValueStorage.getAllKeys()).toHaveLength(2);
});

it("stores a list that exceeds Android's limit for one value", async () => {
  const items = buildAccessPointGrid(44, 0.001).map((item) => ({
    ...item,
    name: "図".repeat(200),
    addressText: "通".repeat(300),
  }));
  await launchStore(buildFeedPage({ items }));

  expect((await launchStore()).ids).toHaveLength(1936);
});

it.each([
  ["a truncated batch", 0, '{"rows":[["a",'],
  ["a batch of another shape", 0, "[]"],
  ["a manifest of another version", 1, '{"version":2}'],
])("downloads the list again after %s", async (_description, keyIndex, value) => {
  await launchStore(buildPage(["a"]));
  await keyValueStorage.setItem((await keyValueStorage.getAllKeys())[keyIndex], value);

  expect(await launchStore(buildPage(["b"]))).toMatchObject({ cursors: [undefined], ids: ["b"] });
});

it("works from memory when the disk is full", async () => {
  jest.spyOn(keyValueStorage, "setItem").mockRejectedValue(new Error("SQLITE_FULL"));

  expect(await launchStore(buildPage(["a"]))).toMatchObject({ ids: ["a"], error: null });
});
