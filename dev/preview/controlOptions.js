import { DEFAULT_DEVICE_STATE } from "../standIns/deviceState";

export const PLATFORMS = { Android: "android", iOS: "ios" };

export const DEVICE_TYPES = { Phone: "phone", Tablet: "tablet" };

export const NETWORKS = {
  "Mobile data": null,
  "Veranda WiFi": "Veranda WiFi",
  "Home network": "Home network",
};

export const PERMISSIONS = { "Not asked": "requestable", Granted: "granted", Blocked: "blocked" };

export const PROMPT_ANSWERS = { Allow: "granted", Dismiss: "requestable", Deny: "blocked" };

export const POSITIONS = {
  "City centre": DEFAULT_DEVICE_STATE.position,
  Haga: { lat: 57.6984, lng: 11.9572 },
  "Outside the region": { lat: 59.3293, lng: 18.0686 },
  "No fix": null,
};

export const INSTALL_OUTCOMES = {
  Approved: "approved",
  "Approval pending": "pending",
  Refused: "refused",
  "Blocked by policy": "blocked",
  Failed: "failed",
  "Android 9 or older": "unsupported",
};

export const APPROVALS = {
  Unknown: null,
  Approved: "approved",
  Pending: "pending",
  Refused: "refused",
};

export const FAULTS = {
  None: [],
  "401 once": [{ type: "respond", status: 401, count: 1 }],
  "401 always": [{ type: "respond", status: 401 }],
  "429 always": [{ type: "respond", status: 429 }],
  "503 always": [{ type: "respond", status: 503 }],
  "3 s delay": [{ type: "delay", delayMs: 3000 }],
  Timeout: [{ type: "hang" }],
  "Dropped requests": [{ type: "dropRequest" }],
  "Dropped responses": [{ type: "dropResponse" }],
};
