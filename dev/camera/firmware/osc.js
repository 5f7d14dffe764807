import { randomUUID } from "node:crypto";
import { LRUCache } from "lru-cache";
import { z } from "zod";
import { admit, wrongLink } from "./access.js";
import { COMMANDS } from "./commands/index.js";
import { parseParameters, Refusal, replyToRefusal } from "./refusal.js";
import { infoOf, stateOf } from "./reports.js";

const REMEMBERED_COMMANDS = 64;
const NO_PARAMETERS = z.strictObject({});
const WIFI_ONLY_PATH = /^\/(files\/|stream$)/;

/** What the log and faults call a request: "info", "state" or a command's name. */
export const nameOfCall = ({ path, body }) =>
  body?.name ?? String(path).split("/").at(-1);

function replyOfJob({ id, name, results, doneAtMs }) {
  return Date.now() < doneAtMs
    ? { name, state: "inProgress", id, progress: { completion: 0 } }
    : { name, state: "done", results };
}

/** Returns the one function behind both links: `{link, path, body, pass}` → `{status, body}`. */
export function createOsc(device) {
  const { claim, tuning, events } = device;
  const jobsById = new LRUCache({ max: REMEMBERED_COMMANDS });
  const jobsByRequest = new LRUCache({ max: REMEMBERED_COMMANDS });

  function startJob(command, { name, parameters }, caller) {
    const checked = parseParameters(
      command.parameters ?? NO_PARAMETERS,
      parameters,
    );
    const results = command.run(device, checked, caller) ?? {};
    events.emit("change");
    const doneAtMs = Date.now() + (command.takesMs?.(tuning) ?? 0);
    return { id: randomUUID(), name, results, doneAtMs, sender: caller.device };
  }

  function execute(request) {
    const { name, _requestId } = request.body ?? {};
    const command = COMMANDS.get(name);
    if (!command) throw new Refusal("unknownCommand", "No such command.");
    const caller = admit(claim, request, command);
    const key = `${caller.device} ${name} ${_requestId}`;
    const job =
      jobsByRequest.get(key) ?? startJob(command, request.body, caller);
    // Without a pass there is no telling one sender from another.
    if (_requestId && caller.device) jobsByRequest.set(key, job);
    jobsById.set(job.id, job);
    return replyOfJob(
      tuning.defersCommands ? { ...job, doneAtMs: Infinity } : job,
    );
  }

  function status(request) {
    const job = jobsById.get(request.body?.id);
    // Unclaiming voids the pass that asked for it.
    const needsPass = job?.sender && job.name !== "camera._unclaim";
    if (
      !job ||
      (needsPass && claim.identify(request.pass).device !== job.sender)
    ) {
      throw new Refusal("invalidParameterValue", "No such command is running.");
    }
    return replyOfJob(job);
  }

  function state(request) {
    admit(claim, request, { role: "viewer" });
    return stateOf(device);
  }

  function unknown({ path }) {
    if (WIFI_ONLY_PATH.test(path)) throw wrongLink();
    throw new Refusal("unknownCommand", "No such path.");
  }

  const routes = new Map([
    ["/osc/info", () => infoOf(device)],
    ["/osc/state", state],
    ["/osc/commands/execute", execute],
    ["/osc/commands/status", status],
  ]);

  return function answer(request) {
    const route = routes.get(request.path) ?? unknown;
    try {
      return { status: 200, body: route(request) };
    } catch (error) {
      return replyToRefusal(nameOfCall(request), error);
    }
  };
}
