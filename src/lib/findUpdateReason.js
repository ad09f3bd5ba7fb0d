/** @typedef {"passwordChanged" | "networkChanged" | "profileMissing"} UpdateReason */

/**
 * Finds why an installed profile must be reinstalled. An input that could not be read is null and
 * never counts as a change.
 *
 * @param {{
 *   installedProfile: { passwordChangedAt: string, profileVersion: string },
 *   account: { passwordChangedAt: string } | null,
 *   networks: { profileVersion: string } | null,
 *   isInstalled: boolean | null,
 * }} inputs
 * @returns {UpdateReason | null}
 */
export function findUpdateReason({ installedProfile, account, networks, isInstalled }) {
  if (account && account.passwordChangedAt !== installedProfile.passwordChangedAt) {
    return "passwordChanged";
  }
  if (networks && networks.profileVersion !== installedProfile.profileVersion) {
    return "networkChanged";
  }
  return isInstalled === false ? "profileMissing" : null;
}
