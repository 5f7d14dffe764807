import { LIVE_RETRIES } from "@gloaming/modules/camera-link";
import { ScrollView, View } from "react-native";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import Spinner from "../../components/Spinner";
import Text from "../../components/Text";
import styles from "./Interruption.styles";

const WAITING_WORDS = {
  starting: "Starting live view…",
  late: "Waiting for the picture…",
  reconnecting: "Reconnecting…",
};

/** Says why the picture is not live. */
export default function Interruption({ phase, retry, onTryAgain }) {
  if (phase === "failed") {
    return (
      <ScrollView role="alert" contentContainerStyle={styles.failure}>
        <EmptyState
          icon="videocam-off-outline"
          title="The picture was lost"
          message="Move closer to the camera and check that it is switched on."
        >
          <Button label="Try again" onPress={onTryAgain} />
        </EmptyState>
      </ScrollView>
    );
  }

  return (
    <View role="status" aria-live="polite" style={styles.waiting}>
      <Spinner />
      <Text variant="heading">{WAITING_WORDS[phase]}</Text>
      {phase === "reconnecting" && (
        <Text variant="secondary">
          Attempt {retry} of {LIVE_RETRIES}
        </Text>
      )}
    </View>
  );
}
