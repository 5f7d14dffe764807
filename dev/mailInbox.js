import { EventEmitter, once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

const WAIT_LIMIT_MS = 20_000;

/** A real SMTP server on loopback that keeps what it receives. */
export async function startMailInbox({ port = 0 } = {}) {
  const messages = [];
  const arrivals = new EventEmitter().setMaxListeners(0);

  async function receive(stream, { envelope }) {
    const { subject, text, html } = await simpleParser(stream);
    const to = envelope.rcptTo.map(({ address }) => address).join(", ");
    const receivedAt = new Date().toISOString();
    messages.push({ to, subject, text, html, receivedAt });
    arrivals.emit("message");
  }

  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: (stream, session, done) =>
      receive(stream, session).then(() => done(), done),
  });
  // A sender that hangs up mid-message is no reason to stop.
  smtp.on("error", () => {});
  await once(smtp.listen(port, "127.0.0.1"), "listening");

  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    messages,
    /** The newest message that matches, as soon as there is one. */
    async waitFor(matches) {
      const signal = AbortSignal.timeout(WAIT_LIMIT_MS);
      while (!messages.some(matches)) {
        await once(arrivals, "message", { signal });
      }
      return messages.findLast(matches);
    },
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
