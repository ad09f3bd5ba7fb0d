import { View } from "react-native";

import { Text } from "~/components/Text";
import { defineStyles } from "~/theme";

/** Two captions at the opposite ends of a chart or bar. */
export function CaptionRow({ start, end }) {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <Text variant="caption" color="onSurfaceVariant">
        {start}
      </Text>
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
