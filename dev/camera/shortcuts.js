import { randomUUID } from "node:crypto";
import {
  signPass,
  signRelease,
  signRevocationList,
} from "../../server/claims/tokens.js";
import { LOCAL_NETWORK } from "./firmware/wifi.js";

/** For tests and seeds: the outcome of pairing and sharing, without the steps. */
export function createShortcuts({ claim, wifi }) {
  return {
    claim({ membershipId = randomUUID(), deviceId = randomUUID() } = {}) {
      claim.clear();
      return claim.take({ claimKey: randomUUID(), membershipId, deviceId });
    },
    passFor: ({ role, membershipId = randomUUID(), deviceId = randomUUID() }) =>
      signPass(claim.current(), {
        role,
        membership: membershipId,
        device: deviceId,
        after: claim.revocationCount(),
      }),
    signRevocations: (revoked) => signRevocationList(claim.current(), revoked),
    signRelease: () => signRelease(claim.current()),
    joinNetwork: () => wifi.setNetwork(LOCAL_NETWORK, 0),
  };
}
