import { Notice } from "~/components/Notice";
import { PasswordLockNotice } from "~/containers/PasswordLockNotice";
import { getErrorMessage } from "~/i18n/getErrorMessage";

import { WizardScreen } from "./WizardScreen";

/**
 * A `WizardScreen` whose action submits `request`, and that shows its error or lock.
 *
 * @param {{ request: ReturnType<import("./useProfileRequest").useProfileRequest> }} props
 */
export function ProfileRequestScreen({ request, action, ...screenProps }) {
  const { submitForm, isSubmitting, isLocked, error } = request;
  const errorNotice = error && <Notice tone="error" title={getErrorMessage(error)} />;

  return (
    <WizardScreen
      action={{ ...action, onPress: submitForm, isLoading: isSubmitting, isDisabled: isLocked }}
      footerNotice={isLocked ? <PasswordLockNotice /> : errorNotice}
      {...screenProps}
    />
  );
}
