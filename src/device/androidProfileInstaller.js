import { ProfileInstaller } from "../../modules/profile-installer";

const APPROVAL_POLL_INTERVAL_MS = 500;
const MAX_APPROVAL_POLL_COUNT = 20;

// The keys are the names in SuggestionStatus.kt.
const OUTCOMES_BY_ERROR_STATUS = {
  unsupported: "unsupported",
  app_disallowed: "refused",
  not_allowed: "blocked",
  restricted_by_admin: "blocked",
  internal_error: "failed",
  duplicate: "failed",
  exceeds_max_per_app: "failed",
  invalid: "failed",
};

// No suggestion exists after any of these: Android deletes them all when the user refuses.
const COMPLETED_REMOVAL_STATUSES = ["success", "not_found", "app_disallowed", "unsupported"];

const getApproval = () => ProfileInstaller.getApproval().catch(() => null);

/** Android shows its approval dialog after a suggestion is added; the user may leave it open. */
async function waitForApproval() {
  let approval = await getApproval();
  for (let count = 0; approval === "pending" && count < MAX_APPROVAL_POLL_COUNT; count += 1) {
    await new Promise((resolve) => setTimeout(resolve, APPROVAL_POLL_INTERVAL_MS));
    approval = await getApproval();
  }
  return approval ?? "pending";
}

async function install({ ssids, username, password, outerIdentity, serverName, caCertificates }) {
  const settings = { ssids, username, password, outerIdentity, serverName, caCertificates };
  const status = await ProfileInstaller.addSuggestions(settings).catch(() => "invalid");
  return status === "success" ? waitForApproval() : (OUTCOMES_BY_ERROR_STATUS[status] ?? "failed");
}

async function getStatus() {
  const [isInstalled, approval] = await Promise.all([
    ProfileInstaller.hasSuggestions().catch(() => null),
    getApproval(),
  ]);
  return { isInstalled, approval };
}

async function remove() {
  const status = await ProfileInstaller.removeSuggestions();
  if (!COMPLETED_REMOVAL_STATUSES.includes(status)) {
    throw new Error(`removeSuggestions failed with status "${status}".`);
  }
}

/** @returns {import("./types").ProfileInstaller} */
export function createAndroidProfileInstaller() {
  return { install, getStatus, remove };
}
