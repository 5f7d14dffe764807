/**
 * Calls `onChange` when the phone changes network. That is only a cue to try
 * again: the phone is online when our own server answers.
 */
export function followConnectivity(connectivity, onChange) {
  let last;
  return connectivity.addEventListener((state) => {
    // NetInfo also reports each change of signal strength, and null for "not known yet".
    const mayReach = state.isInternetReachable !== false;
    const network = [state.type, state.isConnected, mayReach].join();
    if (last !== undefined && network !== last) onChange();
    last = network;
  });
}
