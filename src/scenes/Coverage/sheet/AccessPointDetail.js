import { useNavigation } from "@react-navigation/native";
import { getDistance } from "geolib";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useToast } from "react-native-toast-notifications";
import { useStore } from "zustand";

import { Button } from "~/components/Button";
import { IconButton } from "~/components/IconButton";
import { StatusChip } from "~/components/StatusChip";
import { useStores } from "~/hooks/runtime";
import { formatDistance } from "~/lib/formatDistance";
import { defineStyles } from "~/theme";

import { LIKELIHOOD_ICONS } from "../likelihoodIcons";
import { RouteActions } from "./RouteActions";
import { SheetHeader } from "./SheetHeader";

function SaveButton({ accessPointId }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { savedIds, toggleSaved } = useStore(useStores().savedHotspots);
  const isSaved = savedIds.includes(accessPointId);

  return (
    <IconButton
      icon={isSaved ? "star" : "star-outline"}
      color={isSaved ? "primary" : "onSurfaceVariant"}
      label={t(isSaved ? "coverage.detail.unsave" : "coverage.detail.save")}
      onPress={() =>
        toggleSaved(accessPointId).catch(() => toast.show(t("coverage.detail.saveFailed")))
      }
    />
  );
}

/** `origin` is the user's position, or null if no distance can be given. */
export function AccessPointDetail({ selection, origin }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { accessPoint } = selection;
  const { id, name, addressText, likelihood } = accessPoint;
  const distance = origin && formatDistance(getDistance(origin, accessPoint));

  function reportProblem() {
    const hotspot = addressText ? `${name}, ${addressText}` : name;
    const body = t("coverage.detail.reportBody", { hotspot, id });
    navigation.navigate("Contact", { topic: "problem", body });
  }

  return (
    <>
      <SheetHeader
        title={name}
        subtitle={addressText}
        action={<SaveButton accessPointId={id} />}
        onClose={selection.closeTopLevel}
      />
      <View style={styles.chips}>
        <StatusChip
          icon={LIKELIHOOD_ICONS[likelihood]}
          tone={likelihood === "high" ? "success" : "neutral"}
          label={t(`coverage.likelihood.${likelihood}`)}
        />
        {distance && (
          <StatusChip icon="shoe-print" label={t("coverage.detail.distance", { distance })} />
        )}
      </View>
      <RouteActions selection={selection} />
      <Button
        variant="text"
        isCompact
        color="onSurfaceVariant"
        label={t("coverage.detail.report")}
        onPress={reportProblem}
      />
    </>
  );
}

const useStyles = defineStyles(() => ({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: 8, marginTop: 12, marginBottom: 14 },
}));
