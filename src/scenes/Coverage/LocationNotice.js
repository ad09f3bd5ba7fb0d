import { useTranslation } from "react-i18next";

import { Notice } from "~/components/Notice";
import { useDeviceStatus, useLocationProblem } from "~/hooks/storeState";
import { usePermissionRequests } from "~/hooks/usePermissionRequests";

/** Explains why there is no precise position, and offers the remedy. Takes the props of Notice. */
export function LocationNotice(props) {
  const { t } = useTranslation();
  const { locationAccess } = useDeviceStatus();
  const { requestPreciseLocation } = usePermissionRequests();
  const problem = useLocationProblem();

  if (!problem) return null;

  const cause = problem === "noPermission" ? locationAccess.permission : problem;
  return (
    <Notice
      icon="map-marker-outline"
      message={t(`coverage.location.${cause}.message`)}
      action={{ label: t(`coverage.location.${cause}.action`), onPress: requestPreciseLocation }}
      {...props}
    />
  );
}
