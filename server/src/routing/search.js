import FlatQueue from "flatqueue";
import {
  countVertices,
  getArcEdge,
  getArcTarget,
  getBackwardArc,
  getEdgeLength,
  getForwardArc,
  getOppositeArc,
} from "./graph/walkGraph.js";
import { createGoal, estimateRemainingDistance } from "./heuristic.js";

/**
 * @typedef {object} Path
 * @property {number[]} arcs The origin lies on the first arc and the destination on the last.
 * @property {number} lengthMeters
 */

// Bounds the work for two nearby positions that connect only around an estuary or a mountain.
const MAX_PATH_METERS = 100_000;

/**
 * Allocates the arrays that successive searches on `graph` reuse. A vertex counts as reached or
 * settled only if its entry equals `searchId`, so a search has nothing to clear.
 */
export function createSearchState(graph) {
  const vertexCount = countVertices(graph);
  return {
    searchId: 0,
    reachedIds: new Uint32Array(vertexCount),
    settledIds: new Uint32Array(vertexCount),
    distances: new Float64Array(vertexCount),
    parentArcs: new Uint32Array(vertexCount),
    goal: null,
    queue: new FlatQueue(graph.adjacentArcs.length + 2),
  };
}

/** Returns the arc, vertex and distance from `location` to each end of its edge. */
function listEdgeEnds(graph, { edge, offsetMeters }) {
  const describeEnd = (arc, distance) => ({ arc, vertex: getArcTarget(graph, arc), distance });
  return [
    describeEnd(getBackwardArc(edge), offsetMeters),
    describeEnd(getForwardArc(edge), getEdgeLength(graph, edge) - offsetMeters),
  ];
}

function relaxVertex(graph, state, vertex, distance, parentArc) {
  if (state.reachedIds[vertex] === state.searchId && state.distances[vertex] <= distance) return;
  state.reachedIds[vertex] = state.searchId;
  state.distances[vertex] = distance;
  state.parentArcs[vertex] = parentArc;
  state.queue.push(vertex, distance + estimateRemainingDistance(graph, vertex, state.goal));
}

function settleVertex(graph, state, vertex) {
  const { adjacencyStarts, adjacentArcs, adjacentVertices, adjacentLengths } = graph;
  state.settledIds[vertex] = state.searchId;
  for (let index = adjacencyStarts[vertex]; index < adjacencyStarts[vertex + 1]; index++) {
    const distance = state.distances[vertex] + adjacentLengths[index];
    relaxVertex(graph, state, adjacentVertices[index], distance, adjacentArcs[index]);
  }
}

function traceArcs(graph, { parentArcs }, originEdge, lastArc) {
  const arcs = [lastArc];
  let arc = lastArc;
  do {
    arc = parentArcs[graph.arcSources[arc]];
    arcs.push(arc);
  } while (getArcEdge(arc) !== originEdge);
  return arcs.reverse();
}

function findPathWithinEdge(origin, destination) {
  if (origin.edge !== destination.edge) return null;
  const difference = destination.offsetMeters - origin.offsetMeters;
  const arc = difference >= 0 ? getForwardArc(origin.edge) : getBackwardArc(origin.edge);
  return { arcs: [arc], lengthMeters: Math.abs(difference) };
}

/**
 * A* search: settles vertices in order of their distance from the origin plus the estimated
 * remainder. That sum never exceeds the length of a path through the vertex, so the search can
 * stop once it reaches the length of the best path found.
 *
 * @param {import("./graph/walkGraph.js").WalkGraph} graph
 * @param {ReturnType<typeof createSearchState>} state
 * @param {import("./snapping.js").EdgeLocation} origin
 * @param {import("./snapping.js").EdgeLocation} destination
 * @returns {Path | null}
 */
export function findShortestPath(graph, state, origin, destination) {
  if (graph.edgeComponents[origin.edge] !== graph.edgeComponents[destination.edge]) return null;

  const { queue, distances, settledIds } = state;
  const destinationEnds = listEdgeEnds(graph, destination);
  state.searchId++;
  state.goal = createGoal(graph, destination.position, destinationEnds);
  queue.clear();
  for (const { vertex, distance, arc } of listEdgeEnds(graph, origin)) {
    relaxVertex(graph, state, vertex, distance, arc);
  }

  const directPath = findPathWithinEdge(origin, destination);
  let lengthMeters = directPath?.lengthMeters ?? MAX_PATH_METERS;
  let lastArc = -1;
  while (queue.length > 0 && queue.peekValue() < lengthMeters) {
    const vertex = queue.pop();
    if (settledIds[vertex] === state.searchId) continue;
    settleVertex(graph, state, vertex);
    for (const end of destinationEnds) {
      if (end.vertex === vertex && distances[vertex] + end.distance < lengthMeters) {
        lengthMeters = distances[vertex] + end.distance;
        lastArc = getOppositeArc(end.arc);
      }
    }
  }

  if (lastArc === -1) return directPath;
  return { arcs: traceArcs(graph, state, origin.edge, lastArc), lengthMeters };
}
