export { backoffDelay } from "./backoff.js";
export { decodeText, encodeText, fromBase64, toBase64 } from "./bytes.js";
export { abortedFailure, Failure } from "./failure.js";
export { readJson, request, requestJson } from "./http.js";
export { sleep, untilAborted, withDeadline } from "./waiting.js";
