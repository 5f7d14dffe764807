import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** Calls `onBack` instead of Android's default Back action, unless it is null. */
export default function useAndroidBack(onBack) {
  useEffect(() => {
    if (Platform.OS !== "android" || !onBack) return;
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack]);
}
