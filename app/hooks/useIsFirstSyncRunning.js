import useCloud from "./useCloud";

/** True while syncing with no `lastSyncAt`, when collections may be incomplete. */
export default function useIsFirstSyncRunning() {
  return useCloud(
    ({ status }) => !status.lastSyncAt && status.phase === "syncing",
  );
}
