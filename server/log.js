import pino from "pino";

/** Leaves the message out: the database and the mail server quote what they were sent. */
const describeError = (error) => ({
  type: error.name,
  code: error.original?.code ?? error.code,
  stack: error.stack?.match(/(?<=^ {4}at ).+/gm),
});

export const createLog = (level) =>
  pino({ level, serializers: { error: describeError } });
