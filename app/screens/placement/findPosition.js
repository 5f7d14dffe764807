import { sleep, untilAborted } from "@gloaming/modules/transport";

const SEARCH_MS = 15_000;
const ACCESS_POLL_MS = 1000;

const toFix = ({ latitude, longitude, accuracy }) => ({
  lat: latitude,
  lng: longitude,
  accuracyM: accuracy > 0 ? accuracy : null,
});

const isBetter = (fix, best) =>
  !best || (fix.accuracyM ?? Infinity) < (best.accuracyM ?? Infinity);

async function getAccessProblem(location) {
  const { granted } = await location.getForegroundPermissionsAsync();
  if (!granted) return "denied";
  return (await location.hasServicesEnabledAsync()) ? null : "off";
}

/** Polls, because no event reports a change made in the system settings. */
async function waitForAccess(location, onUpdate, signal) {
  await location.requestForegroundPermissionsAsync();
  let problem = await getAccessProblem(location);
  while (problem) {
    onUpdate({ problem });
    await sleep(ACCESS_POLL_MS, signal);
    problem = await getAccessProblem(location);
  }
  onUpdate({ problem: null });
}

/**
 * Reports `{fix}` each time the GPS does better, or `{problem}`. Then it stops
 * listening, so that the pin stays at the tree when the user walks away.
 */
export default async function findPosition(location, onUpdate, signal) {
  await waitForAccess(location, onUpdate, signal);

  let best = null;
  let onFirstFix;
  const firstFix = new Promise((resolve) => {
    onFirstFix = resolve;
  });
  const watch = await location.watchPositionAsync(
    {
      accuracy: location.Accuracy.Highest,
      distanceInterval: 0,
      // Otherwise Android asks to enable network location, and rejects the watch if declined.
      mayShowUserSettingsDialog: false,
    },
    ({ coords }) => {
      if (!isBetter(toFix(coords), best)) return;
      best = toFix(coords);
      onUpdate({ fix: best });
      onFirstFix();
    },
  );

  const timeout = setTimeout(() => onUpdate({ problem: "noFix" }), SEARCH_MS);
  try {
    await untilAborted(firstFix, signal).finally(() => clearTimeout(timeout));
    await sleep(SEARCH_MS, signal);
  } finally {
    watch.remove();
  }
}
