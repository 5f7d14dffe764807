import keepAwake from "./keepAwake";

const native = globalThis.expo.modules.ExpoKeepAwake;

test("each reason to stay awake is held and let go by itself", async () => {
  await keepAwake.activate("saving");
  await keepAwake.activate("live view");
  await keepAwake.deactivate("live view");

  expect(native.activate.mock.calls).toEqual([["saving"], ["live view"]]);
  expect(native.deactivate.mock.calls).toEqual([["live view"]]);
});
