import { useLayoutEffect, useRef } from "react";
import { WebView as LibraryWebView } from "react-native-webview";

// WebKit can keep a removed page's connection open, so the page is told that it is going.
const SAY_GOODBYE = "dispatchEvent(new Event('pagehide')); true;";
// An address outside this list would be handed to the phone's browser.
const EVERY_ORIGIN = ["*"];
const SEE_THROUGH = { backgroundColor: "transparent" };

/** Shows one page of our own, `source = {html, baseUrl}`, and never leaves it. */
export default function WebView({ source, label, onMessage, onCrash }) {
  const ref = useRef(null);

  useLayoutEffect(() => {
    const view = ref.current;
    return () => view.injectJavaScript(SAY_GOODBYE);
  }, []);

  // WebKit asks about the address in its tidy form, in lower case and without ":80".
  const ours = [source.baseUrl, new URL(source.baseUrl).href, "about:blank"];
  const isOurPage = ({ url }) => ours.includes(url);

  return (
    <LibraryWebView
      ref={ref}
      accessibilityLabel={label}
      source={source}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={isOurPage}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={onCrash}
      onRenderProcessGone={onCrash}
      scrollEnabled={false}
      setBuiltInZoomControls={false}
      style={SEE_THROUGH}
    />
  );
}
