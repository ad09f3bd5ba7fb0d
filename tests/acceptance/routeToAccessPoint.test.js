import { screen } from "@testing-library/react-native";

import { pressButton } from "../support/actions";
import { openCoverage } from "../support/coverage";

const NEAR_CENTRAL_LIBRARY = { lat: 57.6992, lng: 11.9765 };

describe("8. Route to access point", () => {
  it("draws a route line with distance and minutes after a pin and Route are pressed", async () => {
    await openCoverage({ faults: [], deviceState: { position: NEAR_CENTRAL_LIBRARY } });

    await pressButton("Central Library, High coverage");
    await pressButton("Route");

    expect(await screen.findByTestId("coverage-route-line")).toBeOnTheScreen();
    expect(screen.getByTestId("coverage-route-summary")).toHaveTextContent("3 min · 240 m");
  });
});
