import { useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { keepInFrame, NO_ZOOM, scaleAbout } from "../utils/zoom";

const DOUBLE_TAP_SCALE = 2.5;
const TAP_SLOP = 16;
const GLIDE = { duration: 200 };

export default function useZoom({ contentAspect, onZoomChange, onTap }) {
  const [isZoomed, setIsZoomed] = useState(false);
  const frame = useSharedValue({ width: 1, height: 1 });
  const zoom = useSharedValue(NO_ZOOM);

  function reportZoomed(zoomed) {
    setIsZoomed(zoomed);
    onZoomChange?.(zoomed);
  }

  function scaledAt(x, y, factor) {
    "worklet";
    const size = frame.get();
    const point = { x: x - size.width / 2, y: y - size.height / 2 };
    const scaled = scaleAbout(zoom.get(), point, factor);
    return keepInFrame(scaled, size, contentAspect);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ focalX, focalY, scaleChange }) => {
      zoom.set(scaledAt(focalX, focalY, scaleChange));
    })
    .onEnd(() => scheduleOnRN(reportZoomed, zoom.get().scale > 1));

  const drag = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      const moved = { scale, x: x + changeX, y: y + changeY };
      zoom.set(keepInFrame(moved, frame.get(), contentAspect));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(TAP_SLOP)
    .onStart(({ x, y }) => {
      const zoomsIn = zoom.get().scale === 1;
      const target = zoomsIn ? scaledAt(x, y, DOUBLE_TAP_SCALE) : NO_ZOOM;
      zoom.set(withTiming({ ...target }, GLIDE));
      scheduleOnRN(reportZoomed, zoomsIn);
    });

  const tap = Gesture.Tap()
    .enabled(Boolean(onTap))
    .maxDistance(TAP_SLOP)
    .runOnJS(true)
    .onStart(() => onTap());

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function onLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    // A screen that is covered by another can be laid out with no size.
    if (width === 0 || height === 0) return;
    frame.set({ width, height });
    zoom.set(keepInFrame(zoom.get(), { width, height }, contentAspect));
  }

  const taps = Gesture.Exclusive(doubleTap, tap);
  const gesture = Gesture.Simultaneous(pinch, drag, taps);
  return { gesture, isZoomed, onLayout, zoomStyle };
}
