import { z } from "zod";
import { failure } from "../failures.js";

const PETABYTE = 1e15;

export const count = z.int32().nonnegative();
export const bytes = z.int().min(0).max(PETABYTE);
const label = z.string().min(1).max(64);
export const storageId = label.regex(/^[a-z0-9]+$/i);

const refusalBody = z.object({
  error: z.object({
    code: label,
    message: z.string().min(1).max(300).catch("The camera refused."),
    _triesLeft: count.optional(),
    _retryAfterSeconds: z.number().min(0).max(3600).optional(),
  }),
});

export const commandReply = z.discriminatedUnion("state", [
  z.object({ state: z.literal("done"), results: z.unknown().default({}) }),
  z.object({ state: z.literal("inProgress"), id: z.string() }),
]);

export const infoReply = z
  .object({
    model: label,
    serialNumber: label,
    firmwareVersion: label,
    _maxConnections: z.int().min(1).default(1),
  })
  .transform((info) => ({
    model: info.model,
    serial: info.serialNumber,
    firmware: info.firmwareVersion,
    maxConnections: info._maxConnections,
  }));

export const wifiReport = z
  .object({
    mode: z.enum(["hotspot", "network"]),
    phase: z.enum(["off", "starting", "ready", "failed"]),
    ssid: z.string().nullable(),
    password: z.string().nullish(),
    origin: z
      .string()
      .regex(/^https?:\/\/[\w.:[\]-]+$/)
      .nullable(),
    error: z.enum(["wrongPassword", "networkNotFound"]).nullable(),
    keepAliveSeconds: z.number().positive(),
  })
  .refine(({ phase, origin }) => phase !== "ready" || origin !== null);

export const stateReply = z.object({
  state: z.object({
    batteryLevel: z.number().min(0).max(1),
    _boardTemp: z.number().min(-100).max(200).nullable().catch(null),
    _captureStatus: z.string(),
    _recordingStartMs: z.number().nullable(),
    _cameraError: z.array(z.string()),
    _storageID: storageId.nullable(),
    _totalBytes: bytes,
    _usedBytes: bytes,
    _fileCount: count,
    _newestFileId: count,
    _clockMs: z.number(),
    _utcOffsetMinutes: z.int(),
    _settingsVersion: count,
    _claimNumber: count,
    _revocationCount: count,
    _wifi: wifiReport,
  }),
});

export const codeResults = z.object({
  claim: z.enum(["none", "yours", "other"]),
  claimNumber: count,
});

export const claimResults = z.object({
  claimNumber: count,
  secret: z.string().min(1).max(128),
  pass: z.string().min(1).max(1024),
});

export const revocationResults = z
  .object({ revocationCount: count })
  .transform((results) => results.revocationCount);

export function parseReply(schema, value) {
  const result = schema.safeParse(value);
  if (!result.success) throw failure("garbled", { cause: result.error });
  return result.data;
}

/** The error that a camera's refusal stands for. */
export function refusal(status, body) {
  const { error } = parseReply(refusalBody, body);
  return failure(error.code.replace(/^_/, ""), {
    refused: true,
    status,
    message: error.message,
    triesLeft: error._triesLeft,
    retryAfterSeconds: error._retryAfterSeconds,
  });
}

/** The checked body of a reply on either link. Throws if it is a refusal. */
export function readReply(schema, { status, body }) {
  const isRefused = status !== 200 || body?.state === "error";
  if (isRefused) throw refusal(status, body);
  return parseReply(schema, body);
}
