// Fixed, so that a dev database still opens after dev/.data is deleted.
const DEV_SECRET_KEY = "de".repeat(32);

/** The real server's settings for development and tests. */
export const serverEnv = ({ databaseUrl, smtpUrl }) => ({
  DATABASE_URL: databaseUrl,
  SMTP_URL: smtpUrl,
  MAIL_FROM: "Gloaming <hello@gloaming.test>",
  SECRET_KEY: DEV_SECRET_KEY,
  DATA_REGION: "NL",
  PORT: "0",
  LOG_LEVEL: "error",
  RATE_LIMIT_FACTOR: "1000",
});
