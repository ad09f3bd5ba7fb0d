import { useNavigation } from "@react-navigation/native";

import { useApi, useStores } from "~/hooks/runtime";
import { ApiError } from "~/network/ApiError";

/**
 * Sends the change once. After any failure, reads the account to learn whether it was applied: the
 * response may be lost, or the platform's HTTP stack may have resent the request on a new socket
 * and got "wrong_password". Rejects with the code "unconfirmed" if the result stays unknown.
 */
async function sendPasswordChange(api, passwords) {
  const accountBefore = await api.getAccount();
  try {
    await api.changePassword(passwords);
  } catch (error) {
    const accountAfter = await api.getAccount().catch(() => null);
    if (accountAfter && accountAfter.passwordChangedAt !== accountBefore.passwordChangedAt) return;

    const wasRefused = error.status >= 400 && error.status < 500;
    if (accountAfter || wasRefused) throw error;
    throw new ApiError("The result of the password change is unknown", { code: "unconfirmed" });
  }
}

/** @returns {(values: { currentPassword: string, newPassword: string }) => Promise<void>} */
export function useChangePassword() {
  const api = useApi();
  const navigation = useNavigation();
  const { deviceSetup, setupPassword } = useStores();

  return async function changePassword({ currentPassword, newPassword }) {
    // After an unconfirmed change the app cannot know which password is valid.
    setupPassword.getState().clearPassword();
    await sendPasswordChange(api, { currentPassword, newPassword });

    setupPassword.getState().setPassword(newPassword);
    deviceSetup.getState().markNeedsUpdate("passwordChanged");
    if (navigation.isFocused()) navigation.replace("SetupWizard", { hasChangedPassword: true });
  };
}
