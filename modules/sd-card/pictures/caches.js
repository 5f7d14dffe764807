import { createStore } from "zustand/vanilla";
import { createCache } from "../storage/cache.js";
import { paced } from "../timing.js";

const MAX_PICTURE_BYTES = 300e6;
const MAX_ORIGINAL_BYTES = 200e6;

/** Two caches, so that one long video cannot push out every thumbnail. */
export function createCaches({ files, folders }) {
  const store = createStore(() => ({ cacheBytes: 0 }));

  const onChange = paced(() =>
    store.setState({
      cacheBytes: pictures.totalBytes() + originals.totalBytes(),
    }),
  );
  const cacheIn = (name, maxBytes) =>
    createCache({
      files,
      folder: `${folders.cache}/${name}`,
      maxBytes,
      onChange,
    });

  const pictures = cacheIn("pictures", MAX_PICTURE_BYTES);
  const originals = cacheIn("originals", MAX_ORIGINAL_BYTES);

  async function onBoth(work) {
    await Promise.all([pictures, originals].map(work));
    onChange.flush();
  }

  return {
    store,
    pictures,
    originals,
    trim: () => onBoth((cache) => cache.trim()),
    clear: () => onBoth((cache) => cache.clear()),
    flush: () => onBoth((cache) => cache.flush()),
    forgetCamera: (cameraId) => onBoth((cache) => cache.forgetCamera(cameraId)),
  };
}
