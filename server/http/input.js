import express from "express";
import { ApiError } from "./errors.js";

const FORM_BYTES = 16 * 1024;
const MAX_NESTING = 16;

function nestsDeeperThan(levels, value) {
  if (value === null || typeof value !== "object") return false;
  if (levels === 0) return true;
  return Object.values(value).some((inner) =>
    nestsDeeperThan(levels - 1, inner),
  );
}

function limitNesting(request, response, next) {
  if (nestsDeeperThan(MAX_NESTING, request.body)) {
    throw new ApiError("malformed");
  }
  next();
}

// A body is judged by what it holds. No cookie signs a request, so its label protects nothing.
const anyType = () => true;

export const jsonBody = (limit = FORM_BYTES) => [
  express.json({ limit, type: anyType }),
  limitNesting,
];

export const bytesBody = (limit) => express.raw({ limit, type: anyType });

/** The cleaned input, or a 422 that names each field at fault. */
export function parse(schema, input = {}) {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;

  const fields = {};
  for (const { path, message } of error.issues) {
    if (path.length > 0) fields[path.join(".")] ??= message;
  }
  throw new ApiError("invalid", { message: error.issues[0].message, fields });
}
