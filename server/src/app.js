import express from "express";
import helmet from "helmet";

import { createAccessPointRouter } from "./accessPoints/routes.js";
import { createAccountRouter } from "./account/routes.js";
import { createHashQueue } from "./auth/hashQueue.js";
import {
  createCallerIdentification,
  requireRadiusServer,
  requireSession,
} from "./auth/middleware.js";
import { createPasswordConfirmation } from "./auth/passwordConfirmation.js";
import { createPasswordService } from "./auth/passwordService.js";
import { createAuthRouter } from "./auth/routes.js";
import { createSessionService } from "./auth/sessionService.js";
import { createContactRouter } from "./contact/routes.js";
import { createCredentialRequestRouter } from "./credentialRequests/routes.js";
import { createGroupCommit } from "./database/groupCommit.js";
import { createFaqRouter } from "./faq/routes.js";
import { createHealthRouter } from "./health/routes.js";
import { createErrorHandler, refuseUnknownRoute } from "./http/errorHandler.js";
import { createJsonTextSender } from "./http/jsonTextSender.js";
import { createPacing } from "./http/pacing.js";
import { createRateLimit } from "./http/rateLimit.js";
import { createRequestLogger } from "./http/requestLogger.js";
import { createRequestValidation } from "./http/requestValidation.js";
import { createRadiusRouter } from "./radius/routes.js";
import { createRouteRouter } from "./routing/routes.js";
import { createUsageRouter } from "./usage/routes.js";
import {
  createCaCertificateRouter,
  createNetworkRouter,
  createWifiProfileRouter,
} from "./wifi/routes.js";

/**
 * Builds the HTTP API. Requests only queue mail; jobs/scheduler.js sends it.
 * @param {object} options
 * @param {import("better-sqlite3").Database} options.database
 * @param {{ now: () => number }} options.clock
 * @param {ReturnType<typeof import("./config.js").loadConfig>} options.config
 * @param {import("pino").Logger} options.logger
 * @param {ReturnType<typeof createHashQueue>} [options.hashQueue]
 * @param {boolean} [options.validateResponses] answer 500 if a response violates openapi.yaml
 */
export function createApp(options) {
  const dependencies = createDependencies(options);
  const requestCount = options.config.rateLimitPerMinute;
  const limitMailRate = createRateLimit({ requestCount, windowSeconds: 3600 });

  const app = express();
  app.set("trust proxy", options.config.trustProxy);
  app.disable("etag");
  app.disable("x-powered-by");

  app.use(helmet(), disableCaching);
  // Ahead of the rate limit: every iPhone behind a hotspot's address polls it to detect internet access.
  app.use("/health", createHealthRouter(dependencies));

  app.use(createRequestLogger(dependencies), createCallerIdentification(dependencies));
  app.use(createRateLimit({ requestCount, windowSeconds: 60 }));
  app.use("/radius", requireRadiusServer, createRadiusRouter(dependencies));

  app.use(["/account", "/usage", "/access-points", "/route"], requireSession);
  app.post("/wifi-profiles", requireSession);
  app.post("/auth/login", createPacing());
  app.use(dependencies.validateRequest);

  app.use("/usage", createUsageRouter(dependencies));
  app.use("/account", createAccountRouter(dependencies));
  app.use("/networks", createNetworkRouter(dependencies));
  app.use("/auth", createAuthRouter(dependencies));
  app.use("/wifi-profiles", createWifiProfileRouter(dependencies));
  app.use("/ca-certificate", createCaCertificateRouter(dependencies));
  app.use("/credential-requests", limitMailRate, createCredentialRequestRouter(dependencies));
  app.use("/contact", limitMailRate, createContactRouter(dependencies));
  app.use("/faq", createFaqRouter(dependencies));
  app.use("/access-points", createAccessPointRouter(dependencies));
  app.use(createRouteRouter(dependencies));

  app.use(refuseUnknownRoute, createErrorHandler(dependencies));
  return app;
}

function createDependencies({ hashQueue = createHashQueue(), validateResponses, ...options }) {
  const base = { ...options, hashQueue, commit: createGroupCommit(options.database) };
  const passwordService = createPasswordService(base);
  return {
    ...base,
    passwordService,
    confirmPassword: createPasswordConfirmation({ ...base, passwordService }),
    sessionService: createSessionService(base),
    sendJsonText: createJsonTextSender({ validateResponses }),
    validateRequest: createRequestValidation({ validateResponses }),
  };
}

function disableCaching(_request, response, next) {
  response.setHeader("Cache-Control", "no-store");
  next();
}
