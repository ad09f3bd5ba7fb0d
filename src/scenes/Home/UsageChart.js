import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatDay, formatShortDate } from "~/i18n/formatTime";
import { formatBytes } from "~/lib/formatBytes";
import { listDailyTotals } from "~/lib/usage";
import { defineStyles } from "~/theme";

import { CaptionRow } from "./CaptionRow";

const CHART_HEIGHT = 60;
const MIN_BAR_HEIGHT = 3;

/**
 * One bar per day. Days before `monthStart` are muted.
 *
 * @param {{ usage: import("~/network/api").Schemas["HotspotUsage"], monthStart: string, now: number }} props
 */
export function UsageChart({ usage, monthStart, now }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const days = listDailyTotals(usage);
  const peakDay = days.reduce((peak, day) => (day.totalBytes > peak.totalBytes ? day : peak));

  const textEquivalent = t("home.hotspot.chartLabel", {
    start: formatShortDate(usage.periodStart),
    end: formatShortDate(usage.periodEnd),
    dayCount: days.length,
    activeDayCount: days.filter((day) => day.totalBytes > 0).length,
    peakAmount: formatBytes(peakDay.totalBytes),
    peakDate: formatShortDate(peakDay.date),
  });

  function getBarStyle({ date, totalBytes }) {
    if (totalBytes === 0) return styles.emptyBar;
    const height = Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * totalBytes) / peakDay.totalBytes);
    return [date < monthStart ? styles.earlierBar : styles.monthBar, { height }];
  }

  return (
    <View accessible accessibilityRole="image" accessibilityLabel={textEquivalent}>
      <View style={styles.bars}>
        {days.map((day) => (
          <View key={day.date} style={[styles.bar, getBarStyle(day)]} />
        ))}
      </View>
      <CaptionRow
        start={formatShortDate(usage.periodStart)}
        end={formatDay(usage.periodEnd, now)}
      />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  bars: {
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-between",
    height: CHART_HEIGHT,
    marginTop: 12,
    marginBottom: 3,
  },
  bar: { width: "2.1%", borderRadius: 6 },
  emptyBar: { height: MIN_BAR_HEIGHT, backgroundColor: colors.outlineVariant },
  earlierBar: { backgroundColor: colors.primaryMuted },
  monthBar: { backgroundColor: colors.primary },
}));
