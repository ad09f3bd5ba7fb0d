import { projectPosition, toScreenPoint } from "./camera";

const MIN_SCALES = { path: 0.6, minor: 0.15, major: 0 };
const LABEL_WIDTH_PER_CHARACTER = 6;

const measureDistance = (from, to) => Math.hypot(to.x - from.x, to.y - from.y);

export function projectStreet({ kind, name, coordinates }) {
  const points = coordinates.map(([lat, lng]) => projectPosition({ lat, lng }));
  const radius = Math.max(...points.map((point) => measureDistance(points[0], point)));
  return { kind, name, points, radius };
}

/** Returns a label along the street, or null if the street is too short or too curved for one. */
function createLabel(name, points) {
  const [start, end] = [points[0], points.at(-1)].sort((left, right) => left.x - right.x);
  const length = measureDistance(start, end);
  const isStraight = points.every(
    (point) => measureDistance(start, point) + measureDistance(point, end) < length + 1,
  );
  if (!isStraight || length < name.length * LABEL_WIDTH_PER_CHARACTER) return null;

  const angle = (Math.atan2(end.y - start.y, end.x - start.x) * 180) / Math.PI;
  return { name, x: (start.x + end.x) / 2, y: (start.y + end.y) / 2, angle };
}

function areLabelsInConflict(first, second) {
  const minDistance = ((first.name.length + second.name.length) * LABEL_WIDTH_PER_CHARACTER) / 2;
  return first.name === second.name || measureDistance(first, second) < minDistance;
}

/** Returns SVG path data per kind, and labels, for the projected streets around the camera. */
export function drawStreets(streets, camera, frame, surfaceHeight) {
  const paths = { path: "", minor: "", major: "" };
  const labels = [];
  const isVisible = ({ kind, points, radius }) =>
    camera.scale >= MIN_SCALES[kind] &&
    Math.abs(points[0].x - camera.x) <= radius + frame.width / 2 / camera.scale &&
    Math.abs(points[0].y - camera.y) <= radius + surfaceHeight / camera.scale;

  for (const { kind, name, points } of streets.filter(isVisible)) {
    const screenPoints = points.map((point) => toScreenPoint(point, camera, frame));
    paths[kind] +=
      `M${screenPoints.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}`;
    const label = name && kind !== "path" && createLabel(name, screenPoints);
    if (label && !labels.some((other) => areLabelsInConflict(label, other))) labels.push(label);
  }
  return { paths, labels };
}
