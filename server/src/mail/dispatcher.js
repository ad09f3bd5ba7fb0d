import { DAY_MS, MINUTE_MS, SECOND_MS } from "../lib/time.js";
import { createOutbox } from "./outbox.js";

/**
 * Builds the message for an outbox payload, or returns null if it must no longer be sent.
 * `onDelivered` runs in the transaction that marks the mail as delivered.
 * @typedef {(payload: object) => Promise<{ message: object, onDelivered?: () => void } | null>} Composer
 */

const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;
// A misconfigured relay also answers 5xx, so even a permanent refusal is retried for this long.
const MAX_REFUSAL_AGE_MS = 7 * DAY_MS;
// nodemailer's codes for a refusal of one message, as opposed to a failure of the connection.
const REFUSAL_CODES = new Set(["EENVELOPE", "EMESSAGE"]);

/**
 * Delivers the outbox, each mail at least once.
 * @param {{ composers: Record<string, Composer> }} dependencies `composers` is keyed by MailKind
 */
export function createMailDispatcher({ database, commit, mailer, clock, logger, composers }) {
  const outbox = createOutbox({ database, clock });

  async function deliverMail({ id, kind, payload }) {
    const composition = await composers[kind](JSON.parse(payload));
    if (!composition) {
      await commit(() => outbox.markDiscarded(id));
      return;
    }
    await mailer.sendMail(composition.message);
    await commit(() => {
      outbox.markDelivered(id);
      composition.onDelivered?.();
    });
  }

  async function recordFailure({ id, kind, createdAt, attemptCount }, error) {
    const logFields = { mailId: id, kind, cause: error.message };
    if (REFUSAL_CODES.has(error.code) && clock.now() - createdAt > MAX_REFUSAL_AGE_MS) {
      await commit(() => outbox.markDiscarded(id));
      logger.error(logFields, "mail discarded");
    } else {
      const delayMs = Math.min(MAX_RETRY_DELAY_MS, SECOND_MS * 2 ** attemptCount);
      await commit(() => outbox.scheduleRetry(id, delayMs));
      logger.warn(logFields, "mail delivery failed");
    }
  }

  return {
    resetBackoff: outbox.resetBackoff,

    async deliverDueMail(signal) {
      while (!signal.aborted) {
        const mail = outbox.findNextDue();
        if (!mail) return;
        try {
          await deliverMail(mail);
        } catch (error) {
          await recordFailure(mail, error);
          // During an outage the remaining mail would fail too.
          if (!REFUSAL_CODES.has(error.code)) return;
        }
      }
    },
  };
}
