import { randomUUID } from "node:crypto";
import nodemailer from "nodemailer";
import { startChore } from "../chore.js";
import { fromNow, MINUTE, now, SECOND } from "../durations.js";
import { ApiError } from "../http/errors.js";

const SMTP_TIMEOUT = 10 * SECOND;
const RETRY_AFTER = MINUTE;
const REFUSALS_OF_ONE_MAIL = ["EENVELOPE", "EMESSAGE"];

const isUndeliverable = (error) =>
  error.command === "RCPT TO" && error.responseCode >= 500;

/** Stores a mail with the change that caused it, so that an SMTP outage only delays it. */
export const queueMail = (world, message) =>
  world.put("mail", {
    id: randomUUID(),
    message,
    createdAt: now(),
    dueAt: now(),
  });

export function startMailer({ store, settings, log }) {
  const transport = nodemailer.createTransport(
    {
      url: settings.smtpUrl,
      connectionTimeout: SMTP_TIMEOUT,
      greetingTimeout: SMTP_TIMEOUT,
      socketTimeout: SMTP_TIMEOUT,
    },
    { from: settings.mailFrom },
  );

  /** Rejects only if the mail server is away: one refused mail must not hold up the rest. */
  async function deliver({ id, message }) {
    try {
      await transport.sendMail(message);
    } catch (error) {
      if (!REFUSALS_OF_ONE_MAIL.includes(error.code)) throw error;
      log.warn({ error }, "The mail server refused a mail");
      if (!isUndeliverable(error)) return;
    }
    await store.removeMail(id);
  }

  async function emptyOutbox(signal) {
    while (!signal.aborted) {
      const mail = await store.takeDueMail({ retryAt: fromNow(RETRY_AFTER) });
      if (!mail) return;
      await deliver(mail);
    }
  }

  const outbox = startChore(
    { name: "Sending mail", everyMs: RETRY_AFTER / 2, log },
    emptyOutbox,
  );

  return {
    sendQueued: outbox.run,
    /** For codes, which are never stored in the clear, and which someone is waiting for. */
    async sendNow(message) {
      try {
        await transport.sendMail(message);
      } catch (error) {
        log.warn({ error }, "The mail server did not take a code");
        if (!isUndeliverable(error)) throw new ApiError("mailUnavailable");
        throw new ApiError("invalid", {
          field: "email",
          message: "We can't send mail to that address. Check its spelling.",
        });
      }
    },
    async stop() {
      await outbox.stop();
      transport.close();
    },
  };
}
