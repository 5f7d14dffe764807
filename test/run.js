import { spawnSync } from "node:child_process";
import { readdirSync } from "node:fs";
import { availableParallelism } from "node:os";
import { join } from "node:path";

const NODE_TEST_FOLDERS = ["test", "modules", "server", "dev"];
const NOT_FOR_NODE = /node_modules|^test.phone/;

const nodeTests = NODE_TEST_FOLDERS.flatMap((folder) =>
  readdirSync(folder, { recursive: true }).map((file) => join(folder, file)),
).filter((file) => file.endsWith(".test.js") && !NOT_FOR_NODE.test(file));

const SUITES = {
  node: [
    [
      "node",
      "--test",
      "--test-reporter=spec",
      `--test-concurrency=${availableParallelism()}`,
      ...nodeTests,
    ],
  ],
  phone: [["jest"]],
  browser: [
    ["node", "test/browser/support/build.js"],
    ["playwright", "test"],
  ],
};

const asked = process.argv.slice(2);
if (asked.some((suite) => !(suite in SUITES))) {
  console.error(`Usage: npm test -- [${Object.keys(SUITES).join("|")}]`);
  process.exit(2);
}

const succeeds = ([command, ...args]) =>
  spawnSync(command, args, { stdio: "inherit" }).status === 0;

const failed = (asked.length > 0 ? asked : Object.keys(SUITES)).filter(
  (suite) => !SUITES[suite].every(succeeds),
);
if (failed.length > 0) {
  console.error(`Failed suites: ${failed.join(", ")}`);
  process.exit(1);
}
