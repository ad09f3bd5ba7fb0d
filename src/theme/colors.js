import openColor from "open-color";

const { blue, red, teal, yellow, white } = openColor;

const sharedColors = {
  onHeader: white,
  headerOverlay: "rgba(255, 255, 255, 0.06)",
  headerTrack: "rgba(255, 255, 255, 0.3)",
  accent: yellow[4],
  amber: yellow[7],
};

export const lightColors = {
  ...sharedColors,
  primary: blue[9],
  onPrimary: white,
  primaryContainer: blue[0],
  primaryContainerStrong: blue[1],
  primaryMuted: blue[2],
  header: blue[9],
  building: "#145796",
  buildingVariant: "#0f4c88",
  unlitWindow: "#2f7fc9",
  background: "#f0f4f8",
  surface: white,
  onSurface: "#14304f",
  onSurfaceVariant: "#526783",
  surfaceVariant: "#edf1f6",
  outline: "#7b8a9e",
  outlineVariant: "#e3e9f0",
  inverseSurface: "#14304f",
  inverseOnSurface: white,
  success: teal[9],
  successContainer: teal[0],
  warning: "#7a4b00",
  warningContainer: yellow[1],
  error: red[9],
  errorContainer: red[0],
  backdrop: "rgba(13, 23, 34, 0.5)",
};

export const darkColors = {
  ...sharedColors,
  primary: blue[3],
  onPrimary: "#06233f",
  primaryContainer: "#173a5c",
  primaryContainerStrong: "#173a5c",
  primaryMuted: "#2c5985",
  header: "#12395f",
  building: "#0e2d4c",
  buildingVariant: "#0a2440",
  unlitWindow: "#1f4f7d",
  background: "#0d1722",
  surface: "#172636",
  onSurface: "#e9f0f8",
  onSurfaceVariant: "#9db0c7",
  surfaceVariant: "#233448",
  outline: "#6b819b",
  outlineVariant: "#26384c",
  inverseSurface: "#e9f0f8",
  inverseOnSurface: "#14304f",
  success: teal[3],
  successContainer: "#0f3a32",
  warning: yellow[3],
  warningContainer: "#3d3210",
  error: red[4],
  errorContainer: "#3f1d22",
  backdrop: "rgba(0, 0, 0, 0.65)",
};

/** @typedef {keyof typeof lightColors} ColorName */
/** @typedef {keyof typeof TONES} Tone */

/** The colour pairs of badges, chips and notices. */
export const TONES = {
  primary: { foreground: "primary", background: "primaryContainer" },
  neutral: { foreground: "onSurfaceVariant", background: "surfaceVariant" },
  success: { foreground: "success", background: "successContainer" },
  warning: { foreground: "warning", background: "warningContainer" },
  error: { foreground: "error", background: "errorContainer" },
};
