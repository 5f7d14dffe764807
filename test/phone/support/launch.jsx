import { render } from "@testing-library/react-native/pure";
import { Profiler } from "react";
import { AppRegistry } from "react-native";
import { nativeFaultsIn } from "./nativeFaults";

const register = jest.spyOn(AppRegistry, "registerComponent");

/** Shows what the phone's real entry file registers, and checks every redraw of it. */
export function launchApp() {
  require("../../../index");
  const [, provideRoot] = register.mock.lastCall;
  const Root = provideRoot();

  let app = null;
  function check() {
    if (!app) return;
    for (const fault of nativeFaultsIn(app.toJSON())) console.error(fault);
  }

  app = render(
    <Profiler id="app" onRender={check}>
      <Root />
    </Profiler>,
    { createNodeMock: () => ({}) },
  );
}
