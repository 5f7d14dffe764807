import useConfirm from "../../../hooks/useConfirm";
import useServices from "../../../hooks/useServices";
import useToast from "../../../hooks/useToast";
import { countOf } from "../../../utils/format";
import ActionBar from "./ActionBar";
import useFileTask from "./useFileTask";
import useMoveToGallery from "./useMoveToGallery";
import useShareFiles from "./useShareFiles";

/** Move, share and delete for files kept in the app's own storage. */
export default function KeptActions({ files, onDone }) {
  const { saved } = useServices().sdCard;
  const task = useFileTask();
  const moveToGallery = useMoveToGallery(task);
  const shareFiles = useShareFiles(task);
  const confirm = useConfirm();
  const toast = useToast();
  const amount = countOf(files.length, "file");

  async function move() {
    if (await moveToGallery(files)) onDone?.();
  }

  async function remove() {
    const isConfirmed = await confirm({
      title: `Delete ${amount} from this phone?`,
      message:
        "A file that has left the camera's card has no other copy. This cannot be undone.",
      confirmLabel: "Delete",
      destructive: true,
    });
    if (!isConfirmed) return;
    await saved.remove(files);
    toast(`${amount} deleted`);
    onDone?.();
  }

  const share = () => shareFiles(files[0].cameraId, files);
  return (
    <ActionBar
      task={task}
      disabled={files.length === 0}
      actions={{ move, share, remove }}
    />
  );
}
