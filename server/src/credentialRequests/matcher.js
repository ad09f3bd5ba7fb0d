import { createAccountRepository } from "../account/repository.js";
import { createOutbox, MailKind } from "../mail/outbox.js";
import { generateUsername } from "./generateCredentials.js";
import { createCredentialRequestRepository } from "./repository.js";

const BATCH_SIZE = 100;

/** The background job that matches received credential requests to customers and queues their mail. */
export function createCredentialRequestMatcher({ database, commit, clock }) {
  const repository = createCredentialRequestRepository(database);
  const accounts = createAccountRepository(database);
  const outbox = createOutbox({ database, clock });

  function createAccount(customerId) {
    const account = { customerId, username: generateUsername(), now: clock.now() };
    return accounts.insertAccount(account) ?? createAccount(customerId);
  }

  function matchRequest({ id: requestId, customerRefKey, email }) {
    const customer = repository.findCustomer(customerRefKey);
    const outcome = getOutcome(customer, email);

    repository.updateStatus(requestId, outcome === "matched" ? "matched" : "rejected");
    if (outcome === "matched") {
      const accountId = customer.accountId ?? createAccount(customer.id);
      outbox.enqueueMail(MailKind.CREDENTIALS, { requestId, accountId });
    }
    const reference = formatReference(customer, customerRefKey);
    outbox.enqueueMail(MailKind.CREDENTIAL_NOTICE, { outcome, reference, email });
  }

  return {
    async matchReceivedRequests(signal) {
      while (!signal.aborted) {
        const requests = repository.listReceivedRequests(BATCH_SIZE);
        if (requests.length === 0) return;
        await commit(() => requests.forEach(matchRequest));
      }
    },
  };
}

function getOutcome(customer, email) {
  if (!customer) return "unknown_customer";
  if (customer.email.toLowerCase() !== email.toLowerCase()) return "email_mismatch";
  return customer.status === "active" ? "matched" : "suspended";
}

// An unknown reference may be a national ID, and some operators use that as the customer ID.
function formatReference(customer, customerRefKey) {
  if (customer && customer.customerRefKey !== customer.nationalIdKey) return customer.customerRef;
  const visibleCount = Math.min(3, Math.floor(customerRefKey.length / 2));
  return customerRefKey.slice(0, visibleCount).padEnd(customerRefKey.length, "•");
}
