import {
  codeRequestForm,
  codeVerifyForm,
  deviceSchema,
  signInForm,
  signUpForm,
} from "@gloaming/modules/rules";
import { Router } from "express";
import { now } from "../durations.js";
import { ApiError } from "../http/errors.js";
import { jsonBody, parse } from "../http/input.js";
import { codeMail } from "../mail/messages.js";
import { issueCode, newCode, redeemCode } from "./codes.js";
import { hashPassword, isPasswordOf } from "./passwords.js";
import { endSessions, openSession } from "./sessions.js";
import { createUser, passwordFields, userWithEmail } from "./users.js";

const signUpBody = signUpForm.extend({ device: deviceSchema });
const signInBody = signInForm.extend({ device: deviceSchema });
const codeVerifyBody = codeVerifyForm.extend({ device: deviceSchema });

/** Sets `request.form`, whose address the rate limits go by. */
const readForm = (schema) => (request, response, next) => {
  request.form = parse(schema, request.body);
  next();
};

/** Whoever signed up with an unproven address may not have been its owner. */
function handToAddressOwner(world, user) {
  world.patch("user", user.id, { emailProven: true, ...passwordFields(null) });
  endSessions(world, user.id);
}

export function signInRoutes({ store, vault, mailer, limit }) {
  const write = (email, change, scope) =>
    store.write({ emails: [email], withCodes: true, ...scope }, change);

  async function signUp({ form }, response) {
    const { email, password, device } = form;
    const passwordHash = await hashPassword(password);
    const session = await write(email, (world) => {
      if (userWithEmail(world, email)) {
        throw new ApiError("emailTaken", { field: "email" });
      }
      return openSession(world, createUser(world, email, passwordHash), device);
    });
    response.status(201).json(session);
  }

  async function signIn({ form }, response) {
    const { email, password, device } = form;
    const user = await store.findUser(email);
    if (!(await isPasswordOf(user, password))) {
      throw new ApiError("wrongCredentials");
    }

    const session = await write(email, (world) => {
      const hasChanged =
        userWithEmail(world, email)?.passwordHash !== user.passwordHash;
      if (hasChanged) throw new ApiError("wrongCredentials");
      return openSession(world, user, device);
    });
    response.json(session);
  }

  async function requestCode({ form }, response) {
    const { email } = form;
    const code = newCode();
    // The mail goes first: a request that fails is not counted, so it must leave nothing to guess.
    await mailer.sendNow(codeMail(email, code));
    await write(email, (world) => issueCode(world, vault, { email, code }));
    response.sendStatus(204);
  }

  async function verifyCode({ form }, response) {
    const { email, code, device } = form;
    function signInWithCode(world) {
      if (!redeemCode(world, vault, { email, code })) return null;
      const user = userWithEmail(world, email) ?? createUser(world, email);
      if (!user.emailProven) handToAddressOwner(world, user);
      return openSession(world, user, device, { codeEnteredAt: now() });
    }
    const session = await write(email, signInWithCode, {
      withInvitations: true,
    });
    if (!session) throw new ApiError("wrongCode", { field: "code" });
    response.json(session);
  }

  const taking = (schema) => [limit.signIns, jsonBody(), readForm(schema)];
  return Router()
    .post("/auth/signup", taking(signUpBody), signUp)
    .post("/auth/signin", taking(signInBody), limit.passwordTries, signIn)
    .post(
      "/auth/code/request",
      taking(codeRequestForm),
      limit.codes,
      requestCode,
    )
    .post(
      "/auth/code/verify",
      taking(codeVerifyBody),
      limit.codeTries,
      verifyCode,
    );
}
