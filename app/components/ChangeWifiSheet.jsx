import useCamera from "../hooks/useCamera";
import useCameraLink from "../hooks/useCameraLink";
import useConfirm from "../hooks/useConfirm";
import useServices from "../hooks/useServices";
import useToast from "../hooks/useToast";
import useWifiDetailsForm from "../hooks/useWifiDetailsForm";
import FormSheet from "./FormSheet";
import Notice from "./Notice";
import WifiDetailsForm from "./WifiDetailsForm";

const OPEN_NETWORK_QUESTION = {
  title: "Send without a password?",
  message:
    "The camera forgets the WiFi password that it has. It can join only if the network is open.",
  confirmLabel: "Send",
  cancelLabel: "Keep editing",
};

function OpenSheet({ cameraId, onClose }) {
  const { link } = useServices();
  const { connect, error } = useCameraLink(cameraId);
  const camera = useCamera(cameraId);
  const form = useWifiDetailsForm(camera);
  const confirm = useConfirm();
  const toast = useToast();

  const sendDetails = form.submit(async (details) => {
    // The form prefills the current network's name, but the phone does not store its password.
    const clearsPassword =
      camera.wifiMode === "network" && details.wifiPassword === "";
    if (clearsPassword && !(await confirm(OPEN_NETWORK_QUESTION))) return;
    if (!(await connect())) return;
    await link.changeWifi(details);
    onClose();
    toast("The camera's WiFi has been changed");
  });

  return (
    <FormSheet
      title="Camera WiFi"
      form={form}
      submitLabel="Send to camera"
      onSubmit={sendDetails}
      onClose={onClose}
    >
      <WifiDetailsForm form={form} onSubmit={sendDetails} />
      <Notice tone="danger" message={error?.message} />
    </FormSheet>
  );
}

/** Lets the owner change a camera's WiFi over Bluetooth, without pairing again. */
export default function ChangeWifiSheet({ visible, ...props }) {
  return visible ? <OpenSheet {...props} /> : null;
}
