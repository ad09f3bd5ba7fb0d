import dayjs from "dayjs";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ProgressBar } from "~/components/ProgressBar";
import { Text } from "~/components/Text";
import { formatMonthName, formatShortDate } from "~/i18n/formatTime";
import { formatBytes } from "~/lib/formatBytes";
import { defineStyles } from "~/theme";

import { CaptionRow } from "./CaptionRow";
import { UsageFigure } from "./UsageFigure";

/**
 * @param {{
 *   usage: import("~/network/api").Schemas["MobileUsage"],
 *   allowance: ReturnType<import("~/lib/usage").getAllowanceStatus>,
 * }} props
 */
export function MobileFigures({ usage, allowance }) {
  const { t } = useTranslation("translation", { keyPrefix: "home.mobile" });
  const styles = useStyles();

  if (usage.measuredAt === null) {
    return (
      <Text variant="secondary" color="onSurfaceVariant">
        {t("noFigures")}
      </Text>
    );
  }

  return (
    <>
      <View accessible style={styles.figures}>
        <UsageFigure byteCount={usage.usedBytes} />
        <Text variant="secondary" color="onSurfaceVariant">
          {allowance
            ? t("ofAllowance", { allowance: formatBytes(usage.allowanceBytes) })
            : t("usedIn", { month: formatMonthName(usage.month) })}
        </Text>
      </View>
      {allowance && (
        <>
          <ProgressBar
            percent={allowance.percent}
            label={t("barLabel")}
            color={allowance.isNearLimit ? "amber" : "primary"}
          />
          <CaptionRow
            start={
              allowance.remainingBytes > 0
                ? t("remaining", { amount: formatBytes(allowance.remainingBytes) })
                : t("noneRemaining")
            }
            end={t("resets", { date: formatShortDate(dayjs(usage.month).add(1, "month")) })}
          />
        </>
      )}
    </>
  );
}

const useStyles = defineStyles(() => ({
  figures: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 8 },
}));
