import express from "express";
import { Refusal } from "#domain/errors.js";

const MAX_NESTING = 8;

function isTooDeep(value, depth = 0) {
  if (typeof value !== "object" || value === null) return false;
  if (depth === MAX_NESTING) return true;
  for (const key in value) if (isTooDeep(value[key], depth + 1)) return true;
  return false;
}

function jsonUpTo(limit) {
  const parseJson = express.json({ limit, type: () => true });
  return (req, res, next) =>
    parseJson(req, res, (error) => {
      const tooDeep = !error && isTooDeep(req.body);
      next(tooDeep ? new Refusal("malformed", { message: `JSON may be nested ${MAX_NESTING} levels deep.` }) : error);
    });
}

/** These come after a route's guard, so that a stranger's large body is never read. */
export const json = jsonUpTo("100kb");
export const batchJson = jsonUpTo("2mb");
