const STATUS_OF = {
  unknownCommand: 400,
  missingParameter: 400,
  invalidParameterName: 400,
  invalidParameterValue: 400,
  _passRequired: 401,
  _passInvalid: 401,
  _passRevoked: 401,
  _roleTooLow: 403,
  _wrongLink: 403,
  _wrongCode: 403,
  disabledCommand: 403,
  _fileNotFound: 404,
  _noThumbnail: 404,
  _alreadyClaimed: 409,
  _versionConflict: 409,
  _noCard: 409,
  _cardFull: 409,
  _wrongCard: 409,
  _badRange: 416,
  _lockedOut: 429,
  serviceUnavailable: 503,
};

/** One of the protocol's errors. `details` join its code and message on the wire. */
export class Refusal extends Error {
  constructor(code, message, details) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

export const busy = () =>
  new Refusal("serviceUnavailable", "The camera is busy.");

/** The reply for a refusal. Anything else is a bug in the simulator, and is thrown. */
export function replyToRefusal(name, error) {
  if (!(error instanceof Refusal)) throw error;
  const { code, message, details } = error;
  return {
    status: STATUS_OF[code],
    body: { name, state: "error", error: { code, message, ...details } },
  };
}

/** Checks parameters against a schema, and refuses in OSC's terms. */
export function parseParameters(schema, parameters = {}) {
  const { data, error } = schema.safeParse(parameters);
  if (!error) return data;
  const [{ code, keys, path, message }] = error.issues;
  const [name] = path;
  if (code === "unrecognized_keys") {
    throw new Refusal("invalidParameterName", `${keys[0]} is not known.`);
  }
  if (name && parameters[name] === undefined) {
    throw new Refusal("missingParameter", `${name} is missing.`);
  }
  throw new Refusal("invalidParameterValue", message);
}
