import { setTimeout as sleep } from "node:timers/promises";
import { Failure } from "@gloaming/modules/transport";
import Chance from "chance";
import { share, signUp } from "../support/accounts.js";
import { newCamera } from "../support/edits.js";
import { ACTIONS } from "./actions.js";
import {
  checkDevice,
  checkEffects,
  checkFeed,
  checkLeaks,
  checkVerdicts,
} from "./checks.js";
import { startDevice } from "./device.js";
import { createJournal } from "./journal.js";

const USERS = 3;
const DEVICES = 5;
const SERIALS = 6;
const STEPS_PER_DEVICE = 20;
const LONGEST_PAUSE_MS = 60;
const SEEDS_PER_SERVER_KILL = 5;

const weights = Object.values(ACTIONS).map(([weight]) => weight);
const actions = Object.values(ACTIONS).map(([, action]) => action);
const several = (length, make) =>
  Promise.all(Array.from({ length }, (_, number) => make(number)));

async function setUp(cluster, seed) {
  const journal = createJournal();
  const accounts = await several(USERS, () =>
    signUp(cluster.backend, { proven: true }),
  );
  const serials = await several(SERIALS, (number) => `GL${seed}X${number}`);

  // Everyone starts with a camera that the next user operates.
  await several(USERS, async (number) => {
    const [owner, member] = [accounts[number], accounts.at(number - 1)];
    const camera = newCamera({ serial: serials[number] });
    await owner.push(camera);
    await share(owner, camera.recordId, member, "operator");
    journal.noteResults(owner.userId, [camera], [{}]);
    journal.noteOffer(member.userId, camera.recordId);
  });

  const devices = await several(DEVICES, (number) =>
    startDevice({
      cluster,
      journal,
      chance: new Chance(seed * DEVICES + number),
      account: accounts[number % USERS],
    }),
  );
  return { cluster, seed, journal, accounts, serials, devices };
}

async function live(device, run) {
  const { chance, disk, network } = device;
  const { cluster, seed, journal, devices } = run;
  const killsServer =
    device === devices[0] && seed % SEEDS_PER_SERVER_KILL === 1;
  network.turnBad();

  for (let step = 0; step < STEPS_PER_DEVICE; step++) {
    await sleep(chance.integer({ min: 0, max: LONGEST_PAUSE_MS }));
    if (killsServer && step === STEPS_PER_DEVICE / 2 && cluster.killServer()) {
      journal.count("serverKills");
    }
    if (disk.isDead()) {
      journal.count("appKills");
      await device.restart();
    }
    try {
      await chance.weighted(actions, weights)(device, run);
    } catch (error) {
      // The app would show these, and the user would carry on.
      if (!(error instanceof Failure) || error.status === 500) throw error;
    }
  }
}

async function heal({ devices }) {
  const everywhere = (act) => Promise.all(devices.map(act));
  const sync = ({ phone }) => phone.cloud.syncNow();
  await everywhere(({ network }) => network.heal());
  await everywhere(({ phone }) => phone.set({ airplaneMode: false }));
  await everywhere(({ restart }) => restart());
  await everywhere(sync);
  // Again, to hear of the others' last edits, and to check what was stored.
  await everywhere(({ restart }) => restart());
  await everywhere(sync);
}

async function check({ cluster, journal, accounts, devices }) {
  for (const account of accounts) {
    const served = await account.pull();
    await checkFeed(cluster, account.userId, served);
    for (const device of devices.filter((each) => each.account === account)) {
      await checkDevice(device, served, journal);
    }
  }
  checkVerdicts(journal);
  await checkLeaks(cluster, journal);
  await checkEffects(cluster, journal);
}

/**
 * Runs one seed, and answers with counts of what happened or throws what went
 * wrong. The seed fixes the dice; the races between real processes still vary.
 */
export async function simulate(cluster, seed) {
  const run = await setUp(cluster, seed);
  try {
    await Promise.all(run.devices.map((device) => live(device, run)));
    await heal(run);
    await check(run);
  } finally {
    await Promise.all(run.devices.map(({ phone }) => phone.close()));
  }
  return { edits: run.journal.answered.size, ...run.journal.counts };
}
