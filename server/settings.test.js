import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import { parseEnv } from "node:util";
import { readSettings } from "./settings.js";

const REQUIRED = {
  DATABASE_URL: "postgres://gloaming:hunter2@database.invalid/gloaming",
  SMTP_URL: "smtps://mail.invalid",
  MAIL_FROM: "Gloaming <hello@example.test>",
  SECRET_KEY: "ab".repeat(32),
  DATA_REGION: "DE",
};

function faultsIn(env) {
  try {
    readSettings(env);
    return [];
  } catch (error) {
    return error.message.split("\n");
  }
}

test("each missing setting gets a line that says what it must be", () => {
  const named = faultsIn({}).map((line) => line.match(/^(\w+) must be/)[1]);
  assert.deepEqual(named, Object.keys(REQUIRED));
});

test("the data region must be in the EEA", () => {
  for (const DATA_REGION of ["GB", "CH", "US", "eu-west-1"]) {
    assert.match(faultsIn({ ...REQUIRED, DATA_REGION }).join(), /EEA/);
  }
  assert.equal(
    readSettings({ ...REQUIRED, DATA_REGION: " no " }).dataRegion,
    "NO",
  );
});

test("a wrong value is named but never repeated", () => {
  const names = [
    ...Object.keys(REQUIRED),
    "PORT",
    "TRUSTED_PROXIES",
    "CORS_ORIGINS",
    "INVITE_LINK",
    "RATE_LIMIT_FACTOR",
    "LOG_LEVEL",
  ];
  for (const name of names) {
    for (const wrong of ["hunter2", "-1"]) {
      const faults = faultsIn({ ...REQUIRED, [name]: wrong });
      assert.equal(faults.length, 1);
      assert.ok(
        faults[0].startsWith(`${name} must`) && !faults[0].includes(wrong),
        faults[0],
      );
    }
  }
});

test("symbols in a connection URL's password must be percent-encoded", () => {
  const protocols = { DATABASE_URL: "postgres", SMTP_URL: "smtps" };
  for (const [name, protocol] of Object.entries(protocols)) {
    const getErrors = (password) =>
      faultsIn({
        ...REQUIRED,
        [name]: `${protocol}://gloaming:${password}@host.invalid`,
      });
    for (const password of ["100%sure", "50%beef", "a/b", "a#b"]) {
      assert.match(getErrors(password).join(), /percent-encoded$/);
      assert.deepEqual(getErrors(encodeURIComponent(password)), []);
    }
  }
});

test("origins may have spaces and a closing slash", () => {
  const CORS_ORIGINS = "https://a.example.test/, http://localhost:8081";
  assert.deepEqual(readSettings({ ...REQUIRED, CORS_ORIGINS }).corsOrigins, [
    "https://a.example.test",
    "http://localhost:8081",
  ]);
});

test(".env.example holds no secret, and lists every setting with its true default", async () => {
  const example = await readFile(
    new URL("../.env.example", import.meta.url),
    "utf8",
  );
  const listed = parseEnv(example.replace(/^# (?=\w+=)/gm, ""));
  const defaults = readSettings(REQUIRED);
  assert.equal(Object.keys(listed).length, Object.keys(defaults).length);
  assert.deepEqual(faultsIn(listed), faultsIn({}));
  assert.deepEqual(readSettings({ ...listed, ...REQUIRED }), defaults);
});
