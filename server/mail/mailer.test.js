import assert from "node:assert/strict";
import { once } from "node:events";
import { test } from "node:test";
import { SMTPServer } from "smtp-server";
import { createMemoryStore } from "../../test/memory-backend/store.js";
import { SECOND } from "../durations.js";
import { createLog } from "../log.js";
import { queueMail, startMailer } from "./mailer.js";

const mailboxFull = Object.assign(new Error("Full"), { responseCode: 452 });

test("a mail that is put off does not hold up the ones behind it", async (t) => {
  const smtp = new SMTPServer({
    disabledCommands: ["STARTTLS", "AUTH"],
    disableReverseLookup: true,
    onRcptTo: ({ address }, session, done) =>
      done(address.startsWith("full") ? mailboxFull : null),
    onData(stream, { envelope }, done) {
      stream.resume().on("end", done);
      smtp.emit("delivered", envelope.rcptTo[0].address);
    },
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");

  const store = createMemoryStore();
  await store.write({}, (world) => {
    queueMail(world, { to: "full@example.test", text: "First" });
    queueMail(world, { to: "robin@example.test", text: "Second" });
  });
  const settings = {
    smtpUrl: `smtp://127.0.0.1:${smtp.server.address().port}`,
    mailFrom: "hello@example.test",
  };
  const mailer = startMailer({ store, settings, log: createLog("silent") });
  t.after(() => mailer.stop().then(() => smtp.close()));

  // The outbox's next round is further off than this.
  const signal = AbortSignal.timeout(20 * SECOND);
  assert.deepEqual(await once(smtp, "delivered", { signal }), [
    "robin@example.test",
  ]);
});
