import { screen } from "@testing-library/react-native";

import { pressButton } from "../../../../tests/support/actions";
import { openCoverage, openSearchResult } from "../../../../tests/support/coverage";

const buildRouteFault = (status, code) => ({
  type: "respond",
  path: "/route",
  status,
  body: { code },
  count: 1,
});

async function requestRoute(options) {
  const app = await openCoverage({ faults: [], ...options });
  await openSearchResult("Järntorget Tram Stop");
  await pressButton("Route");
  return app;
}

it("lists the steps through to the arrival", async () => {
  await requestRoute();

  await pressButton(/^All \d+ steps$/);

  expect(screen.getAllByTestId("coverage-route-step").at(-1)).toHaveTextContent(
    /Arrive at Järntorget Tram Stop$/,
  );
});

it("shows the route and its attribution without a map", async () => {
  await requestRoute({ services: { map: { isConfigured: false } } });

  expect(await screen.findByText("Route data © OpenStreetMap contributors")).toBeOnTheScreen();
});

it("returns to the detail when the route is closed", async () => {
  await requestRoute();

  await pressButton("Close route");

  expect(screen.queryByTestId("coverage-route-line")).not.toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Route" })).toBeOnTheScreen();
});

it("asks for location and then continues", async () => {
  await requestRoute({ deviceState: { locationPermission: "requestable" } });

  await pressButton("Allow");

  expect(await screen.findByTestId("coverage-route-line")).toBeOnTheScreen();
});

it.each([
  [422, "distance_too_long", "This hotspot is too far away to walk to."],
  [503, "routing_unavailable", "We couldn’t get a route right now."],
])("explains %d %s", async (status, code, expectedText) => {
  await requestRoute({ faults: [buildRouteFault(status, code)] });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("offers the maps app after a failure", async () => {
  const app = await requestRoute({ faults: [buildRouteFault(422, "no_path")] });

  await pressButton("Open in maps app");

  expect(app.getDeviceState().openedLinks).toEqual(["maps:57.69995,11.9529"]);
});

it("draws the route after a successful retry", async () => {
  await requestRoute({ faults: [buildRouteFault(503, "routing_unavailable")] });

  await pressButton("Retry");

  expect(await screen.findByTestId("coverage-route-line")).toBeOnTheScreen();
});
