import FlatQueue from "flatqueue";
import { countVertices, getArcEdge } from "./walkGraph.js";

export const LANDMARK_COUNT = 8;

export function getLandmarkDistance(graph, vertex, landmark) {
  return graph.landmarkDistances[LANDMARK_COUNT * vertex + landmark];
}

/** Dijkstra's algorithm: returns each vertex's walking distance to the nearest of `sources`. */
function measureWalkingDistances(graph, sources) {
  const { adjacencyStarts, adjacentVertices, adjacentLengths } = graph;
  const distances = new Float64Array(countVertices(graph)).fill(Infinity);
  const queue = new FlatQueue(adjacentVertices.length);
  for (const source of sources) queue.push(source, 0);

  while (queue.length > 0) {
    const distance = queue.peekValue();
    const vertex = queue.pop();
    if (distances[vertex] !== Infinity) continue;
    distances[vertex] = distance;
    for (let index = adjacencyStarts[vertex]; index < adjacencyStarts[vertex + 1]; index++) {
      const neighbor = adjacentVertices[index];
      if (distances[neighbor] === Infinity) queue.push(neighbor, distance + adjacentLengths[index]);
    }
  }
  return distances;
}

/** Returns the vertex with the greatest of `distances` in each connected component. */
function findFarthestVertices({ arcSources, edgeComponents }, distances) {
  const farthestByComponent = new Map();
  arcSources.forEach((vertex, arc) => {
    const component = edgeComponents[getArcEdge(arc)];
    const farthest = farthestByComponent.get(component) ?? vertex;
    if (distances[vertex] >= distances[farthest]) farthestByComponent.set(component, vertex);
  });
  return farthestByComponent.values();
}

/**
 * Selects LANDMARK_COUNT vertices in each component, each as far as possible from the earlier
 * ones, and returns the `landmarkDistances` of a WalkGraph.
 */
export function buildLandmarkDistances(graph) {
  const landmarkDistances = new Float32Array(LANDMARK_COUNT * countVertices(graph));
  const nearestDistances = new Float64Array(countVertices(graph)).fill(Infinity);

  for (let landmark = 0; landmark < LANDMARK_COUNT; landmark++) {
    const sources = findFarthestVertices(graph, nearestDistances);
    measureWalkingDistances(graph, sources).forEach((distance, vertex) => {
      landmarkDistances[LANDMARK_COUNT * vertex + landmark] = distance;
      nearestDistances[vertex] = Math.min(nearestDistances[vertex], distance);
    });
  }
  return landmarkDistances;
}
