import { Router } from "express";

import { createAccessPointService } from "./service.js";

const DEFAULT_PAGE_SIZE = 2000;

export function createAccessPointRouter(dependencies) {
  const service = createAccessPointService(dependencies);

  return Router().get("/", (request, response) => {
    const { cursor, limit = DEFAULT_PAGE_SIZE } = request.query;
    response.json(service.getPage(cursor, Number(limit)));
  });
}
