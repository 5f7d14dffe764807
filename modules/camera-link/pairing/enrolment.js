import { toRecordStatus, toRecordWifi } from "../records.js";
import { applyWifi } from "../wifi/cameraWifi.js";
import { createConversation } from "./conversation.js";
import { findBySerial, planClaim } from "./ownership.js";

/** Takes one chosen camera into the account. Its steps run in the order listed. */
export function createEnrolment(parts, sighting) {
  const { platform, cloud, lockouts, unsavedClaims, signal } = parts;
  const { serial } = sighting;
  const conversation = createConversation(parts, sighting);
  const newId = platform.crypto.randomUUID();
  const state = {};
  let hasBegunSaving = false;

  /** One of the camera's controls, as a timed step. */
  const ask = (name, ...parameters) =>
    conversation.step(state.pass, (control, options) =>
      control[name](...parameters, options),
    );

  // A camera that is paired again keeps its record, and so its history and members.
  const cameraId = () => findBySerial(cloud, serial)?.id ?? newId;

  function membershipId() {
    const id = cameraId();
    const memberships = [...cloud.store.getState().rows.membership.values()];
    const isOwners = (row) => row.cameraId === id && row.role === "owner";
    return memberships.find(isOwners)?.id ?? id;
  }

  /** `claimKey` is set while the camera may hold a claim that has no record yet. */
  function setClaimKey(claimKey) {
    state.claimKey = claimKey;
    if (claimKey) unsavedClaims.set(serial, sighting.name);
    else unsavedClaims.delete(serial);
  }

  const getClaimParameters = () => ({
    code: state.code,
    claimKey: state.claimKey,
    release: state.release,
    membershipId: membershipId(),
    deviceId: cloud.deviceId,
  });

  async function connect() {
    state.info = await conversation.open();
    return state.info;
  }

  /** Changes nothing on the camera. Resolves with its record, if it has one. */
  async function authenticate(code) {
    const claimKey = (await cloud.recallClaim(serial))?.claimKey;
    const claimed = await lockouts.guard(serial, () =>
      ask("checkCode", { code, claimKey }),
    );
    const plan = await planClaim(parts, { serial, ...claimed });
    Object.assign(state, { code, pass: plan.pass, release: plan.release });
    setClaimKey(plan.action === "resume" ? claimKey : null);
    return findBySerial(cloud, serial);
  }

  // Stored before the camera hears it, so a lost reply or a killed app loses nothing.
  async function createClaimKey() {
    const claimKey = platform.crypto.randomUUID();
    await cloud.rememberClaim(serial, { claimKey });
    return claimKey;
  }

  async function claimCamera() {
    if (!state.claimKey) setClaimKey(await createClaimKey());
    const parameters = getClaimParameters();
    const { claimNumber, secret, pass } = await ask("claim", parameters);
    state.pass = pass;
    state.claim = { claimNumber, claimSecret: secret, pass };
  }

  async function provision(wifiDetails) {
    if (!state.pass) await claimCamera();
    const control = {
      setWifi: (wifi) => ask("setWifi", wifi),
      readWifi: () => ask("readWifi"),
    };
    await applyWifi(control, wifiDetails, signal);
    state.status = await ask("readStatus");
  }

  /** Resolves with the camera's id once it is stored on the phone. */
  async function saveCamera({ name, siteId }) {
    hasBegunSaving = true;
    const id = cameraId();
    const { info, status } = state;
    const fields = { name, siteId, ...toRecordWifi(status.wifi) };

    if (state.claim) {
      await cloud.addCamera({
        ...fields,
        ...state.claim,
        id,
        serial,
        model: info.model,
        firmware: info.firmware,
        membershipId: membershipId(),
      });
    } else {
      await cloud.updateCamera(id, fields);
    }
    setClaimKey(null);
    await cloud.reportStatus(id, { status: toRecordStatus(status) });
    return id;
  }

  /** Rolls back an unsaved claim, which would block pairing from every other phone. */
  async function cancelEnrolment() {
    if (state.claimKey && !hasBegunSaving) {
      const isCleared = await conversation.tryToUnclaim(
        state.pass,
        getClaimParameters(),
      );
      if (isCleared) setClaimKey(null);
    }
    conversation.close();
  }

  return {
    connect,
    authenticate,
    provision,
    saveCamera,
    cancelEnrolment,
    blockedUntil: () => lockouts.until(serial),
    close: conversation.close,
  };
}
