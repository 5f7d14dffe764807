import { LIMITS } from "@gloaming/modules/rules";
import { useEffect } from "react";
import FormField from "../../components/FormField";
import Screen from "../../components/Screen";
import SubmitButton from "../../components/SubmitButton";
import useCamera from "../../hooks/useCamera";
import useLeaveGuard from "../../hooks/useLeaveGuard";
import useServices from "../../hooks/useServices";
import { succeed } from "../../utils/haptics";
import MountPhotoField from "./MountPhotoField";
import PositionField from "./PositionField";
import usePhotoChoice from "./usePhotoChoice";
import usePlacementDraft from "./usePlacementDraft";

export default function NewPlacementScreen({ route, navigation }) {
  const { cameraId } = route.params;
  const { mountPhotos } = useServices();
  const camera = useCamera(cameraId);
  const draft = usePlacementDraft();
  const photo = usePhotoChoice();
  const { isSubmitting, isSubmitSuccessful: isSaved } = draft.form.formState;

  // Going back waits for the render in which the guard has been lifted.
  useLeaveGuard(!isSaved && (draft.hasChanges || Boolean(photo.uri)));
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  const save = draft.form.submit(async (fields) => {
    await mountPhotos.addPlacement({ ...fields, cameraId }, photo.bytes);
    succeed();
  });

  return (
    <Screen
      title="New placement"
      subtitle={camera.name}
      footer={
        <SubmitButton
          form={draft.form}
          label="Save placement"
          busy={isSubmitting || isSaved}
          disabled={photo.busy || !(draft.position || draft.isTyping)}
          onPress={save}
        />
      }
    >
      <PositionField draft={draft} />
      <FormField
        multiline
        control={draft.form.control}
        name="notes"
        label="Notes"
        placeholder="e.g. oak by stream, 1.2 m"
        hint={`Up to ${LIMITS.notes} characters.`}
      />
      <MountPhotoField photo={photo} />
    </Screen>
  );
}
