import { randomUUID } from "node:crypto";
import { mkdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { dirname } from "node:path";
import { deserialize, serialize } from "node:v8";
import { crc32 } from "node:zlib";
import Flatbush from "flatbush";

// Increment FORMAT_VERSION with any change to the fields of WalkGraph or to their meaning.
const FORMAT_VERSION = 1;
const SIGNATURE = "VRNDWALK";
const VERSION_OFFSET = 8;
const CHECKSUM_OFFSET = 12;
const HEADER_BYTE_COUNT = 16;

/** Replaces the file at `graphPath` atomically: a reader sees the old graph or the new one. */
export async function writeGraphFile(graphPath, graph) {
  const body = serialize({ ...graph, spatialIndex: graph.spatialIndex.data });
  const header = Buffer.alloc(HEADER_BYTE_COUNT);
  header.write(SIGNATURE);
  header.writeUInt32LE(FORMAT_VERSION, VERSION_OFFSET);
  header.writeUInt32LE(crc32(body), CHECKSUM_OFFSET);

  const temporaryPath = `${graphPath}.${randomUUID()}.tmp`;
  await mkdir(dirname(graphPath), { recursive: true });
  try {
    await writeFile(temporaryPath, [header, body], { flush: true });
    await rename(temporaryPath, graphPath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

/** @returns {Promise<import("./walkGraph.js").WalkGraph>} */
export async function readGraphFile(graphPath) {
  const file = await readFile(graphPath);
  if (file.length < HEADER_BYTE_COUNT || file.toString("utf8", 0, VERSION_OFFSET) !== SIGNATURE) {
    throw new Error(`${graphPath} is not a walk graph file; create it with import-osm`);
  }
  const version = file.readUInt32LE(VERSION_OFFSET);
  if (version !== FORMAT_VERSION) {
    throw new Error(
      `${graphPath} has format version ${version}, expected ${FORMAT_VERSION}; rerun import-osm`,
    );
  }
  const body = file.subarray(HEADER_BYTE_COUNT);
  if (crc32(body) !== file.readUInt32LE(CHECKSUM_OFFSET)) {
    throw new Error(`${graphPath} has a checksum mismatch; rerun import-osm`);
  }
  const graph = deserialize(body);
  return { ...graph, spatialIndex: Flatbush.from(graph.spatialIndex) };
}
