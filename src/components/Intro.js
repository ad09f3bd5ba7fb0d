import { View } from "react-native";

import { defineStyles } from "~/theme";

import { IconBadge } from "./IconBadge";
import { Text } from "./Text";
import { useIsNarrowLayout } from "./useIsNarrowLayout";

/**
 * The icon, headline and explanation at the top of a form or wizard step. A narrow layout omits
 * the icon to keep the first control in view.
 *
 * @param {{ icon?: string, tone?: import("~/theme/colors").Tone, title: string, message: string }} props
 */
export function Intro({ icon, tone = "primary", title, message }) {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const background = tone === "primary" ? "primaryContainerStrong" : undefined;

  return (
    <View style={styles.intro}>
      {icon && !isNarrow && (
        <View style={styles.badge}>
          <IconBadge icon={icon} tone={tone} background={background} size={64} />
        </View>
      )}
      <Text variant="headline" accessibilityRole="header">
        {title}
      </Text>
      <Text color="onSurfaceVariant">{message}</Text>
    </View>
  );
}

const useStyles = defineStyles(() => ({
  intro: { gap: 8, marginBottom: 4 },
  badge: { marginVertical: 6 },
}));
