// The spatial index. Each node summarizes its access points, so a node can be drawn as one marker.
// Nodes split on first use; prepareQuadtree does that work ahead of time.

import { getBounds, getBoundsCenter, getBoundsSize } from "./bounds";
import { forEachInSlices } from "./forEachInSlices";

/**
 * @typedef {object} AccessPoint
 * @property {string} id
 * @property {string} name
 * @property {number} lat
 * @property {number} lng
 * @property {string} addressText
 * @property {"high" | "medium"} likelihood
 */

/**
 * @typedef {object} QuadtreeNode
 * @property {AccessPoint[]} accessPoints Those of the whole subtree; empty only in an empty tree.
 * @property {import("./bounds").Bounds} bounds
 * @property {number} extentMeters The longer side of `bounds`.
 * @property {QuadtreeNode[] | null} children Null until getChildren is called.
 */

const MAX_LEAF_SIZE = 1024;

/** Access points within this extent count as being at the same coordinates. */
export const MIN_EXTENT_METERS = 1;

/** @returns {QuadtreeNode} The root. */
export function createQuadtree(accessPoints) {
  const bounds = getBounds(accessPoints);
  const extentMeters = accessPoints.length > 1 ? getBoundsSize(bounds).extentMeters : 0;
  return { accessPoints, bounds, extentMeters, children: null };
}

function splitNode({ accessPoints, bounds, extentMeters }) {
  const center = getBoundsCenter(bounds);
  const { heightMeters, widthMeters } = getBoundsSize(bounds);
  // A short side is left whole, which keeps the children close to square.
  const splitLat = heightMeters > extentMeters / 2 ? center.lat : Infinity;
  const splitLng = widthMeters > extentMeters / 2 ? center.lng : Infinity;

  const quadrants = [[], [], [], []];
  accessPoints.forEach((accessPoint) => {
    const index = (accessPoint.lat > splitLat ? 2 : 0) + (accessPoint.lng > splitLng ? 1 : 0);
    quadrants[index].push(accessPoint);
  });
  return quadrants.filter((quadrant) => quadrant.length > 0).map(createQuadtree);
}

/** Requires `node.extentMeters > MIN_EXTENT_METERS`. */
export function getChildren(node) {
  node.children ??= splitNode(node);
  return node.children;
}

/** Whether a query should scan the node's access points rather than descend. */
export function isLeaf(node) {
  return node.accessPoints.length <= MAX_LEAF_SIZE || node.extentMeters <= MIN_EXTENT_METERS;
}

/** Yields every node down to the leaves, parents first. */
export function* traverseQuadtree(root) {
  const stack = [root];
  while (stack.length > 0) {
    const node = stack.pop();
    yield node;
    if (!isLeaf(node)) stack.push(...getChildren(node));
  }
}

export function prepareQuadtree(root) {
  return forEachInSlices(traverseQuadtree(root), (node) => isLeaf(node) || getChildren(node));
}
