import path from "node:path";

import express from "express";
import OpenApiValidator from "express-openapi-validator";

import { isValidEmail } from "../inputRules/email.js";

/** Returns the middleware that parses each request and checks it against openapi.yaml. */
export function createRequestValidation({ validateResponses }) {
  return [
    express.json({ limit: "32kb" }),
    OpenApiValidator.middleware({
      apiSpec: path.join(import.meta.dirname, "../../openapi.yaml"),
      formats: { "email-address": { type: "string", validate: isValidEmail } },
      validateResponses,
      // auth/middleware.js authenticates callers before their bodies are parsed.
      validateSecurity: false,
      fileUploader: false,
    }),
  ];
}
