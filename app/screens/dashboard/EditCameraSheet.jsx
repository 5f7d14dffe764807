import { useState } from "react";
import CameraDetailsForm from "../../components/CameraDetailsForm";
import FormSheet from "../../components/FormSheet";
import useCameraDetailsForm from "../../hooks/useCameraDetailsForm";
import useServices from "../../hooks/useServices";

export default function EditCameraSheet({ camera, onClose }) {
  const { cloud } = useServices();
  const [asOpened] = useState(camera);
  const form = useCameraDetailsForm(asOpened);

  const save = form.submit(async (details) => {
    // A field that was left alone must not undo what another phone did meanwhile.
    const changes = Object.entries(details).filter(
      ([field, value]) => value !== asOpened[field],
    );
    await cloud.updateCamera(camera.id, Object.fromEntries(changes));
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
