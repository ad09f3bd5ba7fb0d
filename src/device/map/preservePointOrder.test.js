import { preservePointOrder } from "./preservePointOrder";

const toPoints = (ids) => [...ids].map((id) => ({ id }));

it.each([
  ["abc", "bcd", "dbc"],
  ["ab", "xab", "abx"],
  ["abcd", "bd", "db"],
  ["", "ab", "ab"],
  ["ab", "", ""],
])("after %j, orders %j as %j", (previousIds, ids, expectedIds) => {
  expect(preservePointOrder(toPoints(previousIds), toPoints(ids))).toEqual(toPoints(expectedIds));
});
