import { encodeText } from "@gloaming/modules/transport";
import { z } from "zod";
import crypto from "./crypto";

const SHA256_OF_ABC =
  "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad";

test("only the given part of a reused buffer is hashed", async () => {
  const digest = await crypto.sha256(encodeText("..abc..").subarray(2, 5));

  expect(digest).toBeInstanceOf(Uint8Array);
  expect(Buffer.from(digest).toString("hex")).toBe(SHA256_OF_ABC);
});

test("ids are UUIDs", () => {
  expect(crypto.randomUUID()).toMatch(z.regexes.uuid4);
});
