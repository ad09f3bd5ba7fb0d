import { useQueryClient } from "@tanstack/react-query";

import { useApi, useServices, useStores } from "~/hooks/runtime";
import { invalidateAccountQueries, removeAccountQueries } from "~/network/queryClient";

/** @returns {(credentials: { username: string, password: string }) => Promise<void>} */
export function useSignIn() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { profileInstaller } = useServices();
  const stores = useStores();

  async function discardPreviousAccount() {
    removeAccountQueries(queryClient);
    stores.savedHotspots.getState().clearSavedHotspots();
    // A failure must not block the sign-in; installing the new profile replaces the old one.
    await profileInstaller.remove().catch(() => {});
  }

  return async function signIn({ username, password }) {
    const session = await api.logIn({ username: username.trim(), password });

    const deviceSetup = stores.deviceSetup.getState();
    if (deviceSetup.username === session.username) {
      await invalidateAccountQueries(queryClient);
    } else {
      await discardPreviousAccount();
      deviceSetup.resetForAccount(session.username);
    }

    const needsSetup = stores.deviceSetup.getState().setupState !== "configured";
    deviceSetup.setIsWizardOpen(needsSetup);
    stores.passwordLock.getState().clearLock();
    stores.setupPassword.getState().setPassword(needsSetup ? password : null);
    stores.session.getState().startSession(session);
  };
}
