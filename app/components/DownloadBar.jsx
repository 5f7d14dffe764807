import { useNavigation } from "@react-navigation/native";
import { useCallback, useSyncExternalStore } from "react";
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

const mostUrgent = ({ batches }) =>
  PHASES_BY_URGENCY.map((phase) =>
    batches.find((batch) => batch.phase === phase),
  ).find(Boolean);

function useIsQueueOpen() {
  const navigation = useNavigation();
  return useSyncExternalStore(
    useCallback(
      (onChange) => navigation.addListener("state", onChange),
      [navigation],
    ),
    () =>
      navigation.isReady() &&
      navigation.getCurrentRoute()?.name === "Downloads",
  );
}

function Dock({ insets }) {
  const navigation = useNavigation();
  const batch = useStore(useServices().sdCard.downloads.store, mostUrgent);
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
  // Only the phase is watched here, so that progress does not redraw the screens.
  const phase = useStore(store, (state) => mostUrgent(state)?.phase);
  const isQueueOpen = useIsQueueOpen();
  const insets = useSafeAreaInsets();
  useKeepAwake(phase === "saving");

  const isDocked = Boolean(phase) && !isQueueOpen;
  return (
    <View style={styles.app}>
      <SafeAreaInsetsContext
        value={isDocked ? { ...insets, bottom: 0 } : insets}
      >
        {children}
      </SafeAreaInsetsContext>
      {isDocked && <Dock insets={insets} />}
    </View>
  );
}
