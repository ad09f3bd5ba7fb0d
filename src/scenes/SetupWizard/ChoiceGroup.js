import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { Card } from "~/components/Card";
import { Icon } from "~/components/Icon";
import { IconBadge } from "~/components/IconBadge";
import { ListRow } from "~/components/ListRow";
import { defineStyles } from "~/theme";

function Choice({ choice: { icon, title, subtitle }, isSelected, onPress }) {
  const styles = useStyles();

  return (
    <Card isPadded={false} style={[styles.card, isSelected && styles.selectedCard]}>
      <TouchableRipple
        accessibilityRole="radio"
        accessibilityLabel={title}
        accessibilityHint={subtitle}
        aria-checked={isSelected}
        onPress={onPress}
      >
        <View style={styles.content}>
          <View style={styles.row}>
            <ListRow
              leading={<IconBadge icon={icon} tone={isSelected ? "primary" : "neutral"} />}
              title={title}
              subtitle={subtitle}
            />
          </View>
          <Icon
            name={isSelected ? "radiobox-marked" : "radiobox-blank"}
            color={isSelected ? "primary" : "onSurfaceVariant"}
          />
        </View>
      </TouchableRipple>
    </Card>
  );
}

/**
 * @template Value
 * @param {{
 *   choices: { value: Value, icon: string, title: string, subtitle?: string }[],
 *   value: Value,
 *   onChange: (value: Value) => void,
 * }} props
 */
export function ChoiceGroup({ choices, value, onChange }) {
  const styles = useStyles();

  return (
    <View accessibilityRole="radiogroup" style={styles.group}>
      {choices.map((choice) => (
        <Choice
          key={choice.title}
          choice={choice}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  group: { gap: 12 },
  card: { borderColor: colors.surface, borderWidth: 2 },
  selectedCard: { borderColor: colors.primary },
  content: { flexDirection: "row", alignItems: "center", minHeight: 78, paddingRight: 14 },
  row: { flex: 1 },
}));
