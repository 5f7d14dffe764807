import { shouldToggleBluetooth } from "@gloaming/modules/camera-link";
import Notice from "../../components/Notice";

export default function BluetoothHint({ session }) {
  if (!shouldToggleBluetooth(session)) return null;
  return (
    <Notice
      icon="bulb-outline"
      message="Still no luck? Switch your phone's Bluetooth off and on again, then retry."
    />
  );
}
