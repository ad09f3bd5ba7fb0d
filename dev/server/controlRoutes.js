import express from "express";

import { normalizeUsername } from "../../server/src/lib/identifiers.js";
import { addUsage, createCustomer } from "./customers.js";
import { FAULT_TYPES } from "./faultInjector.js";
import { renderInbox } from "./renderInbox.js";

/** The /dev routes, which tests and the preview use to arrange and inspect the server. */
export function createControlRouter(context) {
  const { database, faultInjector, radiusClient, scheduler, smtpSink, streets } = context;
  const deleteSessions = database.prepare(`
    DELETE FROM sessions WHERE account_id = (SELECT id FROM accounts WHERE username = ?)`);
  const router = express.Router().use(express.json());

  router.post("/customers", async ({ body: options = {} }, response) => {
    const customer = await createCustomer(context, options);
    await addUsage(context, customer, options);
    response.status(201).json(customer);
  });

  router.post("/network-authentications", async (request, response) => {
    await radiusClient.authenticateDevice(request.body);
    response.status(204).end();
  });

  router.post("/session-revocations", (request, response) => {
    deleteSessions.run(normalizeUsername(request.body.username));
    response.status(204).end();
  });

  router.get("/mail", async (request, response) => {
    await scheduler.runMailJob();
    const messages = smtpSink.messages
      .filter((message) => !request.query.to || message.to === request.query.to)
      .map(({ to, subject, text, html, replyTo }) => ({ to, subject, text, html, replyTo }));
    response.json(messages);
  });

  router.get("/inbox", async (_request, response) => {
    await scheduler.runMailJob();
    response.send(renderInbox(smtpSink.messages));
  });

  router.put("/faults", (request, response) => {
    const rules = request.body;
    if (!Array.isArray(rules) || !rules.every((rule) => FAULT_TYPES.includes(rule.type))) {
      return response
        .status(400)
        .send(`Expected an array of rules of type ${FAULT_TYPES.join(", ")}.`);
    }
    faultInjector.replaceRules(request, rules);
    response.status(204).end();
  });

  router.get("/requests", (request, response) =>
    response.json(faultInjector.listRequests(request)),
  );
  router.get("/streets", (_request, response) => response.json(streets));
  router.use((_request, response) => response.sendStatus(404));

  return router;
}
