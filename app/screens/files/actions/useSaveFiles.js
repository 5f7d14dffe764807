import useServices from "../../../hooks/useServices";
import useToast from "../../../hooks/useToast";
import { tick } from "../../../utils/haptics";

/** Queues files for saving. The download bar takes over from there. */
export default function useSaveFiles(cameraId) {
  const { downloads } = useServices().sdCard;
  const toast = useToast();

  return async (files, options) => {
    const queuedCount = await downloads.add(cameraId, files, options);
    if (queuedCount === 0) toast("Already saved or on its way");
    else tick();
  };
}
