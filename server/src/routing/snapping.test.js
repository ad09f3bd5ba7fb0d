import { expect, it } from "vitest";
import { buildGraphFromWays, createStreet, toPosition } from "../../test/routing/streetNetwork.js";
import { getEdgeName } from "./graph/walkGraph.js";
import { snapPosition } from "./snapping.js";

const graph = await buildGraphFromWays([
  createStreet("Quay Road", [0, 0], [400, 0], [400, 300]),
  createStreet("Mill Lane", [0, 0], [0, 300]),
]);

function describeSnap(planePoint) {
  const location = snapPosition(graph, toPosition(planePoint));
  return location && [getEdgeName(graph, location.edge), Math.round(location.offsetMeters)];
}

it("snaps to the nearest point between two nodes", () => {
  expect(describeSnap([130, -10])).toEqual(["Quay Road", 130]);
});

it("measures the offset around a bend", () => {
  expect(describeSnap([410, 50])).toEqual(["Quay Road", 450]);
});

it("snaps to the end of a dead end", () => {
  expect(describeSnap([0, 340])).toEqual(["Mill Lane", 300]);
});

it("compares distances in meters rather than degrees", () => {
  expect(describeSnap([18, 22])).toEqual(["Mill Lane", 22]);
});

it("prefers a nearer edge to one whose bounding box contains the position", () => {
  expect(describeSnap([60, 200])).toEqual(["Mill Lane", 200]);
});

it("snaps a position 499 m away", () => {
  expect(describeSnap([200, -499])).toEqual(["Quay Road", 200]);
});

it.each([[[200, -501]], [[-400, -400]]])("returns null for %j, over 500 m away", (planePoint) => {
  expect(describeSnap(planePoint)).toBeNull();
});
