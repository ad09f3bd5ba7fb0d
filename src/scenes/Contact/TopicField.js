import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { Icon } from "~/components/Icon";
import { Text } from "~/components/Text";
import { defineStyles, MIN_TOUCH_SIZE, RADII } from "~/theme";

const TOPICS = ["information", "suggestion", "problem"];

/** Segmented buttons that wrap onto further lines instead of truncating their labels. */
export function TopicField({ form }) {
  const { t } = useTranslation("translation", { keyPrefix: "contact" });
  const styles = useStyles();
  const { value, onChange } = useController({ control: form.control, name: "topic" }).field;

  return (
    <View accessibilityRole="radiogroup" accessibilityLabel={t("topic")} style={styles.group}>
      {TOPICS.map((topic) => (
        <View key={topic} style={[styles.segment, topic === value && styles.selectedSegment]}>
          <TouchableRipple
            accessibilityRole="radio"
            accessibilityLabel={t(`topics.${topic}`)}
            aria-checked={topic === value}
            onPress={() => onChange(topic)}
          >
            <View style={styles.content}>
              {topic === value && <Icon name="check" size={16} />}
              <Text variant="label" color={topic === value ? "primary" : "onSurface"}>
                {t(`topics.${topic}`)}
              </Text>
            </View>
          </TouchableRipple>
        </View>
      ))}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  // The background shows through the gaps as dividers.
  group: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 1,
    backgroundColor: colors.outline,
    borderColor: colors.outline,
    borderRadius: RADII.field,
    borderWidth: 1,
    overflow: "hidden",
  },
  segment: { flexGrow: 1, backgroundColor: colors.surface },
  selectedSegment: { backgroundColor: colors.primaryContainer },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 3,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 4,
  },
}));
