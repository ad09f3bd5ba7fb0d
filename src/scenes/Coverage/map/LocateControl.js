import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { IconButton } from "~/components/IconButton";
import { Notice } from "~/components/Notice";
import { useStores } from "~/hooks/runtime";
import { useDeviceStatus } from "~/hooks/storeState";
import { CONTENT_COLUMN, defineStyles, RADII, useTheme } from "~/theme";

import { getFloatingStyle } from "../getFloatingStyle";
import { LocationNotice } from "../LocationNotice";

/** The "locate me" button. Without access it explains the remedy, and continues once that is done. */
export function LocateControl({ bottomOffset, onLocated }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const positionStore = useStores().position;
  const { locationAccess } = useDeviceStatus();
  const [status, setStatus] = useState("idle");
  const hasAccess = locationAccess?.permission === "granted" && locationAccess.areServicesEnabled;
  const isLocating = status === "requested" && hasAccess;
  const hasNotice = status !== "idle" && !isLocating;

  const handleFix = useEffectEvent((position) => {
    setStatus(position ? "idle" : "failed");
    if (position) onLocated(position);
  });

  useEffect(() => {
    if (isLocating) {
      positionStore
        .getState()
        .getCurrentPosition()
        .then((position) => handleFix(position));
    }
  }, [isLocating, positionStore]);

  const buttonProps = hasNotice
    ? { icon: "close", label: t("common.close"), onPress: () => setStatus("idle") }
    : {
        icon: hasAccess ? "crosshairs-gps" : "crosshairs-question",
        label: t("coverage.map.locateMe"),
        onPress: () => setStatus("requested"),
      };

  return (
    <View style={[styles.container, { bottom: bottomOffset }]}>
      {status === "requested" && !hasAccess && <LocationNotice isAnnounced style={styles.notice} />}
      {status === "failed" && (
        <Notice
          tone="warning"
          message={t("coverage.location.noFix")}
          isAnnounced
          style={styles.notice}
        />
      )}
      <View style={styles.button}>
        {isLocating ? (
          <ActivityIndicator accessibilityLabel={t("common.loading")} color={colors.primary} />
        ) : (
          <IconButton color="primary" {...buttonProps} />
        )}
      </View>
    </View>
  );
}

const useStyles = defineStyles(({ colors, dark }) => ({
  container: {
    position: "absolute",
    left: 0,
    right: 0,
    alignItems: "flex-end",
    gap: 12,
    padding: 16,
    pointerEvents: "box-none",
  },
  notice: { ...CONTENT_COLUMN, alignSelf: "flex-end", ...getFloatingStyle({ dark }) },
  button: {
    alignItems: "center",
    justifyContent: "center",
    width: 52,
    height: 52,
    backgroundColor: colors.surface,
    borderRadius: RADII.notice,
    ...getFloatingStyle({ dark }),
  },
}));
