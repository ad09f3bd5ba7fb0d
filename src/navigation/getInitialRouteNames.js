/**
 * Returns the root stack, bottom first, for a launch, a sign-in or a sign-out.
 *
 * @param {{ session: object | null, hasExpired: boolean }} sessionState
 * @param {{ setupState: string, isWizardOpen: boolean }} deviceSetupState
 */
export function getInitialRouteNames({ session, hasExpired }, { setupState, isWizardOpen }) {
  if (!session) return hasExpired ? ["Welcome", "SignIn"] : ["Welcome"];
  return isWizardOpen && setupState !== "configured" ? ["Tabs", "SetupWizard"] : ["Tabs"];
}
