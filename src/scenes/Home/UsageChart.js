import { useState } from "react";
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
 * One bar per day. Days before `monthStart` are muted. Touching a bar shows its date and amount.
 *
 * @param {{ usage: import("~/network/api").Schemas["HotspotUsage"], monthStart: string, now: number }} props
 */
export function UsageChart({ usage, monthStart, now }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const days = listDailyTotals(usage);
  const [chartWidth, setChartWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState(null);
  const selectedDay = days[selectedIndex];
  const peakDay = days.reduce((peak, day) => (day.totalBytes > peak.totalBytes ? day : peak));

  const textEquivalent = t("home.hotspot.chartLabel", {
    start: formatShortDate(usage.periodStart),
    end: formatShortDate(usage.periodEnd),
    dayCount: days.length,
    activeDayCount: days.filter((day) => day.totalBytes > 0).length,
    peakAmount: formatBytes(peakDay.totalBytes),
    peakDate: formatShortDate(peakDay.date),
  });

  function selectTouchedDay({ nativeEvent }) {
    setSelectedIndex(Math.floor((nativeEvent.locationX / chartWidth) * days.length));
  }

  function getBarStyle({ date, totalBytes }) {
    if (totalBytes === 0) return styles.emptyBar;
    const height = Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * totalBytes) / peakDay.totalBytes);
    return [date < monthStart ? styles.earlierBar : styles.monthBar, { height }];
  }

  return (
    <View accessible accessibilityRole="image" accessibilityLabel={textEquivalent}>
      <View
        testID="home-chart-bars"
        onLayout={({ nativeEvent }) => setChartWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderStart={selectTouchedDay}
        onResponderMove={selectTouchedDay}
        onResponderTerminate={() => setSelectedIndex(null)}
        style={styles.bars}
      >
        {days.map((day) => (
          <View
            key={day.date}
            style={[styles.bar, getBarStyle(day), day === selectedDay && styles.selectedBar]}
          />
        ))}
      </View>
      <CaptionRow
        start={formatShortDate(usage.periodStart)}
        center={
          selectedDay &&
          t("home.hotspot.dayAmount", {
            date: formatShortDate(selectedDay.date),
            amount: formatBytes(selectedDay.totalBytes),
          })
        }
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
    // Keeps `locationX` relative to the chart, not to the touched bar.
    pointerEvents: "box-only",
  },
  bar: { width: "2.1%", borderRadius: 6 },
  emptyBar: { height: MIN_BAR_HEIGHT, backgroundColor: colors.outlineVariant },
  earlierBar: { backgroundColor: colors.primaryMuted },
  selectedBar: { backgroundColor: colors.onSurface },
  monthBar: { backgroundColor: colors.primary },
}));
