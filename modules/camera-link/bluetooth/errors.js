import { Failure } from "../../transport/index.js";
import { failure } from "../failures.js";

const CODE_BY_BLE_ERROR = {
  100: "bluetoothUnsupported",
  101: "bluetoothDenied",
  102: "bluetoothOff",
  601: "locationOff",
};

// iOS gives this fault no code of its own.
const STALE_BOND = /peer removed pairing information/i;

/** Puts whatever a Bluetooth call rejected with into words about the camera. */
export function explain(cause) {
  if (cause instanceof Failure) {
    return cause.code === "timeout" ? failure("timeout") : cause;
  }
  if (STALE_BOND.test(cause.reason)) return failure("staleBond", { cause });

  const code = CODE_BY_BLE_ERROR[cause.errorCode] ?? "bluetoothFailed";
  return failure(code, { cause });
}
