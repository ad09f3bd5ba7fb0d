import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import { buffer } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import { OSMTransform } from "osm-pbf-parser-node";

const FIRST_BLOCK_TYPE = "OSMHeader";
const SIGNATURE_BYTE_COUNT = 32;

/** OSMTransform throws from `_transform`, which a stream would raise as an uncaught exception. */
class OsmParser extends OSMTransform {
  _transform(chunk, encoding, callback) {
    try {
      super._transform(chunk, encoding, callback);
    } catch (error) {
      callback(error);
    }
  }
}

// The parser takes any first four bytes for a block length, and would buffer up to 4 GB.
async function assertPbfSignature(inputPath) {
  const stream = createReadStream(inputPath, { end: SIGNATURE_BYTE_COUNT - 1 });
  const signature = await buffer(stream).catch((cause) => {
    throw new Error(`Cannot read ${inputPath}: ${cause.message}`, { cause });
  });
  if (!signature.includes(FIRST_BLOCK_TYPE)) {
    throw new Error(`${inputPath} is not an OpenStreetMap PBF file (.osm.pbf)`);
  }
}

/**
 * Streams an .osm.pbf file.
 *
 * @param {string} inputPath
 * @param {(element: import("./walkNetwork.js").OsmElement) => void} onElement
 * @param {(fraction: number) => void} onProgress Receives the fraction of the file read.
 */
export async function readPbfElements(inputPath, onElement, onProgress) {
  await assertPbfSignature(inputPath);
  const { size } = await stat(inputPath);
  const fileStream = createReadStream(inputPath);
  try {
    await pipeline(fileStream, new OsmParser(), async (blocks) => {
      for await (const elements of blocks) {
        for (const element of elements) onElement(element);
        onProgress(fileStream.bytesRead / size);
      }
    });
  } catch (cause) {
    throw new Error(`${inputPath} is truncated or corrupt: ${cause.message}`, { cause });
  }
}
