import { useFocusEffect } from "@react-navigation/native";
import { use, useCallback } from "react";
import { PromptsContext } from "../context/prompts";
import useCloud from "../hooks/useCloud";

/** Closes a camera's screens when the camera is removed or no longer shared. */
export default function CameraGuard({ route, navigation, children }) {
  const { dismissQuestion, toast } = use(PromptsContext);
  const cameraId = route.params?.cameraId;
  const isGone = useCloud(
    ({ rows }) => Boolean(cameraId) && !rows.camera.has(cameraId),
  );

  // Also runs on returning from a screen that has no `cameraId`, such as Downloads.
  useFocusEffect(
    useCallback(() => {
      if (!isGone) return;
      dismissQuestion();
      navigation.popToTop();
      toast("That camera is no longer in your list.");
    }, [isGone, navigation, dismissQuestion, toast]),
  );

  return isGone ? null : children;
}
