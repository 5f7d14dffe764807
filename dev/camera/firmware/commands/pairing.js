import { z } from "zod";

const code = z.string();
const claimKey = z.string().min(16).max(128);
const id = z.string().min(1).max(64);

export const pairingCommands = {
  "camera._checkCode": {
    role: "anyone",
    link: "bluetooth",
    parameters: z.strictObject({ code, claimKey: claimKey.nullish() }),
    run({ checkCode, claim }, parameters) {
      checkCode(parameters.code);
      return {
        claim: claim.standingOf(parameters.claimKey),
        claimNumber: claim.current().claimNumber,
      };
    },
  },
  "camera._claim": {
    role: "anyone",
    link: "bluetooth",
    parameters: z.strictObject({
      code,
      claimKey,
      membershipId: id,
      deviceId: id,
      release: z.string().nullish(),
    }),
    run({ checkCode, claim }, parameters) {
      checkCode(parameters.code);
      return claim.take(parameters);
    },
  },
  "camera._unclaim": {
    role: "owner",
    run: ({ claim }) => claim.clear(),
  },
  "camera._applyRevocations": {
    role: "viewer",
    parameters: z.strictObject({ list: z.string() }),
    run({ claim }, { list }) {
      claim.applyRevocations(list);
      return { revocationCount: claim.revocationCount() };
    },
  },
};
