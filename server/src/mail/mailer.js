import nodemailer from "nodemailer";

import { SECOND_MS } from "../lib/time.js";

/** Returns a nodemailer transport that reuses one SMTP connection. Call `close()` at shutdown. */
export function createMailer({ smtpUrl, mailFrom }) {
  return nodemailer.createTransport(
    {
      url: smtpUrl,
      pool: true,
      maxConnections: 1,
      // The outbox does the retrying.
      maxRequeues: 0,
      connectionTimeout: 10 * SECOND_MS,
      greetingTimeout: 10 * SECOND_MS,
      socketTimeout: 30 * SECOND_MS,
    },
    { from: mailFrom, headers: { "Auto-Submitted": "auto-generated" } },
  );
}
