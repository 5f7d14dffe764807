import { startCluster } from "./cluster.js";
import { simulate } from "./simulate.js";

const SEEDS_AT_ONCE = 2;

/** Runs `count` seeds from `first`. Answers with the summed counts and each `{seed, error}`. */
export async function runSeeds({ first = 1, count, without, stopAtFailure }) {
  const cluster = await startCluster({ without });
  const totals = {};
  const failures = [];
  let nextSeed = first;

  const isDone = () =>
    nextSeed >= first + count || (stopAtFailure && failures.length > 0);

  function addToTotals(counts) {
    for (const [name, number] of Object.entries(counts)) {
      totals[name] = (totals[name] ?? 0) + number;
    }
  }

  async function work() {
    while (!isDone()) {
      const seed = nextSeed++;
      await simulate(cluster, seed).then(addToTotals, (error) =>
        failures.push({ seed, error }),
      );
    }
  }

  await Promise.all(Array.from({ length: SEEDS_AT_ONCE }, work));
  await cluster.close();
  return { totals, failures };
}
