import { sleep } from "@gloaming/modules/transport";
import { succeed, tick, warn } from "../utils/haptics";
import useAction from "./useAction";
import useCameraLink from "./useCameraLink";
import { DOUBLE_TAP_MS } from "./useIsPastDoubleTap";
import useServices from "./useServices";
import useToast from "./useToast";

function useCaptureAction(command, doneMessage) {
  const toast = useToast();

  async function carryOut() {
    tick();
    try {
      await command();
      succeed();
      if (doneMessage) toast(doneMessage);
    } catch (error) {
      warn();
      if (error.code !== "aborted") toast(error.message);
    }
  }

  // A quick camera can be done before the second half of a double tap lands.
  return useAction(() => Promise.all([carryOut(), sleep(DOUBLE_TAP_MS)]));
}

export default function useCapture(cameraId) {
  const { link } = useServices();
  const { connected, status } = useCameraLink(cameraId);
  const recording = status?.recording ?? false;

  const photo = useCaptureAction(link.takePhoto, "Photo saved to the SD card");
  const toggle = useCaptureAction(
    recording ? link.stopRecording : link.startRecording,
    recording && "Video saved to the SD card",
  );

  return {
    connected,
    recording,
    recordingSince: status?.recordingSince ?? null,
    takePhoto: photo.run,
    takingPhoto: photo.busy,
    toggleRecording: toggle.run,
    switchingRecording: toggle.busy,
  };
}
