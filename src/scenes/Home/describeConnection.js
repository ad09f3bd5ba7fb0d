import { formatTimeOrDate } from "~/i18n/formatTime";

function describeDisconnection(t, ssid, network) {
  if (ssid !== null) return t("connection.otherNetwork", { ssid });
  return t(network.isWifiEnabled === false ? "connection.wifiOff" : "connection.noWifi");
}

/**
 * @param {import("i18next").TFunction} t
 * @param {{
 *   status: import("~/lib/connectionStatus").ConnectionStatus,
 *   network: import("~/device/types").NetworkState,
 *   joinedAt: number | null,
 *   now: number,
 * }} inputs
 */
export function describeConnection(t, { status, network, joinedAt, now }) {
  const { state, ssid, cause } = status;
  const title = t(`connection.${state}`);

  if (state === "connected") {
    const time = joinedAt && formatTimeOrDate(joinedAt, now);
    const subtitle = time ? t("connection.since", { ssid, time }) : ssid;
    return { icon: "wifi-check", tone: "success", title, subtitle };
  }
  if (state === "disconnected") {
    const subtitle = describeDisconnection(t, ssid, network);
    return { icon: "wifi-off", tone: "neutral", title, subtitle };
  }
  const subtitle = t(`connection.causes.${cause}.message`);
  return { icon: "wifi-alert", tone: "neutral", title, subtitle };
}
