import { useState } from "react";
import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { Icon } from "~/components/Icon";
import { Text } from "~/components/Text";
import { defineStyles } from "~/theme";

export function FaqRow({ item: { question, answer } }) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View>
      <TouchableRipple
        accessibilityRole="button"
        accessibilityLabel={question}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <View style={styles.heading}>
          <Text
            variant="title"
            color={isExpanded ? "primary" : "onSurface"}
            style={styles.question}
          >
            {question}
          </Text>
          <Icon
            name={isExpanded ? "chevron-up" : "chevron-down"}
            color={isExpanded ? "primary" : "onSurfaceVariant"}
          />
        </View>
      </TouchableRipple>
      {isExpanded && (
        <Text color="onSurfaceVariant" selectable style={styles.answer}>
          {answer}
        </Text>
      )}
    </View>
  );
}

const useStyles = defineStyles(() => ({
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 14,
  },
  question: { flex: 1 },
  answer: { marginTop: -4, paddingHorizontal: 16, paddingBottom: 16, fontSize: 15, lineHeight: 23 },
}));
