import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribe(onChange) {
  const listener = AppState.addEventListener("change", onChange);
  return () => listener.remove();
}

// iOS says "inactive" under a system prompt, while the app is still on screen.
const isOnScreen = () => AppState.currentState !== "background";

export default function useAppActive() {
  return useSyncExternalStore(subscribe, isOnScreen);
}
