import { Router } from "express";

import { createOutbox, MailKind } from "../mail/outbox.js";
import { createContactRepository } from "./repository.js";

export function createContactRouter({ database, commit, clock }) {
  const repository = createContactRepository(database);
  const outbox = createOutbox({ database, clock });

  return Router().post("/", async (request, response) => {
    const { localId, topic, body, replyEmail } = request.body;
    await commit(() => {
      const isNew = repository.insertLocalId(localId, clock.now());
      if (isNew) outbox.enqueueMail(MailKind.CONTACT, { localId, topic, body, replyEmail });
    });
    response.status(202).end();
  });
}
