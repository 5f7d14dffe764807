/**
 * The key of a claim that this phone has begun. It is stored before the camera
 * hears it, so the claim can be finished after a lost reply or a killed app.
 */
export function createClaimKeys({ secrets, crypto }, userId) {
  const nameFor = (serial) => `claimKey.v1.${userId}.${serial}`;

  async function begin(serial) {
    const claimKey = crypto.randomUUID();
    await secrets.set(nameFor(serial), claimKey);
    return claimKey;
  }

  return {
    begin,
    find: async (serial) => (await secrets.get(nameFor(serial))) ?? undefined,
    finish: (serial) => secrets.remove(nameFor(serial)),
  };
}
