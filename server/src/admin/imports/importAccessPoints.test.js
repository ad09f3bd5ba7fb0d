import { beforeEach, describe, expect, it } from "vitest";
import { openTestDatabase, selectRows, writeInputFile } from "../../../test/admin/fixtures.js";
import { importAccessPoints } from "./importAccessPoints.js";

const buildRow = (id, name = "Library") => `${id},${name},57.7,11.97,Main Street 1,high`;
const ORIGINAL_ROWS = [buildRow("a"), buildRow("b"), buildRow("c")];
const UPDATED_ROWS = [buildRow("a"), buildRow("b", "Station"), buildRow("d")];

let database;
const runImport = (rows, options) =>
  importAccessPoints(
    database,
    writeInputFile(["id,name,lat,lng,address,likelihood", ...rows]),
    options,
  );
const listCurrentIds = () =>
  selectRows(database, "SELECT id FROM access_points WHERE NOT is_deleted ORDER BY id").flat();

beforeEach(async () => {
  database = await openTestDatabase();
  await runImport(ORIGINAL_ROWS);
});

describe("importAccessPoints", () => {
  it("stores each column", () => {
    expect(
      selectRows(
        database,
        "SELECT name, lat, lng, address_text, likelihood FROM access_points LIMIT 1",
      ),
    ).toEqual([["Library", 57.7, 11.97, "Main Street 1", "high"]]);
  });

  it("counts added, changed, removed and unchanged rows", async () => {
    expect(await runImport(UPDATED_ROWS)).toMatchObject({
      addedCount: 1,
      changedCount: 1,
      removedCount: 1,
      unchangedCount: 1,
    });
  });

  it("adds only the differences to the change feed", async () => {
    await runImport(UPDATED_ROWS);

    expect(
      selectRows(database, "SELECT id, is_deleted FROM access_points WHERE revision > 3"),
    ).toEqual([
      ["b", 0],
      ["d", 0],
      ["c", 1],
    ]);
  });

  it("adds a removed access point again", async () => {
    await runImport(UPDATED_ROWS);

    await runImport(ORIGINAL_ROWS);

    expect(listCurrentIds()).toEqual(["a", "b", "c"]);
  });

  it("refuses to remove more than half of the list", async () => {
    await expect(runImport([buildRow("a")])).rejects.toThrow("would remove 2 of 3 access points");
    expect(listCurrentIds()).toEqual(["a", "b", "c"]);
  });

  it("removes more than half of the list with force", async () => {
    await runImport([buildRow("a")], { force: true });

    expect(listCurrentIds()).toEqual(["a"]);
  });

  it("refuses the position 0, 0", async () => {
    await expect(runImport([...ORIGINAL_ROWS, "d,Pier,0,0,Quay 1,medium"])).rejects.toThrow(
      "line 5, column lat and lng",
    );
  });

  it("writes nothing in a dry run", async () => {
    await runImport(UPDATED_ROWS, { dryRun: true });

    expect(listCurrentIds()).toEqual(["a", "b", "c"]);
  });
});
