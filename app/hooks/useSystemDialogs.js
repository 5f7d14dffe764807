import { useEffect } from "react";
import { AppState } from "react-native";
import useServices from "./useServices";

/** Stops the camera link's time limits while a system dialog waits for the user. */
export default function useSystemDialogs() {
  const { link } = useServices();

  useEffect(() => {
    const listener = AppState.addEventListener("change", (state) =>
      link.setForeground(state === "active"),
    );
    return () => listener.remove();
  }, [link]);
}
