import { Router } from "express";
import { HttpError } from "../http/HttpError.js";
import { createPlannerCache } from "./plannerCache.js";
import { createRouteRepository } from "./repository.js";

function parseOrigin(text) {
  const [lat, lng] = text.split(",").map(Number);
  if (Math.abs(lat) <= 90 && Math.abs(lng) <= 180) return [lat, lng];
  const detail = "from must be lat,lng with lat from -90 to 90 and lng from -180 to 180";
  throw new HttpError(400, "invalid_request", detail);
}

export function createRouteRouter({ database, config, logger }) {
  const repository = createRouteRepository(database);
  const plannerCache = createPlannerCache({ graphPath: config.walkGraphPath, logger });
  const router = Router();

  // Loads at startup, so that a corrupt graph is logged before a customer asks for a route.
  plannerCache.getPlanner();

  router.get("/route", async (request, response) => {
    const { from, to: accessPointId } = request.query;
    const origin = parseOrigin(from);
    const destination = repository.findAccessPointPosition(accessPointId);
    if (!destination) {
      throw new HttpError(404, "access_point_not_found", "to is not the id of an access point");
    }
    const planner = await plannerCache.getPlanner();
    if (!planner) throw new HttpError(503, "routing_unavailable", "No walk graph is loaded");

    response.json({ accessPointId, ...planner.planRoute(origin, destination) });
  });

  return router;
}
