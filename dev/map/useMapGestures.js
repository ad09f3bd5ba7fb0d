import { useRef, useState } from "react";

import { panCamera, zoomCamera } from "./camera";

const WHEEL_PIXELS_PER_ZOOM_LEVEL = 240;

function readTouch({ nativeEvent: { pageX, pageY, touches } }) {
  const [first, second] = touches;
  const pinchDistance = second
    ? Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY)
    : null;
  return { pageX, pageY, pinchDistance };
}

/** Returns View props that pan on a drag, and zoom on a pinch or the mouse wheel. */
export function useMapGestures({ setCamera, onPress }) {
  const previousTouchRef = useRef(null);
  const [isDragging, setIsDragging] = useState(false);

  const gestureProps = {
    onStartShouldSetResponder: () => true,
    onResponderStart(event) {
      previousTouchRef.current = readTouch(event);
    },
    onResponderMove(event) {
      const previous = previousTouchRef.current;
      const touch = readTouch(event);
      previousTouchRef.current = touch;
      setIsDragging(true);
      if (touch.pinchDistance && previous.pinchDistance) {
        setCamera((camera) => zoomCamera(camera, touch.pinchDistance / previous.pinchDistance));
      } else if (!touch.pinchDistance && !previous.pinchDistance) {
        setCamera((camera) =>
          panCamera(camera, touch.pageX - previous.pageX, touch.pageY - previous.pageY),
        );
      }
    },
    onResponderRelease() {
      if (!isDragging) onPress();
      setIsDragging(false);
    },
    onResponderTerminate: () => setIsDragging(false),
    onWheel({ deltaY }) {
      setCamera((camera) => zoomCamera(camera, 2 ** (-deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL)));
    },
  };
  return { gestureProps, isDragging };
}
