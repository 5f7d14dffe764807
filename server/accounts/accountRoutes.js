import { codeForm, idSchema, passwordForm } from "@gloaming/modules/rules";
import { Router } from "express";
import { ago, HOUR, now } from "../durations.js";
import { ApiError } from "../http/errors.js";
import { jsonBody, parse } from "../http/input.js";
import { redeemCode } from "./codes.js";
import { recordDeletedSessions } from "./deletedSessions.js";
import { hashPassword, isPasswordOf } from "./passwords.js";
import { endSessions } from "./sessions.js";
import { passwordFields } from "./users.js";

const CODE_STANDS_FOR_PASSWORD = HOUR;

export function accountRoutes({ store, vault, writer, limit }) {
  async function proveAddress({ session, body }, response) {
    const { code } = parse(codeForm, body);
    const scope = { withCodes: true, withInvitations: true };
    const isProven = await writer.write(session, scope, (world) => {
      if (!redeemCode(world, vault, { email: session.email, code })) {
        return false;
      }
      world.patch("user", session.userId, { emailProven: true });
      world.patch("device", session.deviceId, { codeEnteredAt: now() });
      return true;
    });
    if (!isProven) throw new ApiError("wrongCode", { field: "code" });
    response.sendStatus(204);
  }

  async function maySetPassword(session, currentPassword = "") {
    if (session.codeEnteredAt > ago(CODE_STANDS_FOR_PASSWORD)) return true;
    const user = await store.findUser(session.email);
    return !user?.hasPassword || isPasswordOf(user, currentPassword);
  }

  async function setPassword({ session, body }, response) {
    const { password, currentPassword } = parse(passwordForm, body);
    if (!(await maySetPassword(session, currentPassword))) {
      throw new ApiError("wrongPassword", { field: "currentPassword" });
    }
    const passwordHash = await hashPassword(password);
    await writer.write(session, {}, (world) => {
      world.patch("user", session.userId, passwordFields(passwordHash));
      endSessions(world, session.userId, { except: session.deviceId });
    });
    response.sendStatus(204);
  }

  async function signOut({ session, params }, response) {
    const recordId = parse(idSchema, params.id ?? session.deviceId);
    await writer.apply(session, { type: "device.remove", recordId });
    response.sendStatus(204);
  }

  async function deleteAccount({ session }, response) {
    const edit = { type: "user.remove", recordId: session.userId };
    await writer.apply(session, edit, (world) => {
      world.remove("code", session.email);
      recordDeletedSessions(world, session.userId);
    });
    response.sendStatus(204);
  }

  return Router()
    .post("/auth/signout", limit.signOuts, signOut)
    .delete("/devices/:id", limit.signOuts, signOut)
    .post("/account/prove", limit.codeTries, jsonBody(), proveAddress)
    .put("/account/password", limit.passwordChanges, jsonBody(), setPassword)
    .delete("/account", deleteAccount);
}
