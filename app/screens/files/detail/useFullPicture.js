import { sleep } from "@gloaming/modules/transport";
import { useEffect, useState } from "react";
import useHasWifi from "../../../hooks/useHasWifi";
import useServices from "../../../hooks/useServices";

// Someone flicking through needs the link for previews, not for megabytes they will not see.
const LINGER_MS = 500;

/** Fetches a photo in full once the user lingers on it: `{ uri, fraction, error }`. */
export default function useFullPicture(cameraId, file) {
  const { sdCard } = useServices();
  const hasWifi = useHasWifi(cameraId);
  const [state, setState] = useState({});
  const isLoaded = Boolean(state.uri);

  useEffect(() => {
    if (isLoaded) return;
    const request = new AbortController();
    const { signal } = request;
    const report = (news) => !signal.aborted && setState(news);
    const onProgress = (fraction) => report({ fraction });

    sleep(LINGER_MS, signal)
      .then(() => sdCard.original(cameraId, file, { signal, onProgress }))
      .then(
        (uri) => report({ uri }),
        (error) => report({ error }),
      );
    return () => request.abort();
  }, [sdCard, cameraId, file, hasWifi, isLoaded]);

  return state;
}
