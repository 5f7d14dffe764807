import {
  can,
  isBatteryLow,
  isStorageNearlyFull,
} from "@gloaming/modules/rules";
import { useNavigation } from "@react-navigation/native";
import Notice from "../../components/Notice";

function CardWarning({ camera, status }) {
  const navigation = useNavigation();
  const freeUp = can(camera.role, "deleteFiles") && {
    actionLabel: "Free up space",
    onAction: () => navigation.navigate("FreeUpSpace", { cameraId: camera.id }),
  };

  if (status.cardState === "missing") {
    const message =
      "No SD card. The camera keeps nothing until you put one in.";
    return <Notice tone="danger" message={message} />;
  }
  if (status.cardState === "full") {
    const message = "The SD card is full, so new visitors are being missed.";
    return <Notice tone="danger" message={message} {...freeUp} />;
  }
  if (isStorageNearlyFull(status)) {
    const message = "The SD card is nearly full.";
    return <Notice icon="server-outline" message={message} {...freeUp} />;
  }
  return null;
}

export default function Warnings({ camera, status }) {
  return (
    <>
      {isBatteryLow(status) && (
        <Notice
          icon="battery-dead-outline"
          message="The battery is low. Replace it soon."
        />
      )}
      <CardWarning camera={camera} status={status} />
    </>
  );
}
