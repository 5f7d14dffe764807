import { randomUUID } from "node:crypto";
import { firstVersion } from "@gloaming/modules/rules";
import { now } from "../durations.js";

export const userWithEmail = (world, email) =>
  world.where("user", "email", email)[0];

export const passwordFields = (passwordHash) => ({
  passwordHash,
  hasPassword: passwordHash !== null,
});

export const createUser = (world, email, passwordHash = null) =>
  world.put("user", {
    id: randomUUID(),
    email,
    displayName: null,
    emailProven: false,
    ...passwordFields(passwordHash),
    ...firstVersion(now()),
  });
