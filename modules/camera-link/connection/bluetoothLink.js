import { failure, ignore } from "../failures.js";
import { createKeeper } from "./keeper.js";

const CONNECT_LIMIT_MS = 15_000;
const OUT_OF_REACH = new Set(["timeout", "bluetoothFailed", "cameraNotFound"]);

/** Finds a camera by its serial, and comes back once by itself after each loss. */
export function createBluetoothLink({ serial, radio, greet, publish }) {
  let sighting;
  let isReturning = false;

  const keeper = createKeeper({
    async open(signal) {
      publish({ bluetooth: "connecting", error: null });
      sighting = await radio.find(serial, signal);
      const options = { signal, greet, limitMs: CONNECT_LIMIT_MS };
      const { channel } = await radio.connect(sighting, options);
      return channel;
    },

    onUp() {
      isReturning = false;
      publish({ bluetooth: "connected" });
    },

    onLost: recover,

    onFailed(error) {
      const wasLost = isReturning && OUT_OF_REACH.has(error.code);
      isReturning = false;
      publish({
        bluetooth: "off",
        error: wasLost ? failure("linkLost") : error,
      });
    },

    async cleanUp(channel, error) {
      if (channel) {
        channel.close();
        radio.remember(sighting);
      } else if (error.code !== "aborted") {
        await radio.reset();
      }
    },
  });

  function recover() {
    isReturning = !keeper.channel();
    keeper.need().catch(ignore);
  }

  function drop() {
    const dropped = keeper.drop();
    publish({ bluetooth: "off" });
    return dropped;
  }

  return { ...keeper, drop, recover };
}
