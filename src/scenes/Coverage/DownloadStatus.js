import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Card } from "~/components/Card";
import { EmptyState } from "~/components/EmptyState";
import { Header } from "~/components/Header";
import { ProgressBar } from "~/components/ProgressBar";
import { Screen } from "~/components/Screen";
import { SkeletonRows } from "~/components/Skeleton";
import { Text } from "~/components/Text";
import { useStores } from "~/hooks/runtime";
import { getErrorMessage } from "~/i18n/getErrorMessage";
import { defineStyles } from "~/theme";

function DownloadProgress({ progress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t("coverage.download.title");

  return (
    <Card style={styles.progressCard}>
      <Text variant="title" accessibilityRole="header">
        {title}
      </Text>
      <Text variant="secondary" color="onSurfaceVariant" style={styles.progressMessage}>
        {t("coverage.download.message")}
      </Text>
      <ProgressBar
        label={title}
        percent={Math.round((100 * progress.downloadedCount) / progress.totalCount)}
      />
      <Text variant="caption" color="onSurfaceVariant">
        {t("coverage.download.progress", progress)}
      </Text>
    </Card>
  );
}

function describeOutcome(t, error) {
  if (!error) {
    return {
      icon: "map-marker-radius-outline",
      title: t("coverage.download.emptyTitle"),
      message: t("coverage.download.emptyMessage"),
    };
  }
  if (error.code === "no_response") {
    return {
      icon: "cloud-off-outline",
      tone: "neutral",
      title: t("coverage.download.offlineTitle"),
      message: t("coverage.download.offlineMessage"),
    };
  }
  return {
    icon: "alert-circle-outline",
    tone: "error",
    title: t("coverage.download.failedTitle"),
    message: getErrorMessage(error),
  };
}

/** The scene while there are no access points to show. */
export function DownloadStatus() {
  const { t } = useTranslation();
  const { index, error, progress, isSyncing, syncAccessPoints } = useStore(
    useStores().accessPoints,
  );
  const isDownloading = isSyncing && progress?.totalCount > 0;
  const hasOutcome = !isDownloading && (error !== null || index !== null);
  const label = error ? t("common.tryAgain") : t("coverage.download.checkAgain");

  return (
    <Screen header={<Header title={t("coverage.title")} />}>
      {isDownloading && <DownloadProgress progress={progress} />}
      <Card isPadded={false}>
        {hasOutcome ? (
          <EmptyState
            {...describeOutcome(t, error)}
            action={{ label, onPress: syncAccessPoints, isLoading: isSyncing }}
          />
        ) : (
          <SkeletonRows rowCount={6} />
        )}
      </Card>
    </Screen>
  );
}

const useStyles = defineStyles(() => ({
  progressCard: { gap: 6 },
  progressMessage: { marginBottom: 6 },
}));
