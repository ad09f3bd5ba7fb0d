export const LIKELIHOOD_ICONS = { high: "wifi", medium: "wifi-strength-2" };
