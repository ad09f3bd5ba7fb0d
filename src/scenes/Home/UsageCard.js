import { View } from "react-native";

import { Card } from "~/components/Card";
import { Text } from "~/components/Text";
import { defineStyles } from "~/theme";

/** A titled card. `badge` sits opposite the title, or below it when there is no room. */
export function UsageCard({ title, badge, children, testID }) {
  const styles = useStyles();

  return (
    <Card testID={testID} style={styles.card}>
      <View style={styles.heading}>
        <Text variant="title" accessibilityRole="header">
          {title}
        </Text>
        {badge}
      </View>
      {children}
    </Card>
  );
}

const useStyles = defineStyles(() => ({
  card: { gap: 4, paddingTop: 14 },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 8,
    minHeight: 26,
  },
}));
