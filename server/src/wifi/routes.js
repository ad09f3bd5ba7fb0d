import { Router } from "express";

import { formatTimestamp } from "../lib/time.js";
import { getNetworkSettings } from "./networkSettings.js";
import { createWifiProfileService } from "./service.js";

export function createWifiProfileRouter(dependencies) {
  const service = createWifiProfileService(dependencies);
  const router = Router();

  router.post("/", async (request, response) => {
    response.status(201).json(await service.createProfile(response.locals.session, request.body));
  });

  router.get("/:downloadToken", async (request, response) => {
    const profile = await service.downloadProfile(request.params.downloadToken);
    response
      .set("Content-Disposition", 'inline; filename="veranda.mobileconfig"')
      .type("application/x-apple-aspen-config")
      .send(profile);
  });

  return router;
}

export function createNetworkRouter({ clock, config }) {
  const { ssids, profileVersion } = getNetworkSettings(config);
  const networkList = {
    items: ssids.map((ssid) => ({ ssid })),
    // The list comes from the configuration, which is read at startup.
    updatedAt: formatTimestamp(clock.now()),
    profileVersion,
  };

  return Router().get("/", (_request, response) => response.json(networkList));
}

export function createCaCertificateRouter({ config }) {
  const pemFile = Buffer.from(getNetworkSettings(config).caCertificates.join(""));

  return Router().get("/", (_request, response) => {
    response.attachment("veranda-ca.crt").type("application/x-x509-ca-cert").send(pemFile);
  });
}
