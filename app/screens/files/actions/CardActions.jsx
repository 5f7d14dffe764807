import { can } from "@gloaming/modules/rules";
import useCamera from "../../../hooks/useCamera";
import useFilesOfKind from "../useFilesOfKind";
import ActionBar from "./ActionBar";
import useDeleteFromCard from "./useDeleteFromCard";
import useFileTask from "./useFileTask";
import useSaveFiles from "./useSaveFiles";
import useShareFiles from "./useShareFiles";

/** Save, share and delete for files on a camera's card. */
export default function CardActions({ cameraId, files, onDone }) {
  const { role } = useCamera(cameraId);
  const task = useFileTask();
  const saveFiles = useSaveFiles(cameraId);
  const shareFiles = useShareFiles(task);
  const deleteFromCard = useDeleteFromCard(cameraId, task);
  const unsavedCount = useFilesOfKind(files, "unsaved").length;
  const hasSaved = unsavedCount < files.length;

  async function save(options) {
    await saveFiles(files, options);
    onDone?.();
  }

  async function remove() {
    if (await deleteFromCard(files)) onDone?.();
  }

  return (
    <ActionBar
      task={task}
      disabled={files.length === 0}
      actions={{
        save: (unsavedCount > 0 || !hasSaved) && save,
        saveAgain: hasSaved && (() => save({ again: true })),
        share: () => shareFiles(cameraId, files),
        remove: can(role, "deleteFiles") && remove,
      }}
    />
  );
}
