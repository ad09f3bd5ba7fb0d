import { View } from "react-native";

import { defineStyles, RADII } from "~/theme";

import { ListCard } from "./ListCard";
import { ListRow } from "./ListRow";
import { Text } from "./Text";

/**
 * An ordered list of instructions, in a card.
 *
 * @param {{ steps: { title: string, subtitle: string }[], style?: import("react-native").ViewStyle }} props
 */
export function NumberedSteps({ steps, style }) {
  const styles = useStyles();

  return (
    <ListCard style={style}>
      {steps.map((step, index) => (
        <ListRow
          key={step.title}
          accessible
          leading={
            <View style={styles.badge}>
              <Text variant="title" weight="bold" color="primary" maxFontSizeMultiplier={1.3}>
                {index + 1}
              </Text>
            </View>
          }
          {...step}
        />
      ))}
    </ListCard>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  badge: {
    alignItems: "center",
    justifyContent: "center",
    width: 32,
    height: 32,
    backgroundColor: colors.primaryContainer,
    borderRadius: RADII.pill,
  },
}));
