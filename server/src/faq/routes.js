import { Router } from "express";

import { createCachedJsonSender } from "../http/cachedJsonSender.js";
import { formatTimestamp } from "../lib/time.js";
import { createFaqRepository } from "./repository.js";

export function createFaqRouter({ database }) {
  const repository = createFaqRepository(database);
  const sendCachedJson = createCachedJsonSender();

  return Router().get("/", async (_request, response) => {
    const updateTime = repository.getUpdateTime();
    await sendCachedJson(response, String(updateTime), () => ({
      items: repository
        .listItems()
        .map((item) => ({ ...item, updatedAt: formatTimestamp(item.updatedAt) })),
      updatedAt: updateTime === null ? null : formatTimestamp(updateTime),
    }));
  });
}
