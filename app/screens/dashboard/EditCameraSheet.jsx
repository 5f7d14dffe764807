import CameraDetailsForm from "../../components/CameraDetailsForm";
import FormSheet from "../../components/FormSheet";
import useCameraDetailsForm from "../../hooks/useCameraDetailsForm";
import useServices from "../../hooks/useServices";

export default function EditCameraSheet({ camera, onClose }) {
  const { cloud } = useServices();
  const form = useCameraDetailsForm(camera);

  const save = form.submit(async (details) => {
    await cloud.updateCamera(camera.id, details);
    onClose();
  });

  return (
    <FormSheet
      title="Rename or move"
      form={form}
      submitLabel="Save"
      onSubmit={save}
      onClose={onClose}
    >
      <CameraDetailsForm form={form} onSubmit={save} />
    </FormSheet>
  );
}
