import { useTranslation } from "react-i18next";

import { Text } from "~/components/Text";
import { defineStyles } from "~/theme";

export const MAX_ROW_COUNT = 50;

/** Ends a list of which only the first MAX_ROW_COUNT of `itemCount` rows are shown. */
export function RowLimitNote({ itemCount }) {
  const { t } = useTranslation();
  const styles = useStyles();

  if (itemCount <= MAX_ROW_COUNT) return null;

  return (
    <Text variant="caption" color="onSurfaceVariant" align="center" style={styles.note}>
      {t("coverage.search.truncated", { limit: MAX_ROW_COUNT })}
    </Text>
  );
}

const useStyles = defineStyles(() => ({
  note: { marginTop: 16, paddingHorizontal: 16 },
}));
