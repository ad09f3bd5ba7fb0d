import { promisify } from "node:util";
import zlib from "node:zlib";

import { LRUCache } from "lru-cache";

const MAX_CACHE_BYTES = 32 * 1024 ** 2;
const MAX_ENTRY_COUNT = 10_000;

const gzip = promisify(zlib.gzip);

/** For large responses that are the same for every client: builds and compresses each one once. */
export function createCachedJsonSender() {
  const cache = new LRUCache({
    max: MAX_ENTRY_COUNT,
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (compressedBody) => compressedBody.length,
  });

  /** `cacheKey` must change whenever the result of `buildBody` does. */
  return async function sendCachedJson(response, cacheKey, buildBody) {
    if (!response.req.acceptsEncodings("gzip")) {
      response.json(buildBody());
      return;
    }

    const compressedBody = cache.get(cacheKey) ?? (await gzip(JSON.stringify(buildBody())));
    cache.set(cacheKey, compressedBody);
    response.set("Content-Encoding", "gzip").type("json").send(compressedBody);
  };
}
