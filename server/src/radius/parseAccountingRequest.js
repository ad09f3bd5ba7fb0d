import { hash } from "node:crypto";

import { normalizeUsername, parseMacAddress } from "../lib/identifiers.js";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "../lib/time.js";

// "Alive" is the older name of Interim-Update.
const SESSION_STATUS_TYPES = new Set(["Start", "Interim-Update", "Alive", "Stop"]);
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
// Less than the retention of network sessions, so that a late duplicate still finds its session.
const MAX_EVENT_AGE_MS = 60 * DAY_MS;

/**
 * Converts an AccountingRequest (see openapi.yaml) into an event, or into null if it concerns no
 * network session. `startedAt` is null when the access point sent no session time.
 * @param {object} request
 * @param {number} arrivedAt
 */
export function parseAccountingRequest(request, arrivedAt) {
  if (!SESSION_STATUS_TYPES.has(request.statusType)) return null;

  const eventAt = getEventTime(request, arrivedAt);
  const sessionSeconds = request.sessionSeconds ?? (request.statusType === "Start" ? 0 : null);
  const macAddress = parseMacAddress(decodeHex(request.callingStationIdHex));
  const nas = request.nasIdentifierHex || request.nasIpAddress;
  const device = macAddress ?? request.callingStationIdHex;

  return {
    radiusClasses: request.class?.toLowerCase().match(/(?<=0x)[\da-f]+/g) ?? [],
    username: normalizeUsername(decodeHex(request.usernameHex)),
    sessionKey: hash("sha256", `${nas}/${device}/${request.sessionIdHex}`, "base64url").slice(
      0,
      12,
    ),
    macAddress: macAddress ?? "",
    eventAt,
    startedAt: sessionSeconds === null ? null : eventAt - sessionSeconds * SECOND_MS,
    // The counters are the access point's: its output is the user's download.
    bytesDown: combineCounters(request.outputGigawords, request.outputOctets),
    bytesUp: combineCounters(request.inputGigawords, request.inputOctets),
    isStop: request.statusType === "Stop",
  };
}

// Access points without a time source report 1970 or their firmware's build date.
function getEventTime({ eventTimestamp, delaySeconds }, arrivedAt) {
  const delayMs = (delaySeconds ?? 0) * SECOND_MS;
  const estimatedAt = delayMs <= MAX_EVENT_AGE_MS ? arrivedAt - delayMs : arrivedAt;
  const reportedAt = (eventTimestamp ?? 0) * SECOND_MS;
  const isPlausible =
    reportedAt >= arrivedAt - MAX_EVENT_AGE_MS && reportedAt <= estimatedAt + MAX_CLOCK_SKEW_MS;
  return isPlausible ? reportedAt : estimatedAt;
}

function combineCounters(gigawords, octets) {
  return (gigawords ?? 0) * 2 ** 32 + (octets ?? 0);
}

function decodeHex(hex = "") {
  return Buffer.from(hex, "hex").toString("utf8");
}
