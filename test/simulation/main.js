// node test/simulation/main.js [--seeds 1000] [--first 1] [--without lock|receipts]
import { parseArgs } from "node:util";
import { runSeeds } from "./runSeeds.js";

const { values } = parseArgs({
  options: {
    seeds: { type: "string", default: "1000" },
    first: { type: "string", default: "1" },
    without: { type: "string" },
  },
});

const { totals, failures } = await runSeeds({
  first: Number(values.first),
  count: Number(values.seeds),
  without: values.without,
});

for (const { seed, error } of failures) console.log(`Seed ${seed}:`, error);
console.log(`${failures.length} of ${values.seeds} seeds failed.`, totals);
process.exitCode = failures.length > 0 ? 1 : 0;
