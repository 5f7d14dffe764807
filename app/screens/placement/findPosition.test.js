import findPosition from "./findPosition";

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function startSearch({ isSwitchedOn = true } = {}) {
  const search = {
    controller: new AbortController(),
    report: jest.fn(),
    remove: jest.fn(),
  };
  const location = {
    Accuracy: {},
    requestForegroundPermissionsAsync: async () => ({ granted: true }),
    getForegroundPermissionsAsync: async () => ({ granted: true }),
    hasServicesEnabledAsync: async () => isSwitchedOn,
    async watchPositionAsync(_options, onLocation) {
      search.find = (latitude, accuracy) =>
        onLocation({ coords: { latitude, longitude: 5, accuracy } });
      return { remove: search.remove };
    },
  };
  search.ended = findPosition(
    location,
    search.report,
    search.controller.signal,
  );
  await jest.advanceTimersByTimeAsync(0);
  return search;
}

test("only a better fix moves the pin, and the GPS is then let go", async () => {
  const search = await startSearch();
  search.find(51, null);
  search.find(52, 6);
  search.find(53, 40);
  await jest.runAllTimersAsync();

  expect(search.report.mock.calls.flat()).toEqual([
    { problem: null },
    { fix: { lat: 51, lng: 5, accuracyM: null } },
    { fix: { lat: 52, lng: 5, accuracyM: 6 } },
  ]);
  expect(search.remove).toHaveBeenCalledTimes(1);
});

test("location that is switched off is told apart from a refusal", async () => {
  const search = await startSearch({ isSwitchedOn: false });
  expect(search.report.mock.calls.flat()).toEqual([{ problem: "off" }]);
});

test("aborting stops the polling for location access", async () => {
  const search = await startSearch({ isSwitchedOn: false });
  search.controller.abort();

  await expect(search.ended).rejects.toMatchObject({ code: "aborted" });
});

test("leaving before any fix lets the GPS go", async () => {
  const search = await startSearch();
  search.controller.abort();

  await expect(search.ended).rejects.toMatchObject({ code: "aborted" });
  expect(search.remove).toHaveBeenCalledTimes(1);
});
