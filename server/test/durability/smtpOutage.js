import { once } from "node:events";
import { createServer } from "node:net";
import { onTestFinished, vi } from "vitest";
import { startSmtpSink } from "../support/smtpSink.js";

const DELIVERY_TIMEOUT_MS = 20_000;

/** Listens as an SMTP server that drops every connection, until `restoreService` is called. */
export async function startSmtpOutage() {
  const listener = createServer((socket) => socket.resetAndDestroy()).listen(0, "127.0.0.1");
  await once(listener, "listening");
  onTestFinished(() => listener.close());
  const { port } = listener.address();

  async function restoreService() {
    await once(listener.close(), "close");
    const sink = await startSmtpSink({ port });
    onTestFinished(sink.close);
    const findMail = (address) => sink.messages.find(({ to }) => to === address);
    return { waitForMail: (address) => vi.waitUntil(() => findMail(address), DELIVERY_TIMEOUT_MS) };
  }

  return {
    url: `smtp://127.0.0.1:${port}`,
    firstFailure: once(listener, "connection"),
    restoreService,
  };
}
