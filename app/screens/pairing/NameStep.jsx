import CameraDetailsForm from "../../components/CameraDetailsForm";
import SubmitButton from "../../components/SubmitButton";
import useCameraDetailsForm from "../../hooks/useCameraDetailsForm";
import StepScreen from "./StepScreen";

export default function NameStep({ pairing, session }) {
  const form = useCameraDetailsForm(session.record ?? session.chosen);
  const save = form.submit(pairing.finish);
  const { model, serial, firmware } = session.info;

  return (
    <StepScreen
      step={4}
      icon="pricetag-outline"
      title="Name your camera"
      message={`${model} · ${serial} · firmware ${firmware}`}
      footer={<SubmitButton form={form} label="Save camera" onPress={save} />}
    >
      <CameraDetailsForm form={form} onSubmit={save} />
    </StepScreen>
  );
}
