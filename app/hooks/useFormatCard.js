import { useEffect, useRef } from "react";
import { describeLoss } from "../utils/fileWords";
import useAction from "./useAction";
import useConfirm from "./useConfirm";
import useServices from "./useServices";
import useToast from "./useToast";

/** Formats a camera's card, once the user has confirmed what will be lost. */
export default function useFormatCard(cameraId) {
  const card = useServices().sdCard.card(cameraId);
  const confirm = useConfirm();
  const toast = useToast();
  const controllerRef = useRef(null);

  // Listing a large card takes long enough for the user to leave the screen.
  useEffect(() => () => controllerRef.current?.abort(), []);

  return useAction(async () => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const loss = await card.describeLoss(null, signal);
    if (signal.aborted) return;
    const isConfirmed = await confirm({
      title: "Format the SD card?",
      message: describeLoss(loss),
      confirmLabel: "Format",
      destructive: true,
    });
    if (!isConfirmed) return;
    await card.format(loss);
    toast("SD card formatted");
  });
}
