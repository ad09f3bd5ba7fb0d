import { Router } from "express";

import { createCachedJsonSender } from "../http/cachedJsonSender.js";
import { createAccessPointService } from "./service.js";

const DEFAULT_PAGE_SIZE = 2000;

export function createAccessPointRouter(dependencies) {
  const service = createAccessPointService(dependencies);
  const sendCachedJson = createCachedJsonSender();

  return Router().get("/", async (request, response) => {
    const { cursor, limit = DEFAULT_PAGE_SIZE } = request.query;
    const cacheKey = JSON.stringify([service.getLatestCursor(), cursor, limit]);
    await sendCachedJson(response, cacheKey, () => service.getPage(cursor, Number(limit)));
  });
}
