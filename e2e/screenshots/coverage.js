import { generateAccessPoints } from "../../bench/generateAccessPoints";
import { buildAccessPoint, buildFeedPage } from "../../tests/support/accessPoints";
import { defineScreenshots } from "../support/defineScreenshots";

const NO_PERMISSION = { deviceState: { locationPermission: "requestable" } };
const LONG_NAME = "Sahlgrenska University Hospital, Main Entrance and Visitors’ Café";

const respondWithPage = (fields, count) => ({
  type: "respond",
  path: "/access-points",
  status: 200,
  body: buildFeedPage(fields),
  count,
});

async function openCoverage(app, options, expectedText) {
  await app.launchSignedIn(options);
  await app.openTab("Coverage");
  if (expectedText) await app.waitForText(expectedText);
  else await app.page.getByTestId("coverage-map-streets").waitFor();
}

async function openDetail(app, query, options) {
  await openCoverage(app, options);
  await app.fillField("Search hotspots", query);
  await app.page.getByTestId("coverage-hotspot-row").filter({ hasText: query }).first().click();
  await app.waitForText("Report a problem");
}

async function requestRoute(app, options, expectedText) {
  await openDetail(app, "Järntorget Tram Stop", options);
  await app.pressButton("Route");
  await app.waitForText(expectedText);
}

defineScreenshots("coverage", {
  pins: (app) => openCoverage(app),
  async clusters(app) {
    const serviceRegion = { south: 56, west: 11.5, north: 59.6, east: 18 };
    const page = buildFeedPage({ items: generateAccessPoints(130_000), serviceRegion });
    await app.page.route("**/access-points", (route) => route.fulfill({ json: page }));
    await openCoverage(app, NO_PERMISSION);
  },
  async "no-permission"(app) {
    await openCoverage(app, NO_PERMISSION);
    await app.pressButton("Locate me");
  },
  async "offline-high-coverage"(app) {
    await openCoverage(app);
    await app.setDeviceState({ isAirplaneMode: true });
    await app.pressControl("checkbox", "High coverage");
  },
  async "none-saved"(app) {
    await openCoverage(app);
    await app.pressControl("checkbox", "Saved");
  },
  async "search-results"(app) {
    await openCoverage(app);
    await app.fillField("Search hotspots", "cafe");
  },
  async "no-results"(app) {
    await openCoverage(app);
    await app.fillField("Search hotspots", "airport");
  },
  async list(app) {
    await openCoverage(app);
    await app.pressButton("Show list");
  },
  async "list-no-permission"(app) {
    await openCoverage(app, NO_PERMISSION);
    await app.pressButton("Show list");
  },
  async "map-failed"(app) {
    await app.page.route("**/dev/streets", (route) => route.abort());
    await openCoverage(app, {}, "The map couldn’t load");
  },
  loading: (app) =>
    openCoverage(app, { faults: [{ type: "hang", path: "/access-points" }] }, "Coverage"),
  downloading(app) {
    const firstPage = { items: generateAccessPoints(200), hasMore: true, totalCount: 5200 };
    const faults = [respondWithPage(firstPage, 10), { type: "hang", path: "/access-points" }];
    return openCoverage(app, { faults }, "2,000 of 5,200");
  },
  "offline-no-cache": (app) =>
    openCoverage(app, { deviceState: { isAirplaneMode: true } }, "Connect once"),
  "download-failed": (app) =>
    openCoverage(
      app,
      { faults: [{ type: "respond", path: "/access-points", status: 500 }] },
      "couldn’t be downloaded",
    ),
  "no-access-points": (app) =>
    openCoverage(app, { faults: [respondWithPage({})] }, "No hotspots yet"),
});

defineScreenshots("access-point", {
  detail: (app) => openDetail(app, "Central Library"),
  "no-distance-long-name"(app) {
    const addressText = "Blå stråket 5, Building 14, second floor, 413 45 Göteborg";
    const items = [buildAccessPoint({ name: LONG_NAME, addressText, likelihood: "medium" })];
    return openDetail(app, LONG_NAME, { ...NO_PERMISSION, faults: [respondWithPage({ items })] });
  },
  async "same-location"(app) {
    await openCoverage(app, { deviceState: { position: { lat: 57.7091, lng: 11.9733 } } });
    await app.page.getByTestId("coverage-map").hover();
    await app.page.mouse.wheel(0, -600);
    await app.pressButton("3 hotspots");
    await app.waitForText("3 hotspots here");
  },
  async "saved-over-list"(app) {
    await openCoverage(app);
    await app.pressButton("Show list");
    await app.page.getByTestId("coverage-hotspot-row").first().click();
    await app.pressButton("Save hotspot");
  },
  routing: (app) =>
    requestRoute(app, { faults: [{ type: "hang", path: "/route" }] }, "Finding a route"),
  route: (app) => requestRoute(app, {}, "OpenStreetMap"),
  async "route-steps"(app) {
    await requestRoute(app, {}, "OpenStreetMap");
    await app.pressButton(/^All \d+ steps$/);
  },
  "route-failed": (app) =>
    requestRoute(
      app,
      { faults: [{ type: "respond", path: "/route", status: 503 }] },
      "Open in maps app",
    ),
  "route-needs-location": (app) => requestRoute(app, NO_PERMISSION, "Open in maps app"),
});
