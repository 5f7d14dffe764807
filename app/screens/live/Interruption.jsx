import { LIVE_RETRIES } from "@gloaming/modules/camera-link";
import { ScrollView, View } from "react-native";
import Button from "../../components/Button";
import Icon from "../../components/Icon";
import Spinner from "../../components/Spinner";
import Text from "../../components/Text";
import { describeWifiNeed } from "../../utils/linkWords";
import styles from "./Interruption.styles";

const WAITING_WORDS = {
  starting: "Starting live view…",
  late: "Waiting for the picture…",
  reconnecting: "Reconnecting…",
};
const USUAL_ADVICE =
  "Move closer to the camera and check that it is switched on.";

function Lost({ link, onTryAgain }) {
  const cause = link.error ?? link.wifiError;
  return (
    <ScrollView contentContainerStyle={styles.centred}>
      <Icon name="videocam-off-outline" size={42} />
      <Text role="alert" variant="display" style={styles.words}>
        The picture was lost
      </Text>
      <Text tone="secondary" style={styles.words}>
        {cause?.message ?? USUAL_ADVICE}
      </Text>
      <Button label="Try again" onPress={onTryAgain} style={styles.action} />
    </ScrollView>
  );
}

function Waiting({ phase, retry, link }) {
  // Waking a hotspot can take a minute, which would otherwise look like a hang.
  const wifiStep = describeWifiNeed(link);
  return (
    <View role="status" aria-live="polite" style={styles.centred}>
      <Spinner size="large" />
      <Text variant="heading" style={styles.words}>
        {WAITING_WORDS[phase]}
      </Text>
      {phase === "reconnecting" && (
        <Text variant="secondary" style={styles.words}>
          Attempt {retry} of {LIVE_RETRIES}
        </Text>
      )}
      {wifiStep.isUnderWay && (
        <Text variant="secondary" style={styles.words}>
          {wifiStep.title}
        </Text>
      )}
    </View>
  );
}

/** Says why the picture is not live. */
export default function Interruption(props) {
  return props.phase === "failed" ? (
    <Lost {...props} />
  ) : (
    <Waiting {...props} />
  );
}
