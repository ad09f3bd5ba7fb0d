import { useQueryClient } from "@tanstack/react-query";

import { useApi, useStores } from "~/hooks/runtime";
import { removeAccountQueries } from "~/network/queryClient";

/** The setup state, the FAQ and the access points stay on the device. */
export function useSignOut() {
  const api = useApi();
  const queryClient = useQueryClient();
  const stores = useStores();

  return function signOut() {
    const { session, endSession } = stores.session.getState();
    endSession();
    stores.setupPassword.getState().clearPassword();
    removeAccountQueries(queryClient);

    // Signing out works offline: a token that the server was not told about expires unused.
    api.logOut({ refreshToken: session.refreshToken }).catch(() => {});
  };
}
