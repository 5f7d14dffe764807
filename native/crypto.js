import { CryptoDigestAlgorithm, digest, randomUUID } from "expo-crypto";

export default {
  randomUUID,
  sha256: async (bytes) =>
    new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)),
};
