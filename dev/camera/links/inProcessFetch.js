import { addAbortSignal, PassThrough } from "node:stream";

export const fetchFailure = () => new TypeError("fetch failed");

/** A `fetch` that reaches the camera's HTTP side without a socket. */
export const createInProcessFetch =
  (serve) =>
  (url, init = {}) =>
    new Promise((resolve, reject) => {
      const response = new PassThrough({ highWaterMark: 1 });
      const fail = () => reject(fetchFailure());
      response.writeHead = (status, headers) => {
        response.off("close", fail);
        resolve(
          new Response(ReadableStream.from(response), { status, headers }),
        );
      };
      response.on("error", reject);
      response.on("close", fail);
      if (init.signal) addAbortSignal(init.signal, response);

      const headers = Object.fromEntries(new Headers(init.headers));
      const body = init.body ? JSON.parse(init.body) : undefined;
      serve({ url: String(url), headers, body }, response).catch(reject);
    });
