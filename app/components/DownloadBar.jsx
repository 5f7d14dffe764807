import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { View } from "react-native";
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from "react-native-safe-area-context";
import { useStore } from "zustand";
import useKeepAwake from "../hooks/useKeepAwake";
import useServices from "../hooks/useServices";
import { spacing } from "../theme";
import styles from "./DownloadBar.styles";
import DownloadProgress from "./DownloadProgress";

const PHASES_BY_URGENCY = ["saving", "finished", "paused", "waiting"];

const UNDOCKED_SCREENS = ["Downloads", "LiveView"];

const isSaving = (batch) => batch.phase === "saving";

/** The most urgent batch. A camera's screens leave out the idle ones of other cameras. */
function batchFor(route, batches) {
  if (UNDOCKED_SCREENS.includes(route?.name)) return undefined;
  const cameraId = route?.params?.cameraId;
  const relevant = batches.filter(
    (batch) => !cameraId || batch.cameraId === cameraId || isSaving(batch),
  );
  return PHASES_BY_URGENCY.map((phase) =>
    relevant.find((batch) => batch.phase === phase),
  ).find(Boolean);
}

function useCurrentRoute() {
  const navigation = useNavigation();
  const [route, setRoute] = useState();
  useEffect(
    () =>
      navigation.addListener("state", () =>
        setRoute(navigation.getCurrentRoute()),
      ),
    [navigation],
  );
  return route;
}

function Dock({ route, insets }) {
  const navigation = useNavigation();
  const batch = useStore(useServices().sdCard.downloads.store, ({ batches }) =>
    batchFor(route, batches),
  );
  const paddingBottom = Math.max(insets.bottom, spacing.gap);

  return (
    <View
      role="region"
      aria-label="Downloads"
      style={[styles.dock, { paddingBottom }]}
    >
      <DownloadProgress
        batch={batch}
        onOpen={() =>
          navigation.navigate("Downloads", undefined, { pop: true })
        }
        style={styles.bar}
      />
    </View>
  );
}

/** Docks the queue's progress below every screen, where it can cover no control. */
export default function DownloadBar({ children }) {
  const { store } = useServices().sdCard.downloads;
  const route = useCurrentRoute();
  const insets = useSafeAreaInsets();
  // Only yes and no are watched here, so that progress does not redraw the screens.
  const isDocked = useStore(store, ({ batches }) =>
    Boolean(batchFor(route, batches)),
  );
  useKeepAwake(useStore(store, ({ batches }) => batches.some(isSaving)));

  return (
    <View style={styles.app}>
      <SafeAreaInsetsContext
        value={isDocked ? { ...insets, bottom: 0 } : insets}
      >
        {children}
      </SafeAreaInsetsContext>
      {isDocked && <Dock route={route} insets={insets} />}
    </View>
  );
}
