/** An error with a `code` to act on and a `message` that a screen can show as it is. */
export class Failure extends Error {
  constructor(code, message, details) {
    super(message);
    Object.assign(this, details, { name: "Failure", code });
  }
}

export const abortedFailure = () => new Failure("aborted", "Cancelled.");
