import { useNavigation } from "@react-navigation/native";

import { useApi, useStores } from "~/hooks/runtime";
import { ApiError } from "~/network/ApiError";

/**
 * Sends the change once. If the response is lost, asks the server whether it was applied, and
 * rejects with the code "unconfirmed" if that fails too.
 */
async function sendPasswordChange(api, passwords) {
  const accountBefore = await api.getAccount();
  try {
    await api.changePassword(passwords);
  } catch (error) {
    const wasRefused = error.status >= 400 && error.status < 500;
    if (wasRefused) throw error;

    const accountAfter = await api.getAccount().catch(() => {
      throw new ApiError("The result of the password change is unknown", { code: "unconfirmed" });
    });
    if (accountAfter.passwordChangedAt === accountBefore.passwordChangedAt) throw error;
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
