export { createReassembler, toPackets } from "./bluetooth/framing.js";
export { REPLY_UUID, REQUEST_UUID, SERVICE_UUID } from "./bluetooth/gatt.js";
export { isConnected, isConnecting, stateFor } from "./connection/state.js";
export { failure as linkFailure, ignore, isLinkFault } from "./failures.js";
export { createCameraLink } from "./link.js";
export { shouldToggleBluetooth } from "./pairing/pairing.js";
export { createLiveView, LIVE_RETRIES } from "./live/liveView.js";
export { fieldOf, sendableKeys } from "./settings/draft.js";
export { createSettingsEditor } from "./settings/editor.js";
