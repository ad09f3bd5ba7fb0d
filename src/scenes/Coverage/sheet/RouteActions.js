import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useToast } from "react-native-toast-notifications";

import { Button } from "~/components/Button";
import { Notice } from "~/components/Notice";
import { useServices } from "~/hooks/runtime";
import { defineStyles } from "~/theme";

import { LocationNotice } from "../LocationNotice";

// Repeating the request cannot change these answers.
const PERMANENT_ERROR_CODES = [
  "access_point_not_found",
  "destination_unreachable",
  "distance_too_long",
  "no_path",
];

/** The Route button or, after a failure, its cause and the device's maps app. */
export function RouteActions({ selection }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const toast = useToast();
  const { linkOpener } = useServices();
  const { accessPoint, routing, requestRoute } = selection;
  const { isLoading, errorCode } = routing;

  if (!errorCode) {
    const label = t(isLoading ? "coverage.detail.routing" : "coverage.detail.route");
    return <Button icon="walk" label={label} isLoading={isLoading} onPress={requestRoute} />;
  }

  function openMapsApp() {
    linkOpener.openMapsApp(accessPoint).catch(() => toast.show(t("coverage.detail.noMapsApp")));
  }

  const retryAction = { label: t("common.retry"), onPress: requestRoute };
  return (
    <View style={styles.failure}>
      {errorCode === "no_location_access" ? (
        <LocationNotice isAnnounced />
      ) : (
        <Notice
          tone="warning"
          message={t([`coverage.route.errors.${errorCode}`, "coverage.route.errors.other"])}
          action={PERMANENT_ERROR_CODES.includes(errorCode) ? undefined : retryAction}
          isAnnounced
        />
      )}
      <Button icon="open-in-new" label={t("coverage.detail.openMapsApp")} onPress={openMapsApp} />
    </View>
  );
}

const useStyles = defineStyles(() => ({
  failure: { gap: 12 },
}));
