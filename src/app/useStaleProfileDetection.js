import { useEffect } from "react";

import { useServices } from "~/hooks/runtime";
import { useIsOnline, useUsername } from "~/hooks/storeState";
import { useProfileVerification } from "~/hooks/useProfileVerification";

/** Verifies the installed profile at launch, after sign-in, on reconnection and on each resume. */
export function useStaleProfileDetection() {
  const { appLifecycle } = useServices();
  const verifyProfile = useProfileVerification();
  const username = useUsername();
  const isOffline = useIsOnline() === false;

  useEffect(() => {
    if (username === null) return undefined;

    verifyProfile();
    return appLifecycle.subscribe((isActive) => {
      if (isActive) verifyProfile();
    });
  }, [appLifecycle, isOffline, username, verifyProfile]);
}
