import { measureNodeOffsets } from "./shapes.js";
import { assignVertices } from "./topology.js";
import { getBackwardArc, getForwardArc } from "./walkGraph.js";

// A component is small if its total length is under both limits. The second one keeps the
// streets of an extract that is itself small.
const SMALL_COMPONENT_METERS = 5000;
const SMALL_COMPONENT_SHARE_OF_LARGEST = 0.25;

/** Returns the connected component of each edge, as one of its vertices, using union-find. */
export function labelComponents({ arcSources, vertexNodes }) {
  const parents = Uint32Array.from(vertexNodes.keys());
  const edgeComponents = new Uint32Array(arcSources.length / 2);

  function findRoot(arc) {
    let vertex = arcSources[arc];
    while (parents[vertex] !== vertex) {
      parents[vertex] = parents[parents[vertex]];
      vertex = parents[vertex];
    }
    return vertex;
  }

  for (let edge = 0; edge < edgeComponents.length; edge++) {
    parents[findRoot(getBackwardArc(edge))] = findRoot(getForwardArc(edge));
  }
  return edgeComponents.map((_, edge) => findRoot(getForwardArc(edge)));
}

/**
 * Removes fragments such as an unconnected platform or courtyard: a position that snapped to one
 * would have no path to anywhere.
 */
export function removeSmallComponents(edges, nodes) {
  const vertices = assignVertices(edges, nodes);
  const edgeComponents = labelComponents(vertices);
  const componentLengths = new Float64Array(vertices.vertexNodes.length);
  edges.forEach(({ nodeIndexes }, edge) => {
    componentLengths[edgeComponents[edge]] += measureNodeOffsets(nodeIndexes, nodes).at(-1);
  });

  const maxLength = componentLengths.reduce((max, length) => Math.max(max, length), 0);
  const minLength = Math.min(SMALL_COMPONENT_METERS, SMALL_COMPONENT_SHARE_OF_LARGEST * maxLength);
  return edges.filter((_, edge) => componentLengths[edgeComponents[edge]] >= minLength);
}
