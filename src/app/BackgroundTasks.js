import { useStore } from "zustand";

import { useStores } from "~/hooks/runtime";

import { ContactDelivery } from "./ContactDelivery";
import { useConnectionNotification } from "./useConnectionNotification";
import { useDeviceSubscriptions } from "./useDeviceSubscriptions";
import { useStaleProfileDetection } from "./useStaleProfileDetection";

/** Runs the work that belongs to no screen. Renders nothing visible. */
export function BackgroundTasks() {
  const { messages } = useStore(useStores().contactQueue);
  useDeviceSubscriptions();
  useConnectionNotification();
  useStaleProfileDetection();

  return messages
    .filter((message) => message.status === "queued")
    .map((message) => <ContactDelivery key={message.localId} message={message} />);
}
