import { useEffect } from "react";
import { AppState } from "react-native";
import useServices from "./useServices";

/** Syncs on coming to the foreground, since a suspended app's requests die unnoticed. */
export default function useSyncTriggers() {
  const { cloud } = useServices();

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") cloud.syncNow();
    });
    return () => subscription.remove();
  }, [cloud]);
}
