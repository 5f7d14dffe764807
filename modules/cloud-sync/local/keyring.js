import pLimit from "p-limit";

const passName = (cameraId) => `pass.${cameraId}`;
const secretName = ({ recordId, fields }) =>
  `secret.${recordId}.${fields.claimNumber}`;
// The secure store takes only letters, digits and ".-_" in a key.
const claimName = (serial) =>
  `claim.${serial.replace(/[^a-z\d-]/gi, (sign) => `_${sign.charCodeAt(0)}`)}`;

/** One account's passes and claim secrets, none of which may reach AsyncStorage. */
export function createKeyring(vault) {
  const inTurn = pLimit(1);
  const getPass = (cameraId) => vault.get(passName(cameraId));

  async function savePasses(passes) {
    const names = await vault.names();
    const held = await Promise.all(
      passes.map(({ id }) => (names.has(passName(id)) ? getPass(id) : null)),
    );
    const current = passes.filter(
      ({ claimNumber }, at) => claimNumber >= (held[at]?.claimNumber ?? 0),
    );
    await vault.setAll(current.map((pass) => [passName(pass.id), pass]));
  }

  return {
    getPass,
    /** A pass is never swapped for one of an older claim. */
    savePasses: (passes) => inTurn(() => savePasses(passes)),
    removePass: (cameraId) => vault.remove(passName(cameraId)),

    // A claim's secret waits here until the edit that registers it is answered.
    getSecret: (pairing) => vault.get(secretName(pairing)),
    saveSecret: (pairing, secret) => vault.set(secretName(pairing), secret),
    removeSecret: (pairing) => vault.remove(secretName(pairing)),

    // What a pairing needs in order to finish after the app was closed.
    getClaim: (serial) => vault.get(claimName(serial)),
    saveClaim: (serial, claim) => vault.set(claimName(serial), claim),
    removeClaim: (serial) => vault.remove(claimName(serial)),
  };
}
