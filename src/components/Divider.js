import { View } from "react-native";

import { defineStyles } from "~/theme";

/** @param {{ inset?: number }} props `inset` is the horizontal margin. */
export function Divider({ inset = 16 }) {
  const styles = useStyles();

  return <View style={[styles.divider, { marginHorizontal: inset }]} />;
}

const useStyles = defineStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.outlineVariant },
}));
