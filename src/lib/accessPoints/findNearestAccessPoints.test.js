import fc from "fast-check";
import { getDistance } from "geolib";

import {
  accessPointListArbitrary,
  buildAccessPoint,
  positionArbitrary,
  PROPERTY_OPTIONS,
} from "../../../tests/support/accessPoints";
import { findNearestAccessPoints } from "./findNearestAccessPoints";
import { createQuadtree } from "./quadtree";
import { prepareTextSearch } from "./textSearch";

function findIds(accessPoints, options) {
  const defaults = { origin: { lat: 57.7, lng: 11.97 }, limit: 50 };
  const results = findNearestAccessPoints(createQuadtree(accessPoints), {
    ...defaults,
    ...options,
  });
  return results.map(({ accessPoint }) => accessPoint.id);
}

it("returns the same distances as sorting the whole list", () => {
  const property = fc.property(
    accessPointListArbitrary,
    positionArbitrary,
    (accessPoints, origin) => {
      const distances = accessPoints.map((accessPoint) => getDistance(origin, accessPoint));

      const results = findNearestAccessPoints(createQuadtree(accessPoints), { origin, limit: 50 });

      expect(results.map((result) => result.distanceMeters)).toEqual(
        distances.sort((left, right) => left - right).slice(0, 50),
      );
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

it("measures across the antimeridian", () => {
  const accessPoints = [
    buildAccessPoint({ id: "west", lng: 178 }),
    buildAccessPoint({ id: "east", lng: -179.9 }),
  ];

  expect(findIds(accessPoints, { origin: { lat: 57.7, lng: 179.9 } })).toEqual(["east", "west"]);
});

it("applies the filter before the limit", () => {
  const accessPoints = [buildAccessPoint({ id: "near" }), buildAccessPoint({ id: "far", lat: 58 })];

  expect(findIds(accessPoints, { limit: 1, filter: ({ id }) => id === "far" })).toEqual(["far"]);
});

it("orders the matches of a query by distance", () => {
  const accessPoints = [
    buildAccessPoint({ id: "far", name: "Harbour Café", lat: 58 }),
    buildAccessPoint({ id: "other", name: "Library" }),
    buildAccessPoint({ id: "near", name: "Station Cafe", lat: 57.8 }),
  ];

  expect(findIds(accessPoints, { query: "cafe" })).toEqual(["near", "far"]);
});

it("finds a match after the text search has been prepared", async () => {
  const cafe = buildAccessPoint({ id: "cafe", name: "Harbour Café" });
  const quadtree = createQuadtree([cafe, buildAccessPoint({ id: "other", name: "Library" })]);
  await prepareTextSearch(quadtree);

  const results = findNearestAccessPoints(quadtree, { origin: cafe, limit: 50, query: "arbour" });

  expect(results).toEqual([{ accessPoint: cafe, distanceMeters: 0 }]);
});

it("returns nothing for an empty list", () => {
  expect(findIds([], { query: "cafe" })).toEqual([]);
});
