import Button from "../../components/Button";
import CameraDetailsForm from "../../components/CameraDetailsForm";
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
      footer={
        <Button
          label="Save camera"
          busy={form.formState.isSubmitting}
          onPress={save}
        />
      }
    >
      <CameraDetailsForm form={form} onSubmit={save} />
    </StepScreen>
  );
}
