export const IDLE = {
  cameraId: null,
  bluetooth: "off",
  wifi: "off",
  hotspot: null,
  status: null,
  error: null,
  wifiError: null,
};

export const isConnected = ({ bluetooth, wifi }) =>
  bluetooth === "connected" || wifi === "connected";

export const isConnecting = (state) =>
  !isConnected(state) && (state.bluetooth !== "off" || state.wifi !== "off");

/** The link's state as it concerns one camera. */
export const stateFor = (state, cameraId) =>
  state.cameraId === cameraId ? state : IDLE;
