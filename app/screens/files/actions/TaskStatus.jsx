import { View } from "react-native";
import Button from "../../../components/Button";
import Notice from "../../../components/Notice";
import ProgressBar from "../../../components/ProgressBar";
import Sheet from "../../../components/Sheet";
import Text from "../../../components/Text";
import usePlatform from "../../../hooks/usePlatform";
import FailureList from "../FailureList";
import styles from "./TaskStatus.styles";

function Progress({ label, fraction, cancel }) {
  return (
    <View style={styles.progress}>
      <View style={styles.meter}>
        <Text role="status" variant="strong">
          {label}
        </Text>
        <ProgressBar label={label} fraction={fraction} />
      </View>
      {cancel && (
        <Button compact variant="plain" label="Cancel" onPress={cancel} />
      )}
    </View>
  );
}

function Failures({ title, failed, onClose }) {
  const { systemSettings } = usePlatform();
  return (
    <Sheet visible title={title} onClose={onClose}>
      <FailureList failures={failed} />
      {failed.some(({ code }) => code === "galleryDenied") && (
        <Button label="Open settings" onPress={() => systemSettings.open()} />
      )}
    </Sheet>
  );
}

/** Shows how a `useFileTask` is going. Its children are the controls, which give way to progress. */
export default function TaskStatus({ task, children }) {
  return (
    <>
      <Notice tone="danger" message={task.error?.message} />
      {task.progress ? <Progress {...task.progress} /> : children}
      {task.failures && (
        <Failures {...task.failures} onClose={task.dismissFailures} />
      )}
    </>
  );
}
