import { View } from "react-native";

import { defineStyles, RADII, TONES, useTheme } from "~/theme";

import { Icon } from "./Icon";

/**
 * An icon in a tinted circle.
 *
 * @param {{
 *   icon: string,
 *   tone?: import("~/theme/colors").Tone,
 *   size?: number,
 *   background?: import("~/theme/colors").ColorName,
 * }} props
 */
export function IconBadge({ icon, tone = "primary", size = 40, background }) {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[background ?? TONES[tone].background];

  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={TONES[tone].foreground} />
    </View>
  );
}

const useStyles = defineStyles(() => ({
  badge: { alignItems: "center", justifyContent: "center", borderRadius: RADII.pill },
}));
