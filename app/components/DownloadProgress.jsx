import { View } from "react-native";
import useServices from "../hooks/useServices";
import { describeBatch } from "../utils/fileWords";
import styles from "./DownloadProgress.styles";
import IconButton from "./IconButton";
import ProgressBar from "./ProgressBar";
import Text from "./Text";
import Touchable from "./Touchable";

const PAUSE = { action: "pause", icon: "pause", label: "Pause saving" };
const CONTROLS = {
  saving: PAUSE,
  waiting: PAUSE,
  paused: { action: "resume", icon: "play", label: "Resume saving" },
  finished: { action: "dismiss", icon: "close", label: "Dismiss" },
};

/** How one camera's downloads stand, with the control that fits. */
export default function DownloadProgress({ batch, onOpen, style }) {
  const { downloads } = useServices().sdCard;
  const { title, detail } = describeBatch(batch);
  const { action, ...control } = CONTROLS[batch.phase];
  const isFinished = batch.phase === "finished";
  const Words = onOpen ? Touchable : View;

  return (
    <View style={style}>
      <View style={styles.line}>
        <Words onPress={onOpen} style={styles.words}>
          <Text
            variant="strong"
            tone={isFinished && batch.failed.length > 0 ? "danger" : "text"}
            style={styles.figures}
          >
            {title}
          </Text>
          <Text
            variant="secondary"
            tone={batch.problem ? "danger" : "secondary"}
            style={styles.figures}
          >
            {detail}
          </Text>
        </Words>
        <IconButton
          {...control}
          size={22}
          tone={isFinished ? "secondary" : "accent"}
          onPress={() => downloads[action](batch.cameraId)}
        />
      </View>
      {!isFinished && (
        <View style={styles.progress}>
          <ProgressBar
            label="Saved so far"
            fraction={batch.doneBytes / batch.totalBytes}
            tone={batch.phase === "saving" ? "accent" : "secondary"}
          />
        </View>
      )}
    </View>
  );
}
