import { getBoundsCenter, getLatitudeGap, getLongitudeGap } from "./bounds";
import { getChildren, MIN_EXTENT_METERS } from "./quadtree";

/**
 * One access point, or several that are aggregated before clustering.
 *
 * @typedef {object} MapPoint
 * @property {string} id
 * @property {number} lat
 * @property {number} lng
 * @property {import("./quadtree").AccessPoint[]} accessPoints
 */

// One marker of the 300 is left for the selected access point.
const MAX_POINT_COUNT = 299;
// From the center, as a share of the region's span. The excess over 0.5 covers a short pan.
const MAX_CENTER_OFFSET_RATIO = 0.8;
// A power of two above the Earth's circumference. Fixed thresholds keep aggregates still in a pan.
const MAX_EXTENT_METERS = 2 ** 26;
const TILE_SIZE = 256;
// At street level only overlapping pins merge. Further out, badges with long counts need room.
const MIN_STREET_ZOOM = 16;
const CLUSTER_RADII = { street: 36, overview: 64 };

function isNearRegion({ bounds }, region) {
  return (
    getLatitudeGap(region.latitude, bounds) <= region.latitudeDelta * MAX_CENTER_OFFSET_RATIO &&
    getLongitudeGap(region.longitude, bounds) <= region.longitudeDelta * MAX_CENTER_OFFSET_RATIO
  );
}

function refineNodes(nodes, region, maxExtentMeters) {
  return nodes.flatMap((node) => {
    if (node.extentMeters <= maxExtentMeters) return node;
    const children = getChildren(node).filter((child) => isNearRegion(child, region));
    return refineNodes(children, region, maxExtentMeters);
  });
}

/**
 * Returns the access points in and near `region`, aggregated only as far as the limit on markers
 * requires. Each of them is in exactly one point.
 *
 * @param {import("./quadtree").QuadtreeNode} root
 * @param {import("./region").Region} region
 * @returns {MapPoint[]}
 */
export function selectViewportPoints(root, region) {
  let nodes = root.accessPoints.length > 0 && isNearRegion(root, region) ? [root] : [];
  for (let extent = MAX_EXTENT_METERS; extent >= MIN_EXTENT_METERS; extent /= 2) {
    const refinedNodes = refineNodes(nodes, region, extent);
    if (refinedNodes.length > MAX_POINT_COUNT) break;
    nodes = refinedNodes;
  }
  return nodes.map(({ accessPoints, bounds }) => ({
    id: accessPoints[0].id,
    ...getBoundsCenter(bounds),
    accessPoints,
  }));
}

/**
 * Supercluster's options for a map that shows `region` across `mapWidth` points. The clusters are
 * rebuilt for every region, so only its own zoom level is computed.
 */
export function getClusterOptions(region, mapWidth) {
  const worldWidth = (360 * mapWidth) / region.longitudeDelta;
  const zoom = Math.max(0, Math.round(Math.log2(worldWidth / TILE_SIZE)));
  const radius = zoom >= MIN_STREET_ZOOM ? CLUSTER_RADII.street : CLUSTER_RADII.overview;
  // With a tile's displayed size as the extent, the radius is in screen points.
  return { minZoom: zoom, maxZoom: zoom, radius, extent: worldWidth / 2 ** zoom };
}
