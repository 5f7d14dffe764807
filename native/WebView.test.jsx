import { fireEvent, render, screen } from "@testing-library/react-native";
import { Linking, NativeModules, Platform } from "react-native";
import WebView from "./WebView";

const answerNavigation =
  NativeModules.RNCWebViewModule.shouldStartLoadWithLockIdentifier;
const mockInjectJavaScript = jest.fn();

jest.mock("react-native-webview/lib/RNCWebViewNativeComponent", () => ({
  __esModule: true,
  default: "RNCWebView",
  Commands: { injectJavaScript: (view, code) => mockInjectJavaScript(code) },
}));

const source = { html: "<p>Badger</p>", baseUrl: "http://Camera.invalid:80/" };

function showPage() {
  const handlers = { onMessage: jest.fn(), onCrash: jest.fn() };
  render(<WebView label="Live picture" source={source} {...handlers} />, {
    createNodeMock: () => ({}),
  });
  return { ...handlers, view: screen.getByLabelText("Live picture") };
}

test("the page is loaded on the camera's origin and can post to the app", () => {
  const { view, onMessage } = showPage();
  expect(view.props).toMatchObject({
    newSource: source,
    messagingEnabled: true,
  });

  view.props.onMessage({ nativeEvent: { data: "report" } });
  expect(onMessage).toHaveBeenCalledWith("report");
});

test.each([
  [source.baseUrl, true],
  ["http://camera.invalid/", true],
  ["http://camera.invalid.example.com/", false],
  ["tel:123", false],
])("going to %s is allowed: %s, and never leaves the app", (url, isAllowed) => {
  fireEvent(showPage().view, "shouldStartLoadWithRequest", {
    nativeEvent: { url, lockIdentifier: 1 },
  });
  expect(answerNavigation).toHaveBeenLastCalledWith(isAllowed, 1);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test("the death of the page's process is reported", () => {
  const { view, onCrash } = showPage();
  const event = Platform.select({
    ios: "contentProcessDidTerminate",
    android: "renderProcessGone",
  });
  fireEvent(view, event, { nativeEvent: {} });
  expect(onCrash).toHaveBeenCalledTimes(1);
});

test("the page is told before it is removed, so that it can close its stream", () => {
  showPage();
  mockInjectJavaScript.mockClear();
  screen.unmount();
  expect(mockInjectJavaScript).toHaveBeenCalledWith(
    expect.stringContaining("pagehide"),
  );
});
