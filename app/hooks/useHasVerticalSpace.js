import { useSyncExternalStore } from "react";
import { Keyboard, useWindowDimensions } from "react-native";
import { ROOMY_HEIGHT } from "../components/Emblem";

function subscribe(onChange) {
  const listeners = ["keyboardDidShow", "keyboardDidHide"].map((event) =>
    Keyboard.addListener(event, onChange),
  );
  return () => listeners.forEach((listener) => listener.remove());
}

/** Whether decoration fits above a form without pushing its fields out of sight. */
export default function useHasVerticalSpace() {
  const isTyping = useSyncExternalStore(subscribe, () => Keyboard.isVisible());
  return useWindowDimensions().height >= ROOMY_HEIGHT && !isTyping;
}
