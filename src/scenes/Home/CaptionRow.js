import { View } from "react-native";

import { Text } from "~/components/Text";
import { defineStyles } from "~/theme";

/** Captions at the two ends of a chart or bar, and optionally an emphasised one between them. */
export function CaptionRow({ start, center, end }) {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <Text variant="caption" color="onSurfaceVariant">
        {start}
      </Text>
      {center && (
        <Text variant="caption" weight="bold">
          {center}
        </Text>
      )}
      <Text variant="caption" color="onSurfaceVariant">
        {end}
      </Text>
    </View>
  );
}

const useStyles = defineStyles(() => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: 12,
    marginTop: 3,
  },
}));
