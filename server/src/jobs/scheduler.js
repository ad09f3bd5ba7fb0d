import PQueue from "p-queue";

import { buildPasswordChangedMail } from "../account/mail.js";
import { buildContactMail } from "../contact/mail.js";
import { createCredentialsComposer } from "../credentialRequests/credentialsComposer.js";
import { buildCredentialNoticeMail } from "../credentialRequests/mail.js";
import { createCredentialRequestMatcher } from "../credentialRequests/matcher.js";
import { createGroupCommit } from "../database/groupCommit.js";
import { HOUR_MS, SECOND_MS } from "../lib/time.js";
import { createMailDispatcher } from "../mail/dispatcher.js";
import { MailKind } from "../mail/outbox.js";
import { deleteExpiredRows } from "./retention.js";

function createComposers(dependencies) {
  const createComposer = (buildMail) => async (payload) => ({
    message: buildMail(payload, dependencies.config),
  });
  return {
    [MailKind.CONTACT]: createComposer(buildContactMail),
    [MailKind.CREDENTIALS]: createCredentialsComposer(dependencies),
    [MailKind.CREDENTIAL_NOTICE]: createComposer(buildCredentialNoticeMail),
    [MailKind.PASSWORD_CHANGED]: createComposer(buildPasswordChangedMail),
  };
}

/**
 * Runs the background jobs: matching and mail every second, retention every hour.
 * @param {{ database: object, mailer: object, clock: object, config: object, logger: object }} options
 */
export function createScheduler(options) {
  const dependencies = { ...options, commit: createGroupCommit(options.database) };
  const composers = createComposers(dependencies);
  const dispatcher = createMailDispatcher({ ...dependencies, composers });
  const matcher = createCredentialRequestMatcher(dependencies);
  const shutdown = new AbortController();
  // A queue per job keeps it from overlapping itself.
  const mailQueue = new PQueue({ concurrency: 1 });
  const retentionQueue = new PQueue({ concurrency: 1 });

  const runMailJob = () =>
    mailQueue.add(async () => {
      await matcher.matchReceivedRequests(shutdown.signal);
      await dispatcher.deliverDueMail(shutdown.signal);
    });
  const runRetentionJob = () =>
    retentionQueue.add(() => deleteExpiredRows(dependencies, shutdown.signal));

  function scheduleJob(runJob, queue, intervalMs) {
    const runIfIdle = () => {
      if (queue.pending > 0) return;
      runJob().catch((error) => dependencies.logger.error(error, "background job failed"));
    };
    const timer = setInterval(runIfIdle, intervalMs);
    shutdown.signal.addEventListener("abort", () => clearInterval(timer));
    runIfIdle();
  }

  return {
    runMailJob,
    runRetentionJob,

    start() {
      // A restart often follows a corrected SMTP_URL.
      dispatcher.resetBackoff();
      scheduleJob(runMailJob, mailQueue, SECOND_MS);
      scheduleJob(runRetentionJob, retentionQueue, HOUR_MS);
    },

    /** Resolves once the mail or the batch in progress is complete. */
    async stop() {
      shutdown.abort();
      await Promise.all([mailQueue.onIdle(), retentionQueue.onIdle()]);
    },
  };
}
