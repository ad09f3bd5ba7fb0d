import { MaterialDesignIcons } from "@react-native-vector-icons/material-design-icons";

import { useTheme } from "~/theme";

/**
 * A decorative icon, hidden from screen readers.
 *
 * @param {{ name: string, size?: number, color?: import("~/theme/colors").ColorName }} props
 */
export function Icon({ name, size = 24, color = "primary" }) {
  const { colors } = useTheme();

  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
