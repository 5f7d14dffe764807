import { Failure, readJson, request } from "../../transport/index.js";

const UNAUTHORIZED = 401;
const UNREACHED = ["network", "timeout"];

export const serverTrouble = (details) =>
  new Failure(
    "unavailable",
    "Gloaming's server isn't answering properly. Try again in a moment.",
    details,
  );

async function refusalFrom(response) {
  const { error } = (await readJson(response)) ?? {};
  const retryAfterSeconds = Number(response.headers.get("Retry-After")) || 0;
  const details = {
    status: response.status,
    retryAfterMs: retryAfterSeconds * 1000,
  };
  if (!error?.message) return serverTrouble(details);

  const [field, message] = Object.entries(error.fields ?? {})[0] ?? [];
  return new Failure(error.code, message ?? error.message, {
    ...details,
    field,
  });
}

/** `call(method, path, options)` answers with the reply's body, or throws a Failure. */
export function createApi(platform, { token, onUnauthorized } = {}) {
  const credentials = token ? { Authorization: `Bearer ${token}` } : {};

  return async function call(method, path, options = {}) {
    const { read = readJson, headers, ...rest } = options;
    try {
      return await request(
        platform.fetch,
        platform.apiUrl + path,
        { ...rest, method, headers: { ...credentials, ...headers } },
        async (response) => {
          if (response.ok) return read(response);
          throw await refusalFrom(response);
        },
      );
    } catch (error) {
      if (error.status === UNAUTHORIZED) onUnauthorized?.(error);
      if (!UNREACHED.includes(error.code)) throw error;
      throw new Failure(
        "offline",
        "Gloaming can't be reached. Check your internet connection and try again.",
        { cause: error },
      );
    }
  };
}
