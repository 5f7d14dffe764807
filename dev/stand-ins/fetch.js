import { hasInternet } from "./phone.js";

// Expo's fetch reports every failure as this plain error.
const failure = () => new Error("fetch failed");

/** A fetch that loses the server, even mid-request, when the phone has no internet. */
export default function createFetch(phone) {
  async function fetchFromServer(url, options = {}) {
    if (!hasInternet(phone.store.getState())) throw failure();

    const request = new AbortController();
    const abort = () => request.abort();
    if (options.signal?.aborted) abort();
    options.signal?.addEventListener("abort", abort, { once: true });
    const stopWatching = phone.store.subscribe((conditions) => {
      if (!hasInternet(conditions)) abort();
    });
    try {
      return await fetch(url, { ...options, signal: request.signal });
    } finally {
      stopWatching();
    }
  }

  return (url, options) => {
    const isServer = String(url).startsWith(`${phone.apiUrl}/`);
    const send = isServer ? fetchFromServer : fetch;
    return send(url, options).catch(() => Promise.reject(failure()));
  };
}
