import fc from "fast-check";

import {
  accessPointListArbitrary,
  buildAccessPoint,
  buildAccessPointGrid,
  positionArbitrary,
  PROPERTY_OPTIONS,
} from "../../../tests/support/accessPoints";
import { createQuadtree } from "./quadtree";
import { getClusterOptions, selectViewportPoints } from "./viewport";

const buildRegion = ({ lat, lng }, delta) => ({
  latitude: lat,
  longitude: lng,
  latitudeDelta: delta,
  longitudeDelta: delta,
});
const CITY_REGION = buildRegion({ lat: 57.7, lng: 11.97 }, 0.5);
const regionArbitrary = fc
  .tuple(positionArbitrary, fc.integer({ min: 0, max: 20 }))
  .map(([position, zoom]) => buildRegion(position, 360 / 2 ** zoom));

function selectIdGroups(accessPoints, region) {
  const points = selectViewportPoints(createQuadtree(accessPoints), region);
  return points.map((point) => point.accessPoints.map(({ id }) => id));
}

function assertForAnyViewport(assertion) {
  const property = fc.property(accessPointListArbitrary, regionArbitrary, (accessPoints, region) =>
    assertion({ accessPoints, region, idGroups: selectIdGroups(accessPoints, region) }),
  );
  fc.assert(property, PROPERTY_OPTIONS);
}

it("includes every visible access point", () => {
  assertForAnyViewport(({ accessPoints, region, idGroups }) => {
    const selectedIds = new Set(idGroups.flat());
    const isVisible = ({ lat, lng }) =>
      Math.abs(lat - region.latitude) <= region.latitudeDelta / 2 &&
      Math.abs(lng - region.longitude) <= region.longitudeDelta / 2;

    expect(accessPoints.filter(isVisible).filter(({ id }) => !selectedIds.has(id))).toEqual([]);
  });
});

it("counts no access point twice", () => {
  assertForAnyViewport(({ idGroups }) => {
    expect(idGroups.flat()).toHaveLength(new Set(idGroups.flat()).size);
  });
});

it("returns fewer than 300 points", () => {
  assertForAnyViewport(({ idGroups }) => {
    expect(idGroups.length).toBeLessThan(300);
  });
});

it("does not aggregate below the limit", () => {
  expect(selectIdGroups(buildAccessPointGrid(17, 0.001), CITY_REGION)).toHaveLength(289);
});

it("leaves out access points far from the region", () => {
  const accessPoints = [buildAccessPoint({ id: "near" }), buildAccessPoint({ id: "far", lat: 59 })];

  expect(selectIdGroups(accessPoints, CITY_REGION)).toEqual([["near"]]);
});

it("keeps access points at the same coordinates in one point", () => {
  const accessPoints = [buildAccessPoint({ id: "a" }), buildAccessPoint({ id: "b" })];

  expect(selectIdGroups(accessPoints, CITY_REGION)).toEqual([["a", "b"]]);
});

it("includes the far side of the antimeridian", () => {
  const region = buildRegion({ lat: 57.7, lng: 179.9 }, 1);

  expect(selectIdGroups([buildAccessPoint({ id: "east", lng: -179.9 })], region)).toEqual([
    ["east"],
  ]);
});

it("returns no points for an empty list", () => {
  expect(selectIdGroups([], CITY_REGION)).toEqual([]);
});

it("clusters only at the zoom level of the region", () => {
  expect(getClusterOptions(CITY_REGION, 390)).toMatchObject({ minZoom: 10, maxZoom: 10 });
});
