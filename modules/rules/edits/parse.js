import { z } from "zod";
import { cameraForm, profileForm, siteForm } from "../forms.js";
import {
  cameraNameSchema,
  idSchema,
  lineSchema,
  notesSchema,
  serialSchema,
  timeSchema,
  wifiSsidSchema,
} from "../inputs.js";
import { settingsSchema } from "../settings/index.js";
import { refuse } from "./verdicts.js";

const LABEL_LENGTH = 100;
const TOKEN_LENGTH = 1024;

const count = z.int32().nonnegative();
const label = lineSchema(LABEL_LENGTH);
const token = lineSchema(TOKEN_LENGTH).min(1);
const orNull = (schema) => schema.nullable().default(null);

const wifiMode = z.enum(["hotspot", "network"]);
const address = label.regex(/^https?:\/\/[\w.:[\]-]+$/);

const status = z.object({
  batteryPct: z.int().min(0).max(100),
  sdTotalMb: count,
  sdUsedMb: count,
  recording: z.boolean(),
  temperatureC: orNull(z.number().min(-100).max(200)),
  reportedAt: timeSchema,
  cardState: label.nullish(),
  storageId: label.nullish(),
  newestFileId: count.nullish(),
  fileCount: count.nullish(),
});

const pairedCamera = cameraForm.extend({
  serial: serialSchema,
  model: label,
  firmware: label,
  wifiMode,
  wifiSsid: orNull(wifiSsidSchema),
  address: orNull(address),
  claimNumber: count,
  membershipId: idSchema.optional(),
  claimSecret: token.nullish(),
  sealedSecret: token.nullish(),
  revocationList: z.string().nullish(),
  resent: z.boolean().optional(),
});

const cameraFields = z.object({
  name: cameraNameSchema,
  siteId: idSchema.nullable(),
  wifiMode,
  wifiSsid: wifiSsidSchema.nullable(),
  address: address.nullable(),
});

const cameraReport = z.object({
  status,
  firmware: label,
  revocationsDelivered: count,
  claimNumber: count,
});

const placement = z.object({
  cameraId: idSchema,
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  accuracyM: orNull(z.number().nonnegative()),
  notes: notesSchema.default(""),
  placedAt: timeSchema,
  follows: idSchema.nullish(),
  resent: z.boolean().optional(),
});

const deviceFields = z.object({
  pushToken: token.nullable(),
  name: label,
  appVersion: label,
});

// An odd name for a phone is no reason to keep its owner out.
const ifReadable = (schema) => orNull(schema).catch(null);

/** How a phone describes itself when it signs in. */
export const deviceSchema = z
  .object({
    id: ifReadable(idSchema),
    platform: ifReadable(z.enum(["ios", "android"])),
    name: ifReadable(label),
    appVersion: ifReadable(label),
  })
  .prefault({});

const bare = z.object({ id: idSchema, recordId: idSchema });
const carrying = (fields) => bare.extend({ fields });
const versioned = (fields) => bare.extend({ fields, baseVersion: count });

const QUEUED_EDITS = {
  "site.add": carrying(siteForm),
  "site.update": versioned(siteForm),
  "site.remove": bare,
  "camera.add": carrying(pairedCamera),
  "camera.update": versioned(cameraFields.partial()),
  "camera.report": carrying(cameraReport.partial()),
  "camera.remove": bare,
  "settings.report": carrying(
    settingsSchema.extend({ version: count, claimNumber: count }),
  ),
  "placement.add": carrying(placement),
  "user.update": versioned(profileForm),
  "device.update": carrying(deviceFields.partial()),
};

const editSchema = z.discriminatedUnion(
  "type",
  Object.entries(QUEUED_EDITS).map(([type, schema]) =>
    schema.extend({ type: z.literal(type) }),
  ),
  "This kind of change is not known.",
);

/** `{edit}`, cleaned, or `{refusal}`. */
export function parseEdit(input) {
  const { data, error } = editSchema.safeParse(input);
  if (!error) return { edit: data };
  const [{ message, path }] = error.issues;
  return { refusal: { ...refuse("invalid", message), field: path.join(".") } };
}
