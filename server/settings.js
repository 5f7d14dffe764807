import { z } from "zod";

// The European Union, then Iceland, Liechtenstein and Norway.
const EEA_COUNTRIES = `
  AT BE BG HR CY CZ DK EE FI FR DE GR HU IE IT LV LT LU MT NL PL PT RO SK SI ES SE
  IS LI NO`
  .trim()
  .split(/\s+/);

const LOG_LEVELS = ["silent", "error", "warn", "info", "debug"];

/** Something that the operator must put right. Its message says what. */
export class SetupError extends Error {}

const wholeNumber = (min, max) =>
  z.coerce
    .number(`must be a whole number from ${min} to ${max}`)
    .int()
    .min(min)
    .max(max);

const origins = z
  .string()
  .transform((list) => list.split(","))
  .pipe(
    z.array(
      z
        .url({
          protocol: /^https?$/,
          error: "must list origins such as https://app.example.org",
        })
        .transform((url) => new URL(url).origin),
    ),
  );

function isPercentEncoded(url) {
  try {
    decodeURIComponent(url);
    return true;
  } catch {
    return false;
  }
}

function createConnectionUrlSchema(protocol, example) {
  const error = `must be an address like ${example}, with symbols in the password percent-encoded`;
  return z
    .url({ protocol, error, abort: true })
    .refine(isPercentEncoded, error);
}

const environment = z.object({
  DATABASE_URL: createConnectionUrlSchema(
    /^postgres(ql)?$/,
    "postgres://user:password@host/database",
  ),
  SMTP_URL: createConnectionUrlSchema(/^smtps?$/, "smtps://user:password@host"),
  MAIL_FROM: z
    .string("must be a sender like Gloaming <hello@example.org>")
    .regex(/\S@\S/),
  SECRET_KEY: z
    .string("must be 64 hex digits; make them with: openssl rand -hex 32")
    .regex(/^[\da-f]{64}$/i),
  DATA_REGION: z
    .string(
      "must be the code of the EEA country that holds the data, such as DE",
    )
    .toUpperCase()
    .regex(new RegExp(`^(${EEA_COUNTRIES.join("|")})$`)),
  HOST: z.string().default("127.0.0.1"),
  PORT: wholeNumber(0, 65535).default(8080),
  TRUSTED_PROXIES: wholeNumber(0, 10).default(0),
  CORS_ORIGINS: origins.default([]),
  INVITE_LINK: z
    .url("must be a link such as gloaming://invitations")
    .default("gloaming://invitations"),
  RATE_LIMIT_FACTOR: wholeNumber(1, 100_000).default(1),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(", ")}`))
    .default("info"),
});

export function readSettings(env) {
  const given = Object.keys(environment.shape).map((name) => [
    name,
    String(env[name] ?? "").trim() || undefined,
  ]);
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (error) {
    const faults = error.issues.map(
      ({ path, message }) => `${path[0]} ${message}`,
    );
    throw new SetupError(faults.join("\n"));
  }
  return {
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    secretKey: data.SECRET_KEY,
    dataRegion: data.DATA_REGION,
    host: data.HOST,
    port: data.PORT,
    trustedProxies: data.TRUSTED_PROXIES,
    corsOrigins: data.CORS_ORIGINS,
    inviteLink: data.INVITE_LINK,
    rateLimitFactor: data.RATE_LIMIT_FACTOR,
    logLevel: data.LOG_LEVEL,
  };
}
