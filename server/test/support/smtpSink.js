import { once } from "node:events";

import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/**
 * Starts an SMTP server on loopback that appends what it receives to `messages`, and answers 550
 * for the addresses in `refusedRecipients`.
 */
export async function startSmtpSink({ port = 0 } = {}) {
  const messages = [];
  const refusedRecipients = new Set();

  async function recordMessage(stream, { rcptTo }) {
    const mail = await simpleParser(stream);
    messages.push({
      to: mail.to.value[0].address,
      replyTo: mail.replyTo?.value[0].address ?? null,
      subject: mail.subject,
      text: mail.text,
      html: mail.html,
      recipients: rcptTo.map((recipient) => recipient.address),
      headerNames: [...mail.headers.keys()],
    });
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo({ address }, _session, callback) {
      callback(refusedRecipients.has(address) ? new Error("Mailbox unavailable") : null);
    },
    onData(stream, session, callback) {
      recordMessage(stream, session.envelope).then(() => callback(), callback);
    },
  });
  // A client that is killed resets its connection, which is no failure of the sink.
  smtpServer.on("error", () => {});
  const listener = smtpServer.listen(port, "127.0.0.1");
  await once(listener, "listening");

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    port: listener.address().port,
    messages,
    refusedRecipients,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
