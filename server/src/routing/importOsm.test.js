import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import fc from "fast-check";
import { expect, it, vi } from "vitest";
import { encodePbf } from "../../test/routing/pbfWriter.js";
import {
  createStreet,
  createWay,
  toOsmElements,
  toPosition,
} from "../../test/routing/streetNetwork.js";
import { createTemporaryDirectory } from "../../test/support/temporaryDirectory.js";
import { readGraphFile } from "./graph/graphFile.js";
import { importOsm } from "./importOsm.js";
import { createPlanner } from "./planner.js";

const MOTORWAY = createWay({ highway: "motorway" }, [0, 0], [100, 200]);
const EXTRACT = encodePbf(
  toOsmElements([
    createStreet("Quay Road", [0, 0], [100, 0], [300, 0]),
    createStreet("Allée Mühle", [100, 0], [100, 200]),
    MOTORWAY,
  ]),
);

async function writeInputFile(contents) {
  const directory = createTemporaryDirectory();
  const inputPath = join(directory, "city.osm.pbf");
  await writeFile(inputPath, contents);
  return { inputPath, outputPath: join(directory, "walk.graph") };
}

it("resolves with the counts of the walkable network", async () => {
  const counts = await importOsm(await writeInputFile(EXTRACT));

  expect(counts).toEqual({ wayCount: 2, vertexCount: 4, edgeCount: 3 });
});

it("writes a graph that routes along the extract's streets", async () => {
  const paths = await writeInputFile(EXTRACT);
  await importOsm(paths);
  const planner = createPlanner(await readGraphFile(paths.outputPath));

  const route = planner.planRoute(toPosition([0, 0]), toPosition([100, 200]));

  expect(route.steps[1]).toMatchObject({ streetName: "Allée Mühle", distanceMeters: 200 });
});

it("distinguishes node ids above 2^32", async () => {
  const extract = encodePbf([
    { type: "node", id: 1, lat: 50, lon: 10 },
    { type: "node", id: 2 ** 33 + 1, lat: 50.001, lon: 10 },
    { type: "way", id: 1, refs: [1, 2 ** 33 + 1], tags: { highway: "path" } },
  ]);

  expect(await importOsm(await writeInputFile(extract))).toMatchObject({ vertexCount: 2 });
});

it("reports progress after each scan and at completion", async () => {
  const onProgress = vi.fn();

  await importOsm({ ...(await writeInputFile(EXTRACT)), onProgress });

  expect([...new Set(onProgress.mock.calls.flat())]).toEqual([0.4, 0.8, 1]);
});

it("rejects a missing file", async () => {
  const { inputPath, outputPath } = await writeInputFile(EXTRACT);

  await expect(importOsm({ inputPath: `${inputPath}.missing`, outputPath })).rejects.toThrow(
    /^Cannot read .*city\.osm\.pbf\.missing: ENOENT/,
  );
});

it.each([
  ["an empty file", "", "is not an OpenStreetMap PBF file"],
  ["OSM XML", '<?xml version="1.0"?><osm version="0.6"/>', "is not an OpenStreetMap PBF file"],
  ["a truncated file", EXTRACT.subarray(0, -10), "is truncated or corrupt"],
  ["a corrupt block", Buffer.from(EXTRACT).fill(0, EXTRACT.length - 20), "is truncated or corrupt"],
  ["an extract of motorways", encodePbf(toOsmElements([MOTORWAY])), "contains no walkable ways"],
])("rejects %s", async (_description, contents, expectedMessage) => {
  await expect(importOsm(await writeInputFile(contents))).rejects.toThrow(expectedMessage);
});

it("keeps the previous graph wherever the file is truncated", async () => {
  const property = fc.asyncProperty(fc.nat(EXTRACT.length - 1), async (byteCount) => {
    const paths = await writeInputFile(EXTRACT.subarray(0, byteCount));
    await writeFile(paths.outputPath, "previous graph");

    await expect(importOsm(paths)).rejects.toThrow(/PBF file|truncated|no walkable ways/);

    expect(await readFile(paths.outputPath, "utf8")).toBe("previous graph");
  });

  await fc.assert(property, { seed: 1, numRuns: 40 });
});
