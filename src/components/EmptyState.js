import { View } from "react-native";

import { defineStyles } from "~/theme";

import { Button } from "./Button";
import { IconBadge } from "./IconBadge";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

/**
 * Explains why there is no content and offers the next action.
 *
 * @param {{
 *   icon: string,
 *   title: string,
 *   message: string,
 *   tone?: import("~/theme/colors").Tone,
 *   action?: { label: string, onPress: () => void, isLoading?: boolean },
 * }} props
 */
export function EmptyState({ icon, title, message, tone = "primary", action }) {
  const styles = useStyles();
  useAnnouncement(title);

  return (
    <View style={styles.container}>
      <IconBadge icon={icon} tone={tone} size={64} />
      <Text variant="title" align="center" accessibilityRole="header" style={styles.title}>
        {title}
      </Text>
      <Text variant="secondary" color="onSurfaceVariant" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="tonal" isCompact style={styles.action} {...action} />}
    </View>
  );
}

const useStyles = defineStyles(() => ({
  container: { alignItems: "center", paddingHorizontal: 16, paddingVertical: 24 },
  title: { marginTop: 16 },
  message: { marginTop: 4, maxWidth: 300 },
  action: { marginTop: 16, minWidth: 132 },
}));
