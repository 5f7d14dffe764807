import { once } from "node:events";
import { request } from "node:http";
import { arrayBuffer, text } from "node:stream/consumers";

const { SharedObject } = globalThis.expo;

class NativeResponse extends SharedObject {
  get status() {
    return this.message.statusCode;
  }

  get _rawHeaders() {
    return Object.entries(this.message.headers);
  }

  text() {
    return text(this.message);
  }

  arrayBuffer() {
    return arrayBuffer(this.message);
  }

  async startStreaming() {
    this.message
      .on("data", (chunk) =>
        this.emit("didReceiveResponseData", new Uint8Array(chunk)),
      )
      .on("end", () => this.emit("didComplete"))
      .on("error", ({ message }) => this.emit("didFailWithError", message));
    return null;
  }

  // On iOS the transfer runs on.
  cancelStreaming() {}
}

class NativeRequest extends SharedObject {
  constructor(response) {
    super();
    this.response = response;
  }

  async start(url, { method, headers }, body) {
    // A browser turns any header value into text. Swift and Kotlin do not.
    if (headers.some(([, value]) => typeof value !== "string")) {
      throw new TypeError("A header's value must be a string.");
    }
    this.request = request(url, {
      method,
      headers: Object.fromEntries(headers),
      agent: false,
    }).end(body);
    [this.response.message] = await once(this.request, "response");
  }

  cancel() {
    this.request?.destroy();
  }
}

/** The native half of `expo/fetch`, on Node's sockets. */
export default { NativeRequest, NativeResponse };
