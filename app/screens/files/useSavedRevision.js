import { useStore } from "zustand";
import useServices from "../../hooks/useServices";

const isQueueSaving = ({ batches }) =>
  batches.some((batch) => batch.phase === "saving");

/** Changes whenever the saved marks do. It is null while the queue is saving, or unless `isEnabled`. */
export default function useSavedRevision(isEnabled = true) {
  const { saved, downloads } = useServices().sdCard;
  const isSaving = useStore(downloads.store, isQueueSaving);
  return useStore(saved.store, (state) =>
    isEnabled && !isSaving ? state.revision : null,
  );
}
