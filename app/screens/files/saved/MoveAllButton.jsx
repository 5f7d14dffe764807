import Button from "../../../components/Button";
import TaskStatus from "../actions/TaskStatus";
import useFileTask from "../actions/useFileTask";
import useMoveToGallery from "../actions/useMoveToGallery";

export default function MoveAllButton({ files }) {
  const task = useFileTask();
  const moveToGallery = useMoveToGallery(task);

  return (
    <TaskStatus task={task}>
      <Button
        icon="images-outline"
        label="Move all to gallery"
        onPress={() => task.run(() => moveToGallery(files))}
      />
    </TaskStatus>
  );
}
