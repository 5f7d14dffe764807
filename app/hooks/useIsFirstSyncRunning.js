import useCloud from "./useCloud";

/** While true, an empty collection may only be waiting for its rows. */
export default function useIsFirstSyncRunning() {
  return useCloud(
    ({ status }) => !status.lastSyncAt && status.phase === "syncing",
  );
}
