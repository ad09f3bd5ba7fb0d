import { useStore } from "zustand";

import { Checkbox, Output, Section, Select } from "./controlElements";
import {
  APPROVALS,
  DEVICE_TYPES,
  INSTALL_OUTCOMES,
  NETWORKS,
  PERMISSIONS,
  PLATFORMS,
  POSITIONS,
  PROMPT_ANSWERS,
} from "./controlOptions";
import { clearDeviceState } from "./storedDeviceState";

export function DeviceControls({ store, onRelaunch }) {
  const state = useStore(store);

  const bindField = (key, onChanged) => ({
    value: state[key],
    onChange(value) {
      store.setState({ [key]: value });
      onChanged?.();
    },
  });

  function resumeApp() {
    store.setState({ isActive: false });
    store.setState({ isActive: true });
  }

  // The user leaves the app to change a system setting, so the app resumes afterwards.
  const bindSetting = (key) => bindField(key, resumeApp);

  function resetDevice() {
    clearDeviceState();
    onRelaunch();
  }

  return (
    <>
      <Section title="Device">
        <Select label="Platform" options={PLATFORMS} {...bindField("platform", onRelaunch)} />
        <Select
          label="Device type"
          options={DEVICE_TYPES}
          {...bindField("deviceType", onRelaunch)}
        />
        <Output label="Posted notification" value={state.connectionNotification?.ssid} />
        <Output label="Last opened link" value={state.openedLinks.at(-1)} />
        <div className="actions">
          <button onClick={resumeApp}>Resume</button>
          <button onClick={onRelaunch}>Relaunch</button>
          <button onClick={resetDevice}>Reset</button>
        </div>
      </Section>
      <Section title="Connectivity">
        <Select label="Network" options={NETWORKS} {...bindField("ssid")} />
        <Checkbox label="Wi-Fi on" {...bindField("isWifiEnabled")} />
        <Checkbox label="Internet reachable" {...bindField("isInternetReachable")} />
        <Checkbox label="Mobile data fallback" {...bindField("isUsingCellularFallback")} />
        <Checkbox label="Airplane mode" {...bindField("isAirplaneMode")} />
      </Section>
      <Section title="Wi-Fi profile">
        <Select
          label="Install outcome"
          options={INSTALL_OUTCOMES}
          {...bindField("installOutcome")}
        />
        <Select label="Android approval" options={APPROVALS} {...bindSetting("approval")} />
        <Output label="Installed for" value={state.installedProfile?.username} />
      </Section>
      <Section title="Permissions">
        <Select label="Prompt answer" options={PROMPT_ANSWERS} {...bindField("promptAnswer")} />
        <Select
          label="Notifications"
          options={PERMISSIONS}
          {...bindSetting("notificationPermission")}
        />
        <Select label="Location" options={PERMISSIONS} {...bindSetting("locationPermission")} />
        <Select
          label="Location, always"
          options={PERMISSIONS}
          {...bindSetting("backgroundLocationPermission")}
        />
      </Section>
      <Section title="Location">
        <Select label="Position" options={POSITIONS} {...bindField("position")} />
        <Checkbox label="Location services on" {...bindSetting("areLocationServicesEnabled")} />
        <Checkbox label="Precise location" {...bindSetting("isLocationPrecise")} />
      </Section>
    </>
  );
}
