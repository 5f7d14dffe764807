import { useMemo } from "react";
import { useStore } from "zustand";
import useServices from "../../../hooks/useServices";

/** The files in the app's own storage, from every camera, the latest taken first. */
export default function useKeptFiles() {
  const { store } = useServices().sdCard.saved;
  const kept = useStore(store, (state) => state.kept);
  return useMemo(
    () => [...kept].sort((one, other) => other.takenMs - one.takenMs),
    [kept],
  );
}
