import { useState } from "react";

import { DeviceControls } from "./DeviceControls";
import { ServerControls } from "./ServerControls";

/** Runs the app in an iframe, so that its window has the size of a phone's screen. */
export function FramedPreview({ appUrl, httpConfig }) {
  const [store, setStore] = useState(null);
  const [launchCount, setLaunchCount] = useState(0);

  function handleLoad(event) {
    const { simulatedDevice } = event.currentTarget.contentWindow;
    globalThis.simulatedDevice = simulatedDevice;
    setStore(simulatedDevice);
  }

  return (
    <main className="framed-preview">
      <iframe key={launchCount} title="Phone" src={appUrl} onLoad={handleLoad} />
      <aside className="controls" aria-label="Device controls">
        {store && (
          <DeviceControls store={store} onRelaunch={() => setLaunchCount(launchCount + 1)} />
        )}
        <ServerControls httpConfig={httpConfig} />
      </aside>
    </main>
  );
}
