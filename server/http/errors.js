const PROBLEMS = {
  malformed: [400, "The server could not read that request."],
  signedOut: [401, "You have been signed out. Sign in again."],
  accountDeleted: [401, "This account has been deleted."],
  wrongCredentials: [
    401,
    "That email and password don't match. Try again, or sign in with a code.",
  ],
  notFound: [404, "There is nothing at this address."],
  emailTaken: [409, "This address already has an account. Sign in instead."],
  tooLarge: [413, "That is too large to send."],
  invalid: [422, "Check what you typed."],
  wrongCode: [
    422,
    "That code is wrong or has expired. Check it, or ask for a new one.",
  ],
  wrongPassword: [
    422,
    "That is not your current password. If you forgot it, sign in with a code first.",
  ],
  notAnImage: [422, "That photo can't be read. Take or choose another."],
  updateNeeded: [426, "Update Gloaming to keep syncing."],
  tooManyRequests: [429, "Too many tries. Wait a while, then try again."],
  serverFault: [500, "Something went wrong on our side. Try again."],
  unavailable: [503, "The server is busy. Try again in a moment."],
  mailUnavailable: [
    503,
    "We can't send email just now. Try again in a few minutes.",
  ],
};

export class ApiError extends Error {
  /** `details` may hold a `status`, a `message`, and the `field` or `fields` at fault. */
  constructor(code, details = {}) {
    const [status, message] = PROBLEMS[code] ?? [];
    super(details.message ?? message);
    this.code = code;
    this.status = details.status ?? status;
    this.fields = details.field
      ? { [details.field]: this.message }
      : details.fields;
  }
}

export function throwIfRefused(verdict) {
  if (verdict?.outcome === "rejected") {
    throw new ApiError(verdict.code, verdict);
  }
}

function classify(error, store) {
  if (error instanceof ApiError) return error;
  // Express and its body parsers mark the client's mistakes with a status.
  if (error.status === 413) return new ApiError("tooLarge");
  if (error.status < 500) return new ApiError("malformed");
  return new ApiError(store.isOutage(error) ? "unavailable" : "serverFault");
}

export const answerError =
  ({ store, log }) =>
  (error, request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, code, message, fields } = classify(error, store);
    if (status >= 500) log.error({ error }, "Request failed");
    response.status(status).json({ error: { code, message, fields } });
  };
