import { writeFile } from "node:fs/promises";
import { describe, expect, it } from "vitest";
import { buildGraphFromWays, createStreet, toPosition } from "../../test/routing/streetNetwork.js";
import { insertAccessPoint } from "../../test/support/factories.js";
import { startTestServer } from "../../test/support/testServer.js";
import { writeGraphFile } from "./graph/graphFile.js";

async function startRoutingServer() {
  const server = await startTestServer();
  const { client } = await server.createSignedInClient();
  const [lat, lng] = toPosition([640, 0]);
  insertAccessPoint(server.database, { id: "ap-102", lat, lng });
  insertAccessPoint(server.database, { id: "ap-deleted", lat, lng, isDeleted: true });

  return {
    ...server,
    requestRoute: (query) => client.get("/route").query({ from: "50,10", to: "ap-102", ...query }),
    async importStreet(streetName) {
      const graph = await buildGraphFromWays([createStreet(streetName, [0, 0], [1000, 0])]);
      await writeGraphFile(server.config.walkGraphPath, graph);
    },
  };
}

describe("GET /route", () => {
  it("responds with the walking route to the access point", async () => {
    const server = await startRoutingServer();
    await server.importStreet("Quay Road");

    const response = await server.requestRoute();

    const way = { streetName: "Quay Road", bearingDegrees: 90, wayKind: "street" };
    expect(response.body).toEqual({
      accessPointId: "ap-102",
      distanceMeters: 640,
      durationSeconds: 480,
      polyline: "_sdpH_c`|@???}v@??",
      steps: [
        { maneuver: "depart", distanceMeters: 640, ...way },
        { maneuver: "arrive", distanceMeters: 0, ...way },
      ],
    });
  });

  it.each([
    [{ from: "north" }, 400, "invalid_request"],
    [{ from: "91,10" }, 400, "invalid_request"],
    [{ from: "50,-181" }, 400, "invalid_request"],
    [{ from: ["50,10", "50,10"] }, 400, "invalid_request"],
    [{ to: undefined }, 400, "invalid_request"],
    [{ to: "ap-unknown" }, 404, "access_point_not_found"],
    [{ to: "ap-deleted" }, 404, "access_point_not_found"],
    [{ from: "50.01,10" }, 422, "origin_unreachable"],
    [{ from: "-90,180" }, 422, "distance_too_long"],
  ])("responds to %j with %i %s", async (query, status, code) => {
    const server = await startRoutingServer();
    await server.importStreet("Quay Road");

    expect(await server.requestRoute(query)).toMatchObject({ status, body: { code } });
  });
});

describe("graph loading", () => {
  const unavailableResponse = { status: 503, body: { code: "routing_unavailable" } };

  it("responds with 503 before the first import", async () => {
    const server = await startRoutingServer();

    expect(await server.requestRoute()).toMatchObject(unavailableResponse);
  });

  it("responds with 503 when the only graph is corrupt", async () => {
    const server = await startRoutingServer();
    await writeFile(server.config.walkGraphPath, "corrupt");

    expect(await server.requestRoute()).toMatchObject(unavailableResponse);
  });

  it("uses a new graph without a restart", async () => {
    const server = await startRoutingServer();
    await server.importStreet("Quay Road");
    await server.requestRoute();
    await server.importStreet("Mill Lane");

    const response = await server.requestRoute();

    expect(response.body.steps[0].streetName).toBe("Mill Lane");
  });

  it("keeps the loaded graph when its replacement is corrupt", async () => {
    const server = await startRoutingServer();
    await server.importStreet("Quay Road");
    await server.requestRoute();
    await writeFile(server.config.walkGraphPath, "corrupt");

    const response = await server.requestRoute();

    expect(response.body.steps[0].streetName).toBe("Quay Road");
  });
});
