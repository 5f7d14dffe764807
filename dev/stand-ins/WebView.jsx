import { useEffect, useRef } from "react";

const BRIDGE = `<script>
  window.ReactNativeWebView = {
    postMessage: (text) => parent.postMessage(String(text), parent.origin),
  };
</script>`;

const FILL = {
  width: "100%",
  height: "100%",
  border: 0,
  pointerEvents: "none",
};

/** An iframe cannot take the camera's origin as a web view does, so the simulator allows CORS. */
export default function WebView({ source, label, onMessage }) {
  const frame = useRef(null);

  useEffect(() => {
    function receive(event) {
      if (event.source === frame.current?.contentWindow) onMessage(event.data);
    }
    window.addEventListener("message", receive);
    return () => window.removeEventListener("message", receive);
  }, [onMessage]);

  return (
    <iframe
      ref={frame}
      title={label}
      srcDoc={source.html.replace("<script>", `${BRIDGE}<script>`)}
      style={FILL}
    />
  );
}
