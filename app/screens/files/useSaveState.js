import { useStore } from "zustand";
import useServices from "../../hooks/useServices";

const QUEUE_STATES_BY_URGENCY = ["saving", "queued", "failed"];

export const SAVE_STATES = {
  saving: { label: "Saving", icon: "arrow-down", tone: "accent" },
  queued: { label: "Waiting to save", icon: "time-outline", tone: "text" },
  failed: { label: "Save failed", icon: "alert-circle", tone: "danger" },
  saved: { label: "Saved", icon: "checkmark-done", tone: "text" },
  unsaved: { label: "Not saved", tone: "text" },
};

/** Where a file or a visit stands on its way to this phone: a key of SAVE_STATES. */
export default function useSaveState(files) {
  const { saved, downloads } = useServices().sdCard;
  const queueState = useStore(downloads.store, () =>
    QUEUE_STATES_BY_URGENCY.find((state) =>
      files.some((file) => downloads.stateOf(file) === state),
    ),
  );
  const isSaved = useStore(saved.store, () =>
    files.every((file) => saved.placeOf(file)),
  );
  return queueState ?? (isSaved ? "saved" : "unsaved");
}
