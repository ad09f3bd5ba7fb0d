import { HashPriority } from "../auth/hashQueue.js";
import { normalizeUsername, parseMacAddress } from "../lib/identifiers.js";
import { createDeviceRepository } from "./deviceRepository.js";

export function createAuthenticationService({ database, commit, clock, passwordService }) {
  const devices = createDeviceRepository(database);

  function acceptDevice(account, macAddress) {
    if (macAddress) devices.markAccepted({ accountId: account.id, macAddress, now: clock.now() });
    return account;
  }

  function rejectDevice(username, macAddress) {
    devices.markRejected({ username: normalizeUsername(username), macAddress, now: clock.now() });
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
        onAccepted: (acceptedAccount) => acceptDevice(acceptedAccount, macAddress),
      });
      if (!account && macAddress) await commit(() => rejectDevice(username, macAddress));
      return account;
    },
  };
}
