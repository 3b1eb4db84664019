import express from "express";
import { invalidField, Refusal } from "#domain/errors.js";
import { roomForBatch } from "./largeBodies.js";

const MAX_NESTING = 8;
const MAX_VALUES = 150_000;

const [QUOTE, BACKSLASH, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT, COMMA] = Buffer.from('"\\[]{},');

/** Looks at the bytes, because parsing a body of nothing but brackets, or tiny values, would hold up everyone else. */
function refuseSlowToParse(_req, _res, bytes) {
  let [depth, values] = [0, 1];
  for (let at = 0; at < bytes.length; at++) {
    const byte = bytes[at];
    if (byte === QUOTE) while (++at < bytes.length && bytes[at] !== QUOTE) at += Number(bytes[at] === BACKSLASH);
    else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) depth--;
    else if ((byte === OPEN_LIST || byte === OPEN_OBJECT) && ++depth > MAX_NESTING) {
      throw new Refusal("malformed", { message: `JSON may be nested ${MAX_NESTING} levels deep.` });
    } else if (byte === COMMA && ++values > MAX_VALUES) {
      throw invalidField("body", "A body may hold 150,000 values.");
    }
  }
}

const jsonUpTo = (limit) => express.json({ limit, type: () => true, verify: refuseSlowToParse });

/** These come after a route's guard, so that a stranger's large body is never read. */
export const json = jsonUpTo("100kb");
export const batchJson = [roomForBatch, jsonUpTo("2mb")];
