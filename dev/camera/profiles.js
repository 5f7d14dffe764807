/** How fast and how well-behaved a camera is. */
export const USUAL_TUNING = {
  advertiseMs: 250,
  connectMs: 0,
  firstConnectFailure: 0,
  mtu: 23,
  packetMs: 0,
  hotspotStartMs: 0,
  networkJoinMs: 0,
  keepAliveSeconds: 25,
  bytesPerSecond: null,
  firstByteMs: 0,
  maxConnections: 3,
  pageSize: 200,
  honoursRange: true,
  sendsDigest: true,
  defersCommands: false,
  captureMs: 0,
  clockDriftPpm: 0,
};

/** Changes to that. `field` is as slow as real ones. */
export const PROFILES = {
  quick: () => ({}),
  field: (random) => ({
    advertiseMs: 1000,
    connectMs: random.integer(800, 2000),
    firstConnectFailure: 0.5,
    packetMs: 30,
    hotspotStartMs: random.integer(25_000, 60_000),
    networkJoinMs: random.integer(4000, 8000),
    bytesPerSecond: random.integer(1.1e6, 1.7e6),
    firstByteMs: 60,
    captureMs: 1200,
    clockDriftPpm: random.integer(20, 80),
  }),
};
