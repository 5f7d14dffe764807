import { useEffect, useState } from "react";
import { useStore } from "zustand";
import useCloud from "../../hooks/useCloud";
import useServices from "../../hooks/useServices";

/** A placement's photo, or null if it has none. One that is not on the phone is fetched. */
export default function useMountPhoto({ id, photoUrl }) {
  const { mountPhotos } = useServices();
  const isKept = useStore(mountPhotos.store, ({ kept }) => kept.has(id));
  const refusal = useStore(mountPhotos.store, ({ refusals }) =>
    refusals.get(id),
  );
  // Each sync is a cue to try a failed fetch again.
  const lastSyncAt = useCloud(({ status }) => status.lastSyncAt);
  const [{ uri, error }, setOutcome] = useState({});
  const exists = isKept || Boolean(photoUrl);

  useEffect(() => {
    if (!exists || uri) return;
    mountPhotos.uriOf(id).then(
      (found) => setOutcome({ uri: found }),
      (failure) => setOutcome((outcome) => ({ ...outcome, error: failure })),
    );
  }, [mountPhotos, id, exists, uri, lastSyncAt]);

  return exists ? { uri, error, refusal } : null;
}
