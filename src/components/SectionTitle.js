import { defineStyles } from "~/theme";

import { Text } from "./Text";

export function SectionTitle({ children }) {
  const styles = useStyles();

  return (
    <Text variant="label" color="onSurfaceVariant" accessibilityRole="header" style={styles.title}>
      {children}
    </Text>
  );
}

const useStyles = defineStyles(() => ({
  title: { marginTop: 4, marginBottom: -4, paddingHorizontal: 4 },
}));
