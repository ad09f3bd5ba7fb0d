import { useStore } from "zustand";

const LOGO_PATH = "M5 19 24 6l19 13M11.5 28a18 18 0 0 1 25 0M17.5 34.5a9.5 9.5 0 0 1 13 0M24 41v.1";
const SIGNAL_PATH = "M0 26v-4h3v4zm4.5 0v-7h3v7zM9 26V16h3v10z";
const AIRPLANE_PATH = "M13 20v2H8l-3.5 5H3l2-5H1l-1 2h-1v-6h1l1 2h4l-2-5h1.5L8 20z";
const BATTERY_PATH = "M20 27V16.5h2V15h3v1.5h2V27z";

/** The phone's status bar. As on a phone, only Android shows the notification's icon. */
export function StatusBarOverlay({ store }) {
  const isAirplaneMode = useStore(store, (state) => state.isAirplaneMode);
  const hasNotificationIcon = useStore(
    store,
    (state) => state.platform === "android" && state.connectionNotification !== null,
  );

  return (
    <div className="status-bar" aria-hidden>
      <svg width="100%" height="100%">
        <mask id="status-bar-glyphs" fill="#fff">
          <text x="24" y="26">
            9:41
          </text>
          {hasNotificationIcon && (
            <path
              d={LOGO_PATH}
              transform="translate(58 13) scale(0.33)"
              fill="none"
              stroke="#fff"
              strokeWidth="5"
              strokeLinecap="round"
            />
          )}
          <svg x="100%" overflow="visible">
            <g transform="translate(-54)">
              <path d={isAirplaneMode ? AIRPLANE_PATH : SIGNAL_PATH} />
              <path d={BATTERY_PATH} />
            </g>
          </svg>
        </mask>
      </svg>
    </div>
  );
}
