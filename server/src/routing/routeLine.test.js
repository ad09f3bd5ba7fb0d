import { expect, it } from "vitest";
import { assertForRandomRoutes } from "../../test/routing/randomRoutes.js";
import { measureDistance } from "./geometry.js";

it("has positions whose segments add up to the route's length", async () => {
  await assertForRandomRoutes(({ line: { positions, offsets } }) => {
    const lengthMeters = positions
      .slice(1)
      .reduce((sum, position, index) => sum + measureDistance(positions[index], position), 0);

    expect(lengthMeters).toBeCloseTo(offsets.at(-1), 1);
  });
});
