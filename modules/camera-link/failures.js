import { Failure } from "../transport/index.js";

const MESSAGES = {
  garbled: "The camera's answer made no sense. Try again.",
};

export const failure = (code, details) =>
  new Failure(code, MESSAGES[code], details);
