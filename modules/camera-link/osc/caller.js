import { backoffDelay, sleep } from "../../transport/index.js";
import { failure, isLinkFault } from "../failures.js";
import { commandReply, parseReply, readReply } from "./replies.js";

const REPLY_LIMIT_MS = 8000;
const RETRIES = 2;
const RETRY_BACKOFF = { baseMs: 200 };
const POLL_BACKOFF = { baseMs: 100, maxMs: 1000 };
const MAX_POLLS = 120;

const isWorthRetrying = (error) =>
  isLinkFault(error) || error.code === "serviceUnavailable";

/**
 * Speaks OSC through `send({path, body}, options)`, whichever link that uses:
 * checks every reply, repeats what went astray and waits out slow commands.
 */
export function createCaller(send, { crypto, replyLimitMs = REPLY_LIMIT_MS }) {
  async function call(path, body, schema, options = {}) {
    const { signal, timeoutMs = replyLimitMs, retries = RETRIES } = options;

    for (let retry = 0; ; retry += 1) {
      try {
        const sending = { ...options, timeoutMs, isRetry: retry > 0 };
        return readReply(schema, await send({ path, body }, sending));
      } catch (error) {
        if (retry === retries || !isWorthRetrying(error)) throw error;
      }
      await sleep(backoffDelay(retry, RETRY_BACKOFF), signal);
    }
  }

  async function command(name, parameters, { schema, once, ...options } = {}) {
    const ask = (action, body) =>
      call(`/osc/commands/${action}`, body, commandReply, options);

    const _requestId = once ? crypto.randomUUID() : undefined;
    let reply = await ask("execute", { name, parameters, _requestId });

    for (let poll = 0; reply.state === "inProgress"; poll += 1) {
      if (poll === MAX_POLLS) throw failure("timeout");
      await sleep(backoffDelay(poll, POLL_BACKOFF), options.signal);
      reply = await ask("status", { id: reply.id });
    }
    return schema ? parseReply(schema, reply.results) : reply.results;
  }

  return { call, command };
}
