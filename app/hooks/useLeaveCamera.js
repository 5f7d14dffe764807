import useCamera from "./useCamera";
import useConfirm from "./useConfirm";
import useHasWifi from "./useHasWifi";
import useServices from "./useServices";
import useToast from "./useToast";

export default function useLeaveCamera(cameraId) {
  const { cloud, link } = useServices();
  const camera = useCamera(cameraId);
  const hasWifi = useHasWifi(cameraId);
  const confirm = useConfirm();
  const toast = useToast();

  return async function leave() {
    const isSure = await confirm({
      title: `Leave ${camera.name}?`,
      message:
        "It will go from all your phones until its owner invites you again. Files that you saved stay.",
      confirmLabel: "Leave",
      destructive: true,
    });
    if (!isSure) return;

    try {
      // The server cannot be told from the camera's hotspot.
      if (hasWifi) await link.dropWifi();
      await cloud.removeMember(cameraId, cloud.userId);
      toast(`You left ${camera.name}`);
    } catch (error) {
      toast(error.message);
    }
  };
}
