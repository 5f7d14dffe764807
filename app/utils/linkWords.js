const FINDING = {
  title: "Finding the camera…",
  message: "Stay within a few steps of it.",
};

const WIFI_STEPS = {
  waking: {
    title: "Waking the camera's WiFi…",
    message: "It sleeps to save the batteries, and can take a minute to wake.",
  },
  joining: {
    title: "Joining the camera's WiFi…",
    message: "If your phone asks whether to join, say yes.",
  },
  checking: {
    title: "Checking the link…",
    message: "Making sure that this is the right camera.",
  },
  manual: {
    title: "Join the camera's WiFi",
    message:
      "Your phone did not join by itself. Choose this network in its WiFi settings, then come back here.",
  },
};

/** Where a link stands on its way to WiFi, for someone who wants it `purpose`. */
export function describeWifiNeed(link, purpose) {
  const step = link.connecting ? FINDING : WIFI_STEPS[link.wifi];
  if (step) return { ...step, isUnderWay: true };

  const problem = link.error ?? link.wifiError;
  const advice = link.connected
    ? "Bluetooth is too slow to carry pictures."
    : "Stand near the camera to connect.";
  return {
    title: `WiFi is needed ${purpose}`,
    message: problem?.message ?? advice,
    isUnderWay: false,
  };
}

/** The connection type, in a few words and an icon. */
export function describeLink({ wifi, connected, connecting }) {
  if (wifi === "connected") return { icon: "wifi", label: "Connected by WiFi" };
  if (connected) return { icon: "bluetooth", label: "Connected by Bluetooth" };
  if (connecting) return { icon: "radio-outline", label: "Connecting…" };
  return { icon: "unlink-outline", label: "Not connected" };
}
