import { expect, it } from "vitest";
import { describeSteps } from "../../../test/routing/planOnWays.js";
import { createFootway, createStreet, createWay } from "../../../test/routing/streetNetwork.js";

const QUAY_ROAD = createStreet("Quay Road", [0, 0], [100, 0]);
const CROSSING_TAGS = { highway: "footway", footway: "crossing" };
const STAIRS_TAGS = { highway: "steps" };

it("merges sidewalks and crossings along a street into one named step", async () => {
  const ways = [
    createStreet("Quay Road", [0, 8], [300, 8]),
    createFootway([0, 0], [100, 0]),
    createWay(CROSSING_TAGS, [100, 0], [125, 0]),
    createFootway([125, 0], [300, 0], [300, 8]),
  ];

  expect(await describeSteps(ways, [250, 0])).toEqual(["depart Quay Road 250"]);
});

it("reports a new street name straight ahead", async () => {
  const ways = [QUAY_ROAD, createStreet("Mill Lane", [100, 0], [300, 0])];

  expect(await describeSteps(ways, [300, 0])).toEqual([
    "depart Quay Road 100",
    "straight Mill Lane 200",
  ]);
});

it("omits a short bridge straight ahead", async () => {
  const ways = [
    QUAY_ROAD,
    createStreet("Mill Bridge", [100, 0], [140, 0]),
    createStreet("Quay Road", [140, 0], [300, 0]),
  ];

  expect(await describeSteps(ways, [300, 0])).toEqual(["depart Quay Road 300"]);
});

it("omits a long unnamed way between two parts of a street", async () => {
  const ways = [
    QUAY_ROAD,
    createFootway([100, 0], [250, 0]),
    createStreet("Quay Road", [250, 0], [400, 0]),
  ];

  expect(await describeSteps(ways, [400, 0])).toEqual(["depart Quay Road 400"]);
});

it("omits a slight bend of a street at a side street", async () => {
  const ways = [
    createStreet("Quay Road", [0, 0], [100, 0], [180, 60]),
    createStreet("Mill Lane", [100, 0], [100, -100]),
  ];

  expect(await describeSteps(ways, [180, 60])).toEqual(["depart Quay Road 200"]);
});

it("names a turn onto a crossing after the street that it leads to", async () => {
  const ways = [
    QUAY_ROAD,
    createWay(CROSSING_TAGS, [100, 0], [100, 25]),
    createStreet("Mill Lane", [100, 25], [100, 200]),
  ];

  expect(await describeSteps(ways, [100, 200])).toEqual([
    "depart Quay Road 100",
    "left Mill Lane 200",
  ]);
});

it("reports two flights of stairs with a landing as one step", async () => {
  const ways = [
    QUAY_ROAD,
    createWay(STAIRS_TAGS, [100, 0], [110, 0]),
    createFootway([110, 0], [113, 0]),
    createWay(STAIRS_TAGS, [113, 0], [123, 0]),
  ];

  expect(await describeSteps(ways, [123, 0])).toEqual([
    "depart Quay Road 100",
    "straight steps 23",
  ]);
});

it("reports a short street after stairs", async () => {
  const ways = [
    createWay(STAIRS_TAGS, [0, 0], [20, 0]),
    createStreet("Mill Lane", [20, 0], [60, 0]),
  ];

  expect(await describeSteps(ways, [60, 0])).toEqual(["depart steps 20", "straight Mill Lane 40"]);
});
