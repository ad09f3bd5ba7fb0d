/**
 * Orders `points` so that those also in `previousPoints` keep their index wherever it still exists.
 *
 * react-native-map-clustering renders new children at the previous children's indexes until its
 * effect has rebuilt the clusters. With a changed order, every pin would flicker after a pan.
 */
export function preservePointOrder(previousPoints, points) {
  const unassignedPoints = new Map(points.map((point) => [point.id, point]));
  const slots = points.map((_point, index) => {
    const keptPoint = unassignedPoints.get(previousPoints[index]?.id);
    unassignedPoints.delete(keptPoint?.id);
    return keptPoint;
  });
  const remainingPoints = [...unassignedPoints.values()];
  return slots.map((point) => point ?? remainingPoints.shift());
}
