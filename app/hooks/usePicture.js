import { useEffect, useState } from "react";
import useHasWifi from "./useHasWifi";
import useServices from "./useServices";

/**
 * A file's "thumb" or "preview". The request is withdrawn as soon as the picture
 * is no longer wanted, and made again when WiFi comes up.
 */
export default function usePicture(cameraId, file, size, isWanted = true) {
  const { pictures } = useServices().sdCard;
  const hasWifi = useHasWifi(cameraId);
  const [answer, setAnswer] = useState(null);

  // A recycled tile still holds the answer for the file that it showed before.
  const own = answer?.key === file.key ? answer : null;
  const uri = own?.uri ?? pictures.peek(file, size);
  const shouldLoad = isWanted && !uri;

  useEffect(() => {
    if (!shouldLoad) return;
    const request = new AbortController();
    const { signal } = request;
    const settle = (loadedUri) => {
      if (!signal.aborted) setAnswer({ key: file.key, uri: loadedUri });
    };
    pictures
      .load(cameraId, file, size, { signal })
      .then(settle, () => settle(null));
    return () => request.abort();
  }, [pictures, cameraId, file, size, shouldLoad, hasWifi]);

  return { uri, isUnavailable: Boolean(own) && !uri };
}
