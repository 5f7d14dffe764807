import { requestJson, sleep, withDeadline } from "../../transport/index.js";
import { infoReply } from "../osc/replies.js";
import { UNCACHED } from "./channel.js";

const PROBE_LIMIT_MS = 3000;
const PROBE_PAUSE_MS = 500;

/** Finds out, without showing a pass, whether an address leads to this very camera. */
export function createProbe(fetch, serial) {
  /** The camera's info, or null if nothing or something else answers. */
  async function once(origin, signal) {
    try {
      const { body } = await requestJson(fetch, `${origin}/osc/info`, {
        headers: UNCACHED,
        timeoutMs: PROBE_LIMIT_MS,
        signal,
      });
      const info = infoReply.safeParse(body).data;
      return info?.serial === serial ? info : null;
    } catch (error) {
      if (error.code === "aborted") throw error;
      return null;
    }
  }

  /** The same, asked again and again for up to `limitMs`. */
  async function repeatedly(origin, { limitMs, signal, beforeEach }) {
    async function keepAsking(deadline) {
      for (;;) {
        await beforeEach?.();
        const info = await once(origin, deadline.signal);
        if (info) return info;
        await sleep(PROBE_PAUSE_MS, deadline.signal);
      }
    }

    try {
      return await withDeadline(limitMs, keepAsking, { signal });
    } catch (error) {
      if (error.code === "timeout") return null;
      throw error;
    }
  }

  return { once, repeatedly };
}
