import { z } from "zod";
import { LIMITS } from "./limits.js";

// Control codes other than tabs and line breaks, and half an emoji.
const UNSTORABLE = /(?![\t\n\r])[\p{Cc}\p{Cs}]/u;

const tooLong = (max) => `Use ${max} characters or fewer.`;

const storableText = () =>
  z
    .string("Enter some text.")
    .refine(
      (text) => !UNSTORABLE.test(text),
      "This has a character that can't be saved. Type it again.",
    );

/** One line of text, without stray spaces. */
export const lineSchema = (max) =>
  storableText()
    .overwrite((text) => text.replace(/\s+/g, " ").trim())
    .max(max, tooLong(max));

export const idSchema = z.guid("This is not an id.").toLowerCase();

const EARLIEST_TIME = Date.UTC(1970, 0);
const LATEST_TIME = Date.UTC(3000, 0);

export const timeSchema = z.iso
  .datetime({ offset: true, abort: true })
  .transform((time) => Date.parse(time))
  .refine(
    (ms) => ms >= EARLIEST_TIME && ms < LATEST_TIME,
    "Check the date on this phone.",
  )
  .transform((ms) => new Date(ms).toISOString());

/** Extracts the address from `text` as copied from contacts, a mail header, a link or a sentence. */
const extractEmail = (text) =>
  text
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .replaceAll("’", "'")
    .trim()
    .replace(/[.,;]$/, "")
    .replace(/^[^<>@]*<([^<>]*)>$/, "$1")
    .replace(/^mailto:/i, "");

export const emailSchema = z
  .string("Enter an email address.")
  .overwrite(extractEmail)
  .toLowerCase()
  .min(1, "Enter an email address.")
  .max(LIMITS.email, tooLong(LIMITS.email))
  .pipe(z.email("Enter an address like name@example.com."));

export const passwordSchema = z
  .string("Enter a password.")
  .min(LIMITS.passwordMin, `Use at least ${LIMITS.passwordMin} characters.`)
  .max(LIMITS.passwordMax, tooLong(LIMITS.passwordMax));

export const sixDigitCodeSchema = z
  .string("Enter the 6-digit code.")
  .overwrite((code) => code.normalize("NFKC").replace(/[\s-]/g, ""))
  .regex(/^\d{6}$/, "Enter the 6-digit code.");

export const serialSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z0-9-]{1,32}$/, "This is not a camera's serial number.");

export const cameraNameSchema = lineSchema(LIMITS.cameraName).min(
  1,
  "Give the camera a name.",
);

export const siteNameSchema = lineSchema(LIMITS.siteName).min(
  1,
  "Give the site a name.",
);

export const displayNameSchema = lineSchema(LIMITS.displayName)
  .nullable()
  .transform((name) => name || null);

export const notesSchema = storableText()
  .trim()
  .max(LIMITS.notes, tooLong(LIMITS.notes));

export const wifiSsidSchema = storableText()
  .trim()
  .min(1, "Enter the network's name.")
  .refine(
    (ssid) => new TextEncoder().encode(ssid).length <= LIMITS.wifiSsidBytes,
    "That is too long to be a network's name.",
  );

/** The empty string means an open network. */
export const wifiPasswordSchema = storableText()
  .min(
    LIMITS.wifiPasswordMin,
    `A WiFi password has at least ${LIMITS.wifiPasswordMin} characters.`,
  )
  .max(LIMITS.wifiPasswordMax, tooLong(LIMITS.wifiPasswordMax))
  .or(z.literal(""));
