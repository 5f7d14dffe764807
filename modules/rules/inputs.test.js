import assert from "node:assert/strict";
import { test } from "node:test";
import {
  cameraNameSchema,
  displayNameSchema,
  emailSchema,
  notesSchema,
  siteNameSchema,
  sixDigitCodeSchema,
  timeSchema,
  wifiPasswordSchema,
  wifiSsidSchema,
} from "./inputs.js";

const faultIn = (schema, input) =>
  schema.safeParse(input).error?.issues[0].message;

test("input as people type it reads like clean input", () => {
  const cases = [
    [emailSchema, " Robin@Example.TEST\n", "robin@example.test"],
    [sixDigitCodeSchema, "123 456", "123456"],
    [sixDigitCodeSchema, "\u00a0123-456", "123456"],
    [sixDigitCodeSchema, "１２３４５６", "123456"],
    [cameraNameSchema, "  Badger \n sett ", "Badger sett"],
    [displayNameSchema, "  ", null],
    [notesSchema, " Oak\n1.2 m up ", "Oak\n1.2 m up"],
    [timeSchema, "2027-01-07T06:43:10+01:00", "2027-01-07T05:43:10.000Z"],
  ];
  for (const [schema, typed, clean] of cases)
    assert.equal(schema.parse(typed), clean);
});

test("a pasted email address is extracted from its formatting", () => {
  const inputs = [
    "Robin O'Neil <o'neil@example.test>",
    "\"O'Neil, Robin\" <o'neil@example.test>; ",
    "mailto:o'neil@example.test",
    "o'neil@example.test.",
    "\u202ao'neil@example.test\u202c",
    "o’neil＠example.test",
  ];
  for (const input of inputs) {
    assert.equal(emailSchema.parse(input), "o'neil@example.test");
  }
});

test("a list of email addresses is rejected", () => {
  const inputs = [
    "robin@example.test, wren@example.test",
    "robin@example.test, Wren <wren@example.test>",
    "Robin <robin@example.test>, Wren <wren@example.test>",
  ];
  for (const input of inputs) {
    assert.match(faultIn(emailSchema, input), /Enter an address like/);
  }
});

test("text is taken up to its limit and no further", () => {
  for (const [schema, limit] of [
    [cameraNameSchema, 40],
    [siteNameSchema, 60],
    [notesSchema, 500],
  ]) {
    assert.equal(faultIn(schema, ` ${"a".repeat(limit)} `), undefined);
    assert.equal(
      faultIn(schema, "a".repeat(limit + 1)),
      `Use ${limit} characters or fewer.`,
    );
  }
});

test("a name may hold an emoji, but not half of one, a control code or nothing", () => {
  assert.equal(cameraNameSchema.parse("🦡 Sett"), "🦡 Sett");
  assert.match(faultIn(cameraNameSchema, "Sett \ud83e"), /can't be saved/);
  assert.match(faultIn(cameraNameSchema, "Se\u0000tt"), /can't be saved/);
  assert.equal(faultIn(cameraNameSchema, "   "), "Give the camera a name.");
});

test("an SSID is limited to 32 UTF-8 bytes, not 32 characters", () => {
  for (const longestSsid of ["a".repeat(32), "ή".repeat(16), "🦡".repeat(8)]) {
    assert.equal(wifiSsidSchema.parse(longestSsid), longestSsid);
    assert.equal(
      faultIn(wifiSsidSchema, `${longestSsid}a`),
      "That is too long to be a network's name.",
    );
  }
});

test("an empty WiFi password is accepted, for an open network", () => {
  assert.equal(wifiPasswordSchema.parse(""), "");
});

test("a WiFi password below the minimum length is rejected", () => {
  assert.equal(
    faultIn(wifiPasswordSchema, "1234567"),
    "A WiFi password has at least 8 characters.",
  );
});
