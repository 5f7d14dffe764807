import { can } from "@gloaming/modules/rules";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import useCamera from "../hooks/useCamera";
import useCapture from "../hooks/useCapture";
import styles from "./CaptureBar.styles";
import LatestThumbnail from "./LatestThumbnail";
import RecordButton from "./RecordButton";
import RunningTime from "./RunningTime";
import Shutter from "./Shutter";
import Text from "./Text";
import Touchable from "./Touchable";

function Slot({ caption, recordingSince, vertical, children }) {
  return (
    <View style={[styles.slot, !vertical && styles.third]}>
      <View style={!vertical && styles.level}>{children}</View>
      {recordingSince ? (
        <RunningTime label="Stop" since={recordingSince} />
      ) : (
        <Text aria-hidden variant="secondary" style={styles.caption}>
          {caption}
        </Text>
      )}
    </View>
  );
}

/** The latest picture, the shutter and the record button. A viewer gets only the first. */
export default function CaptureBar({
  cameraId,
  photoLabel = "Capture photo",
  recordLabel = "Start recording",
  vertical = false,
}) {
  const navigation = useNavigation();
  const { role } = useCamera(cameraId);
  const capture = useCapture(cameraId);

  return (
    <View style={vertical ? styles.column : styles.row}>
      <Slot caption="Latest" vertical={vertical}>
        <Touchable
          aria-label="Latest capture"
          onPress={() => navigation.navigate("FileDetail", { cameraId })}
        >
          <LatestThumbnail cameraId={cameraId} style={styles.thumbnail} />
        </Touchable>
      </Slot>
      {can(role, "capture") && (
        <>
          <Slot caption={photoLabel} vertical={vertical}>
            <Shutter
              label={photoLabel}
              busy={capture.takingPhoto}
              disabled={!capture.connected}
              onPress={capture.takePhoto}
            />
          </Slot>
          <Slot
            caption={recordLabel}
            recordingSince={capture.recordingSince}
            vertical={vertical}
          >
            <RecordButton
              label={capture.recording ? "Stop recording" : recordLabel}
              recording={capture.recording}
              disabled={!capture.connected || capture.switchingRecording}
              onPress={capture.toggleRecording}
            />
          </Slot>
        </>
      )}
    </View>
  );
}
