export const IDLE = {
  cameraId: null,
  isFinding: false,
  bluetooth: "off",
  wifi: "off",
  hotspot: null,
  status: null,
  error: null,
  wifiError: null,
};

export const isConnected = ({ bluetooth, wifi }) =>
  bluetooth === "connected" || wifi === "connected";

export function isConnecting(state) {
  const { isFinding, bluetooth, wifi } = state;
  if (isConnected(state)) return false;
  return isFinding || bluetooth !== "off" || wifi !== "off";
}

/** The link's state as it concerns one camera. */
export const stateFor = (state, cameraId) =>
  state.cameraId === cameraId ? state : IDLE;
