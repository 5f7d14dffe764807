import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import Button from "../../components/Button";
import CardList from "../../components/CardList";
import IconButton from "../../components/IconButton";
import InvitationBanner from "../../components/InvitationBanner";
import PullToRefresh from "../../components/PullToRefresh";
import RefusedEdits from "../../components/RefusedEdits";
import Screen from "../../components/Screen";
import SyncLine from "../../components/SyncLine";
import useAction from "../../hooks/useAction";
import useNow from "../../hooks/useNow";
import useServices from "../../hooks/useServices";
import CameraCard from "./CameraCard";
import CameraFilters from "./CameraFilters";
import styles from "./CameraListScreen.styles";
import NoCameras from "./NoCameras";
import useCameraFilter from "./useCameraFilter";

export default function CameraListScreen() {
  const navigation = useNavigation();
  const { cloud } = useServices();
  const filter = useCameraFilter();
  const refresh = useAction(() => cloud.syncNow());
  const now = useNow();
  const addCamera = () => navigation.navigate("AddCamera");

  return (
    <Screen
      large
      title="Cameras"
      scroll={false}
      right={
        filter.total > 0 && (
          <Button
            compact
            variant="outline"
            icon="add"
            label="Add camera"
            onPress={addCamera}
          />
        )
      }
    >
      <View style={styles.status}>
        <View style={styles.syncLine}>
          <SyncLine />
        </View>
        <IconButton
          icon="refresh"
          label="Refresh"
          size={18}
          tone="secondary"
          disabled={refresh.busy}
          onPress={refresh.run}
        />
      </View>
      <CardList
        records={filter.cameras}
        renderCard={(camera) => <CameraCard camera={camera} now={now} />}
        empty={<NoCameras filter={filter} onAdd={addCamera} />}
        refreshControl={<PullToRefresh action={refresh} />}
      >
        <InvitationBanner />
        <RefusedEdits homeless />
        <CameraFilters filter={filter} />
      </CardList>
    </Screen>
  );
}
