import { expect, it } from "vitest";
import { describeSteps } from "../../../test/routing/planOnWays.js";
import { createFootway, createStreet } from "../../../test/routing/streetNetwork.js";

function createStaggeredJunction(offsetMeters) {
  return [
    createStreet("Quay Road", [0, 0], [100, 0]),
    createStreet("High Street", [100, -100], [100, 0], [100, offsetMeters], [100, 100]),
    createStreet("Mill Lane", [100, offsetMeters], [200, offsetMeters]),
  ];
}

it("omits a jog of 10 m", async () => {
  expect(await describeSteps(createStaggeredJunction(10), [200, 10])).toEqual([
    "depart Quay Road 110",
    "straight Mill Lane 100",
  ]);
});

it("reports both turns when they are 20 m apart", async () => {
  expect(await describeSteps(createStaggeredJunction(20), [200, 20])).toEqual([
    "depart Quay Road 100",
    "left High Street 20",
    "right Mill Lane 100",
  ]);
});

it("reports two slight turns at one corner as a single turn", async () => {
  const ways = [
    createStreet("Quay Road", [0, 0], [100, 0]),
    createFootway([100, 0], [108, 6]),
    createStreet("Mill Lane", [108, 6], [108, 106]),
  ];

  expect(await describeSteps(ways, [108, 106])).toEqual([
    "depart Quay Road 110",
    "left Mill Lane 100",
  ]);
});

it("reports the turns around consecutive short ways that total over 30 m", async () => {
  const ways = [
    createStreet("Quay Road", [0, 0], [100, 0]),
    createStreet("South Ramp", [100, 0], [100, 12]),
    createStreet("Mill Bridge", [100, 12], [100, 26]),
    createStreet("North Ramp", [100, 26], [100, 38]),
    createStreet("Mill Lane", [100, 38], [200, 38]),
  ];

  expect(await describeSteps(ways, [200, 38])).toEqual([
    "depart Quay Road 112",
    "left Mill Bridge 26",
    "right Mill Lane 100",
  ]);
});
