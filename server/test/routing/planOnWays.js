import { createPlanner } from "../../src/routing/planner.js";
import { buildGraphFromWays, toPosition } from "./streetNetwork.js";

/** Plans a route on `wayShapes` between two `[eastMeters, northMeters]` points. */
export async function planOnWays(wayShapes, fromPoint, toPoint) {
  const planner = createPlanner(await buildGraphFromWays(wayShapes));
  return planner.planRoute(toPosition(fromPoint), toPosition(toPoint));
}

/**
 * Plans a route from [0, 0] to `toPoint`, and returns each step before the
 * arrival as "<maneuver> <streetName or wayKind> <distanceMeters>".
 */
export async function describeSteps(wayShapes, toPoint) {
  const { steps } = await planOnWays(wayShapes, [0, 0], toPoint);
  return steps
    .slice(0, -1)
    .map((step) => `${step.maneuver} ${step.streetName ?? step.wayKind} ${step.distanceMeters}`);
}
