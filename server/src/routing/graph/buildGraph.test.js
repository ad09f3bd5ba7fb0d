import { describe, expect, it } from "vitest";
import {
  buildGraphFromElements,
  buildGraphFromWays,
  createFootway,
  createStreet,
  toOsmElements,
} from "../../../test/routing/streetNetwork.js";
import { getEdgeLength, getEdgeName, WAY_KINDS } from "./walkGraph.js";

function listEdgeLengths(graph) {
  const lengths = Array.from(graph.edgeKinds, (_, edge) => Math.round(getEdgeLength(graph, edge)));
  return lengths.sort((first, second) => first - second);
}

describe("edges", () => {
  it("keeps a way with bends as one edge", async () => {
    const graph = await buildGraphFromWays([createFootway([0, 0], [100, 0], [100, 50])]);

    expect(listEdgeLengths(graph)).toEqual([150]);
  });

  it("splits ways at a shared node", async () => {
    const graph = await buildGraphFromWays([
      createFootway([-10, 0], [0, 0], [20, 0]),
      createFootway([0, -30], [0, 0], [0, 40]),
    ]);

    expect(listEdgeLengths(graph)).toEqual([10, 20, 30, 40]);
  });

  it("splits a way at a node that the extract lacks", async () => {
    const elements = toOsmElements([createFootway([0, 0], [100, 0], [200, 0], [300, 0], [450, 0])]);

    const graph = await buildGraphFromElements(elements.filter((element) => element.id !== 3));

    expect(listEdgeLengths(graph)).toEqual([100, 150]);
  });

  it("accepts ways that precede their nodes", async () => {
    const elements = toOsmElements([createFootway([0, 0], [100, 0])]).reverse();

    expect(listEdgeLengths(await buildGraphFromElements(elements))).toEqual([100]);
  });
});

describe("components", () => {
  it("removes a small disconnected component", async () => {
    const graph = await buildGraphFromWays([
      createFootway([0, 0], [0, 1000]),
      createFootway([50, 0], [50, 100]),
    ]);

    expect(listEdgeLengths(graph)).toEqual([1000]);
  });

  it("keeps a component over 5 km beside a much larger one", async () => {
    const graph = await buildGraphFromWays([
      createFootway([0, 0], [0, 50_000]),
      createFootway([900, 0], [900, 6000]),
    ]);

    expect(listEdgeLengths(graph)).toEqual([6000, 50_000]);
  });
});

describe("sidewalk names", () => {
  async function getFootwayName(...planePoints) {
    const graph = await buildGraphFromWays([
      createStreet("Quay Road", [0, 0], [200, 0]),
      createStreet(undefined, [0, 0], planePoints[0]),
      createFootway(...planePoints),
    ]);
    return getEdgeName(graph, graph.edgeKinds.indexOf(WAY_KINDS.indexOf("path")));
  }

  it("names a footway after the street beside it", async () => {
    expect(await getFootwayName([0, 8], [200, 8])).toBe("Quay Road");
  });

  it("leaves a distant parallel footway unnamed", async () => {
    expect(await getFootwayName([0, 40], [200, 40])).toBeNull();
  });

  it("leaves a perpendicular footway unnamed", async () => {
    expect(await getFootwayName([100, 2], [100, 18])).toBeNull();
  });

  it("leaves a footway that turns away from the street unnamed", async () => {
    expect(await getFootwayName([0, 8], [100, 8], [100, 150])).toBeNull();
  });
});
