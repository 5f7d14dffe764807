export { createReassembler, toPackets } from "./bluetooth/framing.js";
export { REPLY_UUID, REQUEST_UUID, SERVICE_UUID } from "./bluetooth/gatt.js";
export { isConnected, isConnecting, stateFor } from "./connection/state.js";
export { createCameraLink } from "./link.js";
export { shouldToggleBluetooth } from "./pairing/pairing.js";
