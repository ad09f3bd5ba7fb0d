import Supercluster from "supercluster";

const WORLD_BOUNDING_BOX = [-180, -90, 180, 90];

export const toFeature = (point) => ({
  type: "Feature",
  geometry: { type: "Point", coordinates: [point.lng, point.lat] },
  properties: { point },
});

/** Clusters with the same library as react-native-map-clustering, which needs the native map. */
export function clusterPoints(points, clusterOptions) {
  const index = new Supercluster(clusterOptions).load(points.map(toFeature));
  return index.getClusters(WORLD_BOUNDING_BOX, clusterOptions.minZoom).map((feature) => {
    const [lng, lat] = feature.geometry.coordinates;
    const leaves = feature.properties.cluster ? index.getLeaves(feature.id, Infinity) : [feature];
    return { points: leaves.map((leaf) => leaf.properties.point), position: { lat, lng } };
  });
}
