import { sleep, untilAborted } from "@gloaming/modules/transport";

const SEARCH_MS = 15_000;

const toFix = ({ latitude, longitude, accuracy }) => ({
  lat: latitude,
  lng: longitude,
  accuracyM: accuracy > 0 ? accuracy : null,
});

const isBetter = (fix, best) =>
  !best || (fix.accuracyM ?? Infinity) < (best.accuracyM ?? Infinity);

/**
 * Reports `{fix}` each time the GPS does better, or `{problem}`. Then it stops
 * listening, so that the pin stays at the tree when the user walks away.
 */
export default async function findPosition(location, report, signal) {
  const { granted } = await location.requestForegroundPermissionsAsync();
  if (!granted) return report({ problem: "denied" });
  if (!(await location.hasServicesEnabledAsync())) {
    return report({ problem: "off" });
  }

  let best = null;
  let onFirstFix;
  const firstFix = new Promise((resolve) => {
    onFirstFix = resolve;
  });
  const watch = await location.watchPositionAsync(
    { accuracy: location.Accuracy.Highest, distanceInterval: 0 },
    ({ coords }) => {
      if (!isBetter(toFix(coords), best)) return;
      best = toFix(coords);
      report({ fix: best });
      onFirstFix();
    },
  );

  const patience = setTimeout(() => report({ problem: "noFix" }), SEARCH_MS);
  try {
    await untilAborted(firstFix, signal).finally(() => clearTimeout(patience));
    await sleep(SEARCH_MS, signal);
  } finally {
    watch.remove();
  }
}
