import { createPhoneBluetooth } from "./airBluetooth.js";
import { createPhoneWifi } from "./airWifi.js";
import { fetchFailure } from "./inProcessFetch.js";

/** The radio space between phones and `cameras`, a collection that may change. */
export function createAir(cameras) {
  const phones = new Set();

  /** A phone hears the cameras of its own `area`, and those that have none. */
  function open(tell, { area } = {}) {
    const nearby = () =>
      [...cameras]
        .map((camera) => camera.radio)
        .filter((radio) => radio.device.memory.powered)
        .filter((radio) => !radio.area || radio.area === area);
    const bluetooth = createPhoneBluetooth(nearby, tell);
    const wifi = createPhoneWifi(nearby, tell);
    const handlers = { ...bluetooth.handlers, ...wifi.handlers };
    const phone = { bluetooth, wifi };
    phones.add(phone);

    return {
      send({ type, ref, ...message }) {
        handlers[type](message, (reply) =>
          tell({ type: "reply", ref, ...reply }),
        );
      },
      close() {
        bluetooth.switchOff();
        wifi.switchOff();
        phones.delete(phone);
      },
    };
  }

  async function fetch(url, init) {
    const { origin } = new URL(url);
    const camera = [...cameras].find((each) => each.origin === origin);
    if (!camera) throw fetchFailure();
    return camera.fetch(url, init);
  }

  const total = (count) =>
    [...phones].reduce((sum, phone) => sum + Number(count(phone)), 0);

  const usage = () => ({
    scans: total(({ bluetooth }) => bluetooth.isScanning()),
    connections: total(({ bluetooth }) => bluetooth.connectionCount()),
    joins: total(({ wifi }) => wifi.isJoined()),
  });

  return { open, fetch, usage };
}
