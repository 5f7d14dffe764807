import { useEffect } from "react";
import useAppActive from "./useAppActive";
import useServices from "./useServices";

/** Syncs on coming to the foreground, and listens for changes only while there. */
export default function useSyncTriggers() {
  const { cloud } = useServices();
  const isActive = useAppActive();

  useEffect(() => cloud.setForeground(isActive), [cloud, isActive]);
}
