import { useMemo } from "react";
import { useStore } from "zustand";
import useServices from "../../../hooks/useServices";

// A burst takes several photos in one second.
const latestFirst = (one, other) =>
  other.takenMs - one.takenMs || other.id - one.id;

/** The files in the app's own storage, from every camera, the latest taken first. */
export default function useKeptFiles() {
  const { store } = useServices().sdCard.saved;
  const kept = useStore(store, (state) => state.kept);
  return useMemo(() => [...kept].sort(latestFirst), [kept]);
}
