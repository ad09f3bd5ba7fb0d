import { Router } from "express";

import { formatTimestamp } from "../lib/time.js";
import { createFaqRepository } from "./repository.js";

export function createFaqRouter({ database }) {
  const repository = createFaqRepository(database);

  return Router().get("/", (_request, response) => {
    const items = repository
      .listItems()
      .map((item) => ({ ...item, updatedAt: formatTimestamp(item.updatedAt) }));
    const updateTimes = items.map((item) => item.updatedAt).sort();
    response.json({ items, updatedAt: updateTimes.at(-1) ?? null });
  });
}
