import { toCartesian } from "./geometry.js";
import { getLandmarkDistance, LANDMARK_COUNT } from "./graph/landmarks.js";

/**
 * Returns what estimateRemainingDistance needs to know about a destination.
 *
 * @param {import("./graph/walkGraph.js").WalkGraph} graph
 * @param {import("./geometry.js").Position} position
 * @param {{ vertex: number, distance: number }[]} edgeEnds Both ends of the destination's edge.
 */
export function createGoal(graph, position, [start, end]) {
  const [x, y, z] = toCartesian(position);
  const landmarkDistances = new Float64Array(LANDMARK_COUNT);
  for (let landmark = 0; landmark < LANDMARK_COUNT; landmark++) {
    landmarkDistances[landmark] = Math.min(
      getLandmarkDistance(graph, start.vertex, landmark) + start.distance,
      getLandmarkDistance(graph, end.vertex, landmark) + end.distance,
    );
  }
  return { x, y, z, landmarkDistances };
}

/**
 * Returns a lower bound of the walking distance from `vertex` to `goal`. The straight line is one
 * bound. Each landmark gives another, which also accounts for rivers and railways: if the vertex
 * is a 5 km walk from the landmark and the goal is 3 km from it, they are at least 2 km apart.
 */
export function estimateRemainingDistance(graph, vertex, goal) {
  const x = graph.vertexCoordinates[3 * vertex] - goal.x;
  const y = graph.vertexCoordinates[3 * vertex + 1] - goal.y;
  const z = graph.vertexCoordinates[3 * vertex + 2] - goal.z;
  let estimate = Math.sqrt(x * x + y * y + z * z);
  for (let landmark = 0; landmark < LANDMARK_COUNT; landmark++) {
    const vertexDistance = getLandmarkDistance(graph, vertex, landmark);
    estimate = Math.max(estimate, Math.abs(vertexDistance - goal.landmarkDistances[landmark]));
  }
  return estimate;
}
