import useConfirmedAction from "../../hooks/useConfirmedAction";
import useServices from "../../hooks/useServices";
import useToast from "../../hooks/useToast";

const LOSS =
  "It leaves all your phones, with its placements, and everyone you shared it with loses access. Files on its SD card stay.";
const CLEARED = "The camera forgets its pairing and WiFi details now.";
const KEPT =
  "The camera is not connected, so it keeps its pairing and WiFi details until it is paired again or reset.";

export default function useRemoveCamera(camera, isConnected) {
  const { link } = useServices();
  const toast = useToast();

  const question = {
    title: `Remove ${camera.name}?`,
    message: `${LOSS}\n\n${isConnected ? CLEARED : KEPT}`,
    confirmLabel: "Remove",
  };

  return useConfirmedAction(question, async () => {
    try {
      const wasCleared = await link.removeCamera(camera.id);
      const lostLinkMeanwhile = isConnected && !wasCleared;
      toast(lostLinkMeanwhile ? `Removed. ${KEPT}` : `${camera.name} removed`);
    } catch (error) {
      toast(error.message);
    }
  });
}
