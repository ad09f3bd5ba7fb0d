import fc from "fast-check";
import { traceRouteLine } from "../../src/routing/routeLine.js";
import { createSearchState, findShortestPath } from "../../src/routing/search.js";
import { snapPosition } from "../../src/routing/snapping.js";
import { buildGraphFromWays, offsetPosition } from "./streetNetwork.js";

// A coarse grid makes ways share nodes, which gives loops, parallel edges and equal-cost paths.
// It is small enough for every position to be within snapping distance of every way.
const gridCoordinate = fc.nat(5).map((index) => 60 * index);
const queryPoint = fc.tuple(
  fc.oneof(gridCoordinate, fc.nat(320)),
  fc.oneof(gridCoordinate, fc.nat(320)),
);
const way = fc.record({
  tags: fc.record({
    highway: fc.constantFrom("residential", "footway", "steps"),
    name: fc.constantFrom(undefined, "Quay Road", "Mill Lane"),
  }),
  planePoints: fc.array(fc.tuple(gridCoordinate, gridCoordinate), { minLength: 2, maxLength: 5 }),
});
const scenario = fc.record({
  anchor: fc.tuple(fc.integer({ min: -75, max: 75 }), fc.integer({ min: -179, max: 179 })),
  ways: fc.array(way, { minLength: 1, maxLength: 20, size: "max" }),
  queries: fc.array(fc.tuple(queryPoint, queryPoint), { minLength: 1, maxLength: 60, size: "max" }),
});

/** Calls `assertQuery` with each result of successive searches on seeded random networks. */
export async function assertForRandomQueries(assertQuery) {
  const property = fc.asyncProperty(scenario, async ({ anchor, ways, queries }) => {
    const toPositions = (planePoints) => planePoints.map((point) => offsetPosition(anchor, point));
    const graph = await buildGraphFromWays(
      ways.map(({ tags, planePoints }) => ({ tags, positions: toPositions(planePoints) })),
    );
    const searchState = createSearchState(graph);

    for (const [from, to] of queries.map(toPositions)) {
      const origin = snapPosition(graph, from);
      const destination = snapPosition(graph, to);
      const path = findShortestPath(graph, searchState, origin, destination);
      const line =
        path && traceRouteLine(graph, { from, origin, arcs: path.arcs, destination, to });
      assertQuery({ graph, origin, destination, path, line });
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 80 });
}

/** Like assertForRandomQueries, for the queries that have a path. */
export function assertForRandomRoutes(assertRoute) {
  return assertForRandomQueries((query) => query.path && assertRoute(query));
}
