import { useStore } from "zustand";
import EmptyState from "../../../components/EmptyState";
import Screen from "../../../components/Screen";
import useServices from "../../../hooks/useServices";
import Batch from "./Batch";

export default function Downloads() {
  const { store } = useServices().sdCard.downloads;
  const batches = useStore(store, (state) => state.batches);

  return (
    <Screen title="Downloads">
      {batches.map((batch) => (
        <Batch key={batch.cameraId} batch={batch} />
      ))}
      {batches.length === 0 && (
        <EmptyState
          icon="download-outline"
          title="Nothing is being saved"
          message="Open a camera's files and tap Save new."
        />
      )}
    </Screen>
  );
}
