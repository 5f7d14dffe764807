import OfflineNotice from "../../components/OfflineNotice";
import RefusedEdits from "../../components/RefusedEdits";
import Row from "../../components/Row";
import Screen from "../../components/Screen";
import Section from "../../components/Section";
import StorageRows from "../../components/StorageRows";
import usePlatform from "../../hooks/usePlatform";
import Devices from "./Devices";
import Profile from "./Profile";
import WaysOut from "./WaysOut";

export default function AccountScreen({ navigation }) {
  const { appVersion } = usePlatform().device;

  return (
    <Screen large title="Account">
      <OfflineNotice consequence="Changing your password or devices needs the internet." />
      <RefusedEdits kinds={["user"]} />
      <Profile />
      <Devices />
      <Section title="On this phone">
        <StorageRows />
      </Section>
      <Section title="About">
        <Row
          icon="shield-checkmark-outline"
          label="Privacy"
          onPress={() => navigation.navigate("Privacy")}
        />
        <Row
          icon="information-circle-outline"
          label="Version"
          value={appVersion}
        />
      </Section>
      <WaysOut />
    </Screen>
  );
}
