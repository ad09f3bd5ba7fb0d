import { HashPriority } from "../auth/hashQueue.js";
import { normalizeUsername, parseMacAddress } from "../lib/identifiers.js";
import { createDeviceRepository } from "./deviceRepository.js";

export function createAuthenticationService({ database, commit, clock, passwordService }) {
  const devices = createDeviceRepository(database);

  function recordResult({ account, username, macAddress }) {
    const now = clock.now();
    if (account) devices.markAccepted({ accountId: account.id, macAddress, now });
    else devices.markRejected({ username: normalizeUsername(username), macAddress, now });
  }

  return {
    /** Returns the account that may join the network, or null. Throws 429 or 503. */
    async authenticateDevice({ username, password, callingStationId = "" }) {
      const macAddress = parseMacAddress(callingStationId);
      const account = await passwordService.checkCredentials({
        username,
        password,
        source: `station:${macAddress ?? callingStationId}`,
        priority: HashPriority.NETWORK,
      });
      if (macAddress) await commit(() => recordResult({ account, username, macAddress }));
      return account;
    },
  };
}
