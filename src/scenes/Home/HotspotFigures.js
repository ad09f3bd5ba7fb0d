import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "~/components/EmptyState";
import { Text } from "~/components/Text";
import { formatMonthName } from "~/i18n/formatTime";
import { getTotalBytes, isFromCurrentMonth } from "~/lib/usage";
import { defineStyles } from "~/theme";

import { UsageChart } from "./UsageChart";
import { UsageFigure } from "./UsageFigure";

function PeriodTotal({ usage, label, color, testID }) {
  const styles = useStyles();

  return (
    <View accessible testID={testID} style={styles.total}>
      <UsageFigure byteCount={getTotalBytes(usage)} color={color} />
      <Text variant="secondary" color="onSurfaceVariant" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function HotspotFigures({ month, last30Days, now }) {
  const { t } = useTranslation();
  const styles = useStyles();

  if (getTotalBytes(month) === 0 && getTotalBytes(last30Days) === 0) {
    return (
      <EmptyState
        icon="chart-bar"
        title={t("home.hotspot.emptyTitle")}
        message={t("home.hotspot.emptyMessage")}
      />
    );
  }

  const monthLabel = isFromCurrentMonth(month, now)
    ? t("home.thisMonth")
    : formatMonthName(month.periodStart);

  return (
    <>
      <View style={styles.totals}>
        <PeriodTotal testID="home-hotspot-month" usage={month} label={monthLabel} />
        <PeriodTotal
          usage={last30Days}
          label={t("home.hotspot.last30Days")}
          color="onSurfaceVariant"
        />
      </View>
      <UsageChart usage={last30Days} monthStart={month.periodStart} now={now} />
    </>
  );
}

const useStyles = defineStyles(() => ({
  totals: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
  total: { flexGrow: 1, minWidth: "47%" },
  label: { marginTop: -4 },
}));
