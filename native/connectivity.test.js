import { waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { apiUrl } from "./build";
import connectivity from "./connectivity";

const listener = jest.fn();
const fetch = jest
  .spyOn(globalThis, "fetch")
  .mockResolvedValue({ status: 204 });

async function changeNetwork(network, expected) {
  DeviceEventEmitter.emit("netInfo.networkStatusDidChange", network);
  await waitFor(() =>
    expect(listener.mock.lastCall[0]).toMatchObject(expected),
  );
}

test("a new network is tried on our server alone, and a lost one is reported", async () => {
  const stopListening = connectivity.addEventListener(listener);
  await waitFor(() => expect(listener).toHaveBeenCalled());

  await changeNetwork(
    { type: "cellular", isConnected: true },
    { type: "cellular", isInternetReachable: true },
  );
  expect(fetch.mock.calls).toEqual([
    [`${apiUrl}/reachable`, expect.objectContaining({ method: "HEAD" })],
  ]);

  await changeNetwork(
    { type: "none", isConnected: false },
    { isInternetReachable: false },
  );
  stopListening();
});
