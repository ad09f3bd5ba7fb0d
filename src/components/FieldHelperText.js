import { View } from "react-native";

import { defineStyles } from "~/theme";

import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

/**
 * The line under a form field. `errorText` replaces `hint` and is announced.
 *
 * @param {{ errorText?: string, hint?: string, counter?: string }} props
 */
export function FieldHelperText({ errorText, hint, counter }) {
  const styles = useStyles();
  const color = errorText ? "error" : "onSurfaceVariant";
  useAnnouncement(errorText);

  if (!errorText && !hint && !counter) return null;

  return (
    <View style={styles.row}>
      <Text variant="caption" color={color} style={styles.message}>
        {errorText ?? hint}
      </Text>
      {counter && (
        <Text variant="caption" color={color}>
          {counter}
        </Text>
      )}
    </View>
  );
}

const useStyles = defineStyles(() => ({
  row: { flexDirection: "row", gap: 12, marginTop: 4, paddingHorizontal: 16 },
  message: { flex: 1 },
}));
