import { LRUCache } from "lru-cache";

import { createAccountRepository } from "../account/repository.js";
import { HttpError } from "../http/HttpError.js";
import { formatTimestamp, MINUTE_MS } from "../lib/time.js";
import { generateToken } from "../lib/tokens.js";
import { buildMobileConfig } from "./buildMobileConfig.js";
import { getNetworkSettings } from "./networkSettings.js";
import { signProfile } from "./signProfile.js";

const LINK_LIFETIME_MS = 5 * MINUTE_MS;

export function createWifiProfileService({ database, clock, config, confirmPassword }) {
  const accounts = createAccountRepository(database);
  const settings = getNetworkSettings(config);
  const hostLabels = new URL(config.publicUrl).hostname.split(".");
  const identifier = [...hostLabels.toReversed(), "veranda"].join(".");
  // Links hold the password, so they stay in memory and are purged when they expire.
  const links = new LRUCache({ max: 100_000, ttl: LINK_LIFETIME_MS, ttlAutopurge: true });

  function createDownloadUrl({ id: accountId, username, passwordChangedAt }, password) {
    const downloadToken = generateToken();
    const expiresAt = clock.now() + LINK_LIFETIME_MS;
    links.set(downloadToken, { accountId, username, password, passwordChangedAt, expiresAt });
    return `${config.publicUrl}/wifi-profiles/${downloadToken}`;
  }

  function isValidLink({ accountId, passwordChangedAt, expiresAt }) {
    const account = accounts.findActiveById(accountId);
    return clock.now() < expiresAt && account?.passwordChangedAt === passwordChangedAt;
  }

  return {
    async createProfile(session, { platform, password }) {
      const account = await confirmPassword(session, password);
      return {
        ...settings,
        username: account.username,
        passwordChangedAt: formatTimestamp(account.passwordChangedAt),
        downloadUrl: platform === "ios" ? createDownloadUrl(account, password) : undefined,
      };
    },

    /** @returns {Promise<Buffer>} the .mobileconfig file */
    async downloadProfile(downloadToken) {
      const link = links.get(downloadToken);
      if (!link || !isValidLink(link)) {
        throw new HttpError(404, "not_found", "The profile link is unknown or has expired.");
      }
      const { username, password } = link;
      const profile = buildMobileConfig({ identifier, settings, username, password });
      return config.profileSigning ? signProfile(profile, config.profileSigning) : profile;
    },
  };
}
