import { expect, it } from "vitest";
import { assertForRandomQueries, assertForRandomRoutes } from "../../test/routing/randomRoutes.js";
import {
  countVertices,
  getArcEdge,
  getArcTarget,
  getBackwardArc,
  getEdgeLength,
  getForwardArc,
} from "./graph/walkGraph.js";

function listEnds(graph, { edge, offsetMeters }) {
  return [
    [graph.arcSources[getForwardArc(edge)], offsetMeters],
    [graph.arcSources[getBackwardArc(edge)], getEdgeLength(graph, edge) - offsetMeters],
  ];
}

/** Plain Dijkstra over the arc list, without the queue, adjacency arrays or heuristic. */
function measureWithDijkstra(graph, origin, destination) {
  const distances = new Array(countVertices(graph)).fill(Infinity);
  const relaxVertex = (vertex, distance) => {
    distances[vertex] = Math.min(distances[vertex], distance);
  };
  for (const [vertex, distance] of listEnds(graph, origin)) relaxVertex(vertex, distance);

  const unsettled = new Set(distances.keys());
  while (unsettled.size > 0) {
    const nearest = [...unsettled].reduce((best, vertex) =>
      distances[vertex] < distances[best] ? vertex : best,
    );
    unsettled.delete(nearest);
    graph.arcSources.forEach((source, arc) => {
      if (source !== nearest) return;
      relaxVertex(
        getArcTarget(graph, arc),
        distances[source] + getEdgeLength(graph, getArcEdge(arc)),
      );
    });
  }

  const sharesEdge = origin.edge === destination.edge;
  return Math.min(
    sharesEdge ? Math.abs(origin.offsetMeters - destination.offsetMeters) : Infinity,
    ...listEnds(graph, destination).map(([vertex, distance]) => distances[vertex] + distance),
  );
}

it("returns the same cost as plain Dijkstra", async () => {
  await assertForRandomQueries(({ graph, origin, destination, path }) => {
    const expectedLength = measureWithDijkstra(graph, origin, destination);

    expect(path?.lengthMeters ?? Infinity).toBeCloseTo(expectedLength, 2);
  });
});

it("returns arcs that each start where the previous one ends", async () => {
  await assertForRandomRoutes(({ graph, path: { arcs } }) => {
    const targets = arcs.slice(0, -1).map((arc) => getArcTarget(graph, arc));

    expect(arcs.slice(1).map((arc) => graph.arcSources[arc])).toEqual(targets);
  });
});

it("returns arcs whose traced length is the cost", async () => {
  await assertForRandomRoutes(({ path, line: { legs } }) => {
    expect(legs.at(-1).endMeters - legs[0].startMeters).toBeCloseTo(path.lengthMeters, 2);
  });
});
