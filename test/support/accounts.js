// A bare client of the HTTP API. A `backend` is `{url, inbox}`.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { RECORD_KINDS, SYNC_FORMAT } from "@gloaming/modules/rules";

export const TEST_DEVICE = {
  platform: "ios",
  name: "Test phone",
  appVersion: "1.0.0",
};

export const newEmail = () => `${randomUUID()}@example.test`;

/** Sends a Buffer as it is, and any other body as JSON. */
export async function send(
  backend,
  method,
  path,
  { token, body, headers } = {},
) {
  const response = await fetch(backend.url + path, {
    method,
    body: Buffer.isBuffer(body) ? body : JSON.stringify(body),
    headers: {
      "Content-Type": Buffer.isBuffer(body) ? "image/jpeg" : "application/json",
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJson = response.headers.get("Content-Type")?.includes("json");
  return {
    status: response.status,
    headers: response.headers,
    body: isJson ? JSON.parse(bytes) : bytes,
  };
}

export async function expectSuccess(replying) {
  const { status, body } = await replying;
  assert.ok(status < 300, `${status} ${JSON.stringify(body.error)}`);
  return body;
}

export const pushBody = (edits) => ({
  format: SYNC_FORMAT,
  sentAt: new Date().toISOString(),
  edits,
});

const emptyRows = () =>
  Object.fromEntries(RECORD_KINDS.map((kind) => [kind, new Map()]));

/** Returns a function that pulls what is new, as a phone does, and resolves to all rows so far. */
function followFeed(request, query = "") {
  let rows = emptyRows();
  let cursor = "";
  return async function pull() {
    const page = await expectSuccess(
      request("GET", `/sync?since=${cursor}${query}`),
    );
    if (page.reset) rows = emptyRows();
    for (const kind of RECORD_KINDS) {
      page.changes[kind]?.forEach((row) => rows[kind].set(row.id, row));
      page.tombstones[kind]?.forEach((id) => rows[kind].delete(id));
    }
    cursor = page.cursor;
    return page.more ? pull() : structuredClone(rows);
  };
}

export function clientFor(backend, session) {
  const request = (method, path, body) =>
    send(backend, method, path, { token: session.token, body });
  return {
    ...session,
    request,
    pull: followFeed(request),
    pullAfresh: (query) => followFeed(request, query)(),
    async push(...edits) {
      const reply = await expectSuccess(
        request("POST", "/sync", pushBody(edits)),
      );
      return reply.results;
    },
  };
}

export async function requestCode(backend, email) {
  const earlier = new Set(backend.inbox.messages);
  await expectSuccess(
    send(backend, "POST", "/auth/code/request", { body: { email } }),
  );
  const mail = await backend.inbox.waitFor(
    (message) =>
      message.to === email &&
      !earlier.has(message) &&
      /^\d{6}/.test(message.subject),
  );
  return mail.subject.slice(0, 6);
}

async function enter(backend, path, credentials) {
  const body = { device: TEST_DEVICE, ...credentials };
  const session = await expectSuccess(send(backend, "POST", path, { body }));
  return clientFor(backend, { ...session, password: credentials.password });
}

export async function proveAddress(backend, client) {
  const code = await requestCode(backend, client.email);
  await expectSuccess(client.request("POST", "/account/prove", { code }));
}

export async function signUp(
  backend,
  { email = newEmail(), proven = false } = {},
) {
  const client = await enter(backend, "/auth/signup", {
    email,
    password: randomUUID(),
  });
  if (proven) await proveAddress(backend, client);
  return client;
}

/** The same user on another phone. */
export const signInAgain = (backend, { email, password }) =>
  enter(backend, "/auth/signin", { email, password });

export async function signInWithCode(backend, email) {
  const code = await requestCode(backend, email);
  return enter(backend, "/auth/code/verify", { email, code });
}

export async function invite(owner, cameraId, { email }, role = "viewer") {
  const { id } = await expectSuccess(
    owner.request("POST", `/cameras/${cameraId}/invites`, { email, role }),
  );
  return id;
}

export async function share(owner, cameraId, member, role) {
  const id = await invite(owner, cameraId, member, role);
  await expectSuccess(member.request("POST", `/invites/${id}/accept`));
}
