import { decodeText, fromBase64 } from "../../transport/index.js";

const COMPANY_ID = [0xff, 0xff];
const SERIAL = /^[A-Z0-9]{1,12}$/;

/** The camera that a scan result stands for, or null if it is something else. */
export function readAdvertisement(device) {
  const data = fromBase64(device.manufacturerData ?? "");
  const isOurs = COMPANY_ID.every((byte, index) => data[index] === byte);
  const serial = decodeText(data.subarray(COMPANY_ID.length));
  if (!isOurs || !SERIAL.test(serial)) return null;

  return {
    serial,
    address: device.id,
    name: device.localName ?? device.name ?? serial,
    rssi: device.rssi,
  };
}
