import SubmitButton from "../../components/SubmitButton";
import WifiDetailsForm from "../../components/WifiDetailsForm";
import useWifiDetailsForm from "../../hooks/useWifiDetailsForm";
import StepScreen from "./StepScreen";

export default function WifiStep({ pairing, session }) {
  const form = useWifiDetailsForm(session.record);
  const send = form.submit(pairing.submitWifi);

  return (
    <StepScreen
      step={3}
      icon="wifi"
      title="Choose its WiFi"
      message="Live view and files travel over WiFi. You can change this later."
      footer={
        <SubmitButton
          form={form}
          label={session.busy ? "Telling the camera…" : "Continue"}
          busy={session.busy}
          onPress={send}
        />
      }
    >
      <WifiDetailsForm form={form} onSubmit={send} />
    </StepScreen>
  );
}
