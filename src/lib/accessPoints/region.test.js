import { buildAccessPoint } from "../../../tests/support/accessPoints";
import { createQuadtree } from "./quadtree";
import { centerRegion, getClusterRegion, getInitialRegion } from "./region";

const INDEX = {
  quadtree: createQuadtree([buildAccessPoint({ lat: 57.7, lng: 11.97 })]),
  serviceRegion: { south: 57, west: 11, north: 59, east: 13 },
};
const buildRegion = (delta) => ({
  latitude: 0,
  longitude: 0,
  latitudeDelta: delta,
  longitudeDelta: delta,
});

it.each([
  ["the service region without a position", null, { latitude: 58, longitude: 12 }],
  ["the service region for a user abroad", { lat: 40, lng: -3 }, { latitude: 58, longitude: 12 }],
  ["a user near a hotspot", { lat: 57.701, lng: 11.971 }, { latitude: 57.701, longitude: 11.971 }],
])("starts at %s", (_description, position, expectedCenter) => {
  expect(getInitialRegion(INDEX, position)).toMatchObject(expectedCenter);
});

it("starts wide enough to show the nearest access point", () => {
  expect(getInitialRegion(INDEX, { lat: 57.8, lng: 11.97 }).latitudeDelta).toBeCloseTo(0.28);
});

it.each([
  ["zooms in to street level", 1, 0.004],
  ["keeps a closer zoom", 0.002, 0.002],
])("%s when centering", (_description, delta, expectedDelta) => {
  expect(centerRegion(buildRegion(delta), { lat: 0, lng: 1 }).longitudeDelta).toBeCloseTo(
    expectedDelta,
    4,
  );
});

it("zooms in on a cluster that is almost as wide as the map", () => {
  const bounds = { south: 0, west: 0, north: 0.1, east: 0.9 };

  expect(getClusterRegion(buildRegion(1), bounds).longitudeDelta).toBeCloseTo(0.5);
});
