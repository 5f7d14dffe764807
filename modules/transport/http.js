import { Failure } from "./failure.js";
import { withDeadline } from "./waiting.js";

const DEFAULT_TIMEOUT_MS = 15_000;
const NO_CONTENT = 204;

function fetchOptions({ method, headers, body, json }) {
  if (json === undefined) return { method, headers, body };
  return {
    method: method ?? "POST",
    headers: { "Content-Type": "application/json", ...headers },
    body: JSON.stringify(json),
  };
}

/**
 * Fetches `url` and hands the response to `consume`, both under one deadline.
 * Each platform's fetch fails in its own words, so the cause comes from our
 * own flags: "timeout", "aborted", or else "network".
 */
export async function request(fetch, url, options, consume) {
  const { signal, timeoutMs = DEFAULT_TIMEOUT_MS } = options;

  async function exchange(deadline) {
    const response = await fetch(url, {
      ...fetchOptions(options),
      credentials: "omit",
      signal: deadline.signal,
    });
    return consume(response, deadline);
  }

  try {
    return await withDeadline(timeoutMs, exchange, { signal });
  } catch (cause) {
    if (cause instanceof Failure) throw cause;
    throw new Failure("network", "The connection was lost.", { cause });
  }
}

export async function readJson(response) {
  const text = await response.text();
  if (response.status === NO_CONTENT) return null;
  try {
    return JSON.parse(text);
  } catch (error) {
    // Android hands over a body that was cut short as if it were whole.
    if (response.ok) throw error;
    return null;
  }
}

/** Resolves for any status, with the parsed body. */
export function requestJson(fetch, url, options = {}) {
  return request(fetch, url, options, async (response) => ({
    status: response.status,
    ok: response.ok,
    headers: response.headers,
    body: await readJson(response),
  }));
}
