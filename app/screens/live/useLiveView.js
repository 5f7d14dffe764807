import { createLiveView } from "@gloaming/modules/camera-link";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import useAppActive from "../../hooks/useAppActive";
import useKeepAwake from "../../hooks/useKeepAwake";
import useServices from "../../hooks/useServices";

/** The stream runs, and the screen stays awake, only while somebody can see it. */
export default function useLiveView() {
  const { link } = useServices();
  const [liveView] = useState(() => createLiveView(link));
  const state = useStore(liveView.store);
  const isFocused = useIsFocused();
  const isWatched = useAppActive() && isFocused;

  useKeepAwake(isWatched && state.phase !== "failed");

  useEffect(() => {
    if (!isWatched) return;
    liveView.start();
    return liveView.stop;
  }, [isWatched, liveView]);

  return { ...state, tryAgain: liveView.start };
}
