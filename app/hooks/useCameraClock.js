import { isConnected, stateFor } from "@gloaming/modules/camera-link";
import { judgeClock } from "@gloaming/modules/rules";
import { useStore } from "zustand";
import { succeed } from "../utils/haptics";
import useAction from "./useAction";
import useServices from "./useServices";
import useToast from "./useToast";

/** How a connected camera's clock stands (`verdict` is null without a link), and setting it. */
export default function useCameraClock(cameraId) {
  const { link } = useServices();
  const toast = useToast();
  const state = useStore(link.store, (all) => stateFor(all, cameraId));

  const setting = useAction(async () => {
    await link.camera().settings.setClock(new Date());
    await link.refreshStatus();
    succeed();
    toast("Clock and time zone set");
  });

  const verdict = isConnected(state) ? judgeClock(state.status) : null;
  return { ...setting, verdict };
}
