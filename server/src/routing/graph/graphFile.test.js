import { mkdir, readdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, it } from "vitest";
import { buildGraphFromWays, createStreet } from "../../../test/routing/streetNetwork.js";
import { createTemporaryDirectory } from "../../../test/support/temporaryDirectory.js";
import { readGraphFile, writeGraphFile } from "./graphFile.js";

const graph = await buildGraphFromWays([createStreet("Järntorget", [0, 0], [100, 0])]);

async function writeAlteredGraphFile(alterBytes) {
  const graphPath = join(createTemporaryDirectory(), "walk.graph");
  await writeGraphFile(graphPath, graph);
  await writeFile(graphPath, alterBytes(await readFile(graphPath)));
  return graphPath;
}

it("reads back the graph that was written to a new directory", async () => {
  const graphPath = join(createTemporaryDirectory(), "data", "walk.graph");

  await writeGraphFile(graphPath, graph);

  expect(await readGraphFile(graphPath)).toEqual(graph);
});

it("leaves no temporary file when the write fails", async () => {
  const directory = createTemporaryDirectory();
  await mkdir(join(directory, "walk.graph"));

  await expect(writeGraphFile(join(directory, "walk.graph"), graph)).rejects.toThrow("rename");

  expect(await readdir(directory)).toEqual(["walk.graph"]);
});

it("rejects a file with another signature", async () => {
  const graphPath = await writeAlteredGraphFile(() => "id,name,lat,lng,address,likelihood");

  await expect(readGraphFile(graphPath)).rejects.toThrow("is not a walk graph file");
});

it("rejects another format version", async () => {
  const graphPath = await writeAlteredGraphFile((bytes) => bytes.with(8, 2));

  await expect(readGraphFile(graphPath)).rejects.toThrow("has format version 2, expected 1");
});

it("rejects a truncated file", async () => {
  const graphPath = await writeAlteredGraphFile((bytes) => bytes.subarray(0, -1));

  await expect(readGraphFile(graphPath)).rejects.toThrow("has a checksum mismatch");
});
