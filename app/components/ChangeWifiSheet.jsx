import useCamera from "../hooks/useCamera";
import useCameraLink from "../hooks/useCameraLink";
import useServices from "../hooks/useServices";
import useToast from "../hooks/useToast";
import useWifiDetailsForm from "../hooks/useWifiDetailsForm";
import FormSheet from "./FormSheet";
import Notice from "./Notice";
import WifiDetailsForm from "./WifiDetailsForm";

function OpenSheet({ cameraId, onClose }) {
  const { link } = useServices();
  const { connect, error } = useCameraLink(cameraId);
  const form = useWifiDetailsForm(useCamera(cameraId));
  const toast = useToast();

  const send = form.submit(async (details) => {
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
      onSubmit={send}
      onClose={onClose}
    >
      <WifiDetailsForm form={form} onSubmit={send} />
      <Notice tone="danger" message={error?.message} />
    </FormSheet>
  );
}

/** Lets the owner change a camera's WiFi over Bluetooth, without pairing again. */
export default function ChangeWifiSheet({ visible, ...props }) {
  return visible ? <OpenSheet {...props} /> : null;
}
