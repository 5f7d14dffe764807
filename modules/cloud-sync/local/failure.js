import { Failure } from "../../transport/index.js";

/** The server and the rules raise Failures. Anything else came from the phone's storage. */
export function asFailure(error) {
  if (error instanceof Failure) return error;
  return new Failure(
    "storage",
    "Gloaming couldn't use this phone's storage. Free up some space and try again.",
    { cause: error },
  );
}

export function describeStorageFailure(error) {
  throw asFailure(error);
}
