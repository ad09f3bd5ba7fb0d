import { labelComponents, removeSmallComponents } from "./components.js";
import { buildLandmarkDistances } from "./landmarks.js";
import { buildArcBearings, buildShapes, buildSpatialIndex } from "./shapes.js";
import { nameSidewalks } from "./sidewalkNames.js";
import { splitWays } from "./splitWays.js";
import { assignVertices, buildAdjacency, buildVertexCoordinates } from "./topology.js";
import { WAY_KINDS } from "./walkGraph.js";

/** Orders `edges` as an R-tree does, so that a search reads neighbouring memory. */
function sortEdgesSpatially(edges, nodes) {
  return buildSpatialIndex(edges, nodes)
    .search(-Infinity, -Infinity, Infinity, Infinity)
    .map((edge) => edges[edge]);
}

function buildLabels(edges) {
  const names = [...new Set(edges.map((edge) => edge.name))];
  const nameIndexes = new Map(names.map((name, index) => [name, index]));
  return {
    names,
    edgeNames: Uint32Array.from(edges, (edge) => nameIndexes.get(edge.name)),
    edgeKinds: Uint8Array.from(edges, (edge) => WAY_KINDS.indexOf(edge.kind)),
  };
}

/**
 * @param {import("../osm/walkNetwork.js").WalkNetwork} network
 * @returns {import("./walkGraph.js").WalkGraph}
 */
export function buildGraph(network) {
  const { nodes } = network;
  const allEdges = splitWays(network);
  if (allEdges.length === 0) throw new Error("The extract contains no walkable ways");

  const edges = sortEdgesSpatially(removeSmallComponents(allEdges, nodes), nodes);
  const vertices = assignVertices(edges, nodes);
  const shapes = buildShapes(edges, nodes);
  const graph = {
    ...shapes,
    ...buildLabels(edges),
    ...buildAdjacency(vertices, shapes),
    vertexCoordinates: buildVertexCoordinates(vertices, nodes),
    arcSources: vertices.arcSources,
    arcBearings: buildArcBearings(shapes),
    edgeComponents: labelComponents(vertices),
    spatialIndex: buildSpatialIndex(edges, nodes),
  };
  return {
    ...graph,
    edgeNames: nameSidewalks(graph),
    landmarkDistances: buildLandmarkDistances(graph),
  };
}
