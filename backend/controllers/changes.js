import * as v from "valibot";
import { MAX_CHANGES_PER_REQUEST } from "#domain/changes/index.js";
import { listOf } from "#domain/lists.js";
import { parse } from "#domain/parse.js";
import { idSchema, text, timeSchema } from "#domain/text.js";
import { isApp } from "../middleware/protocol.js";
import { applyOne } from "../services/changes/applyOne.js";
import { pull } from "../services/changes/pull.js";
import { push as pushBatch } from "../services/changes/push.js";
import { wholeNumber } from "./querySchemas.js";
import { sendShared } from "./sharedAnswers.js";

const MAX_UNANSWERED = 50_000;
const LONGEST_WAIT_SECONDS = 25;

const cursorSchema = v.nullish(text(200, "Give the cursor as text."));

const pushSchema = v.object({
  cursor: cursorSchema,
  sentAt: v.nullish(timeSchema),
  leftBy: v.nullish(idSchema),
  changes: listOf(
    v.unknown(),
    MAX_CHANGES_PER_REQUEST,
    "Give a list of changes.",
    `Send at most ${MAX_CHANGES_PER_REQUEST} changes at a time.`,
  ),
});

const pullSchema = v.object({
  since: cursorSchema,
  commit: cursorSchema,
  upload: cursorSchema,
  packed: v.optional(v.boolean("Give true or false.")),
  wait: v.optional(wholeNumber(0, LONGEST_WAIT_SECONDS)),
  unanswered: v.optional(
    listOf(idSchema, MAX_UNANSWERED, "Give a list of ids.", `Name at most ${MAX_UNANSWERED} changes.`),
    [],
  ),
});

export async function push(req, res) {
  const batch = { ...parse(pushSchema, req.body), isApp: isApp(req) };
  res.json(await pushBatch(req.app.locals.services, res.locals.caller, batch));
}

async function answerPull(req, res, fields) {
  function onHeld(release) {
    res.locals.endTurn();
    res.once("close", release);
  }
  const request = { ...parse(pullSchema, fields), isApp: isApp(req), onHeld };
  const { answer, page, packed } = await pull(req.app.locals.services, res.locals.caller, request);
  if (page) return sendShared(req, res, page, answer);
  if (!packed) return void res.json(answer);
  const lists = Object.entries(packed).flatMap(([list, pieces], at) => [`${at ? "," : ""}"${list}":`, ...pieces]);
  const pieces = [JSON.stringify(answer).slice(0, -1), ',"packed":{', ...lists, "}}"];
  res.type("json").send(Buffer.concat(pieces.map((piece) => Buffer.from(piece))));
}

export const pullByBody = (req, res) => answerPull(req, res, req.body);

export function pullByQuery(req, res) {
  const { packed, unanswered } = req.query;
  return answerPull(req, res, {
    ...req.query,
    packed: packed === "true",
    unanswered: unanswered ? String(unanswered).split(",") : [],
  });
}

/** The controller of a route that makes one change of a kind. */
export const oneChange = (kind) => async (req, res) => {
  const { status, row } = await applyOne(req.app.locals.services, res.locals.member, {
    ...req.body,
    ...req.params,
    kind,
  });
  res.status(status).json(row);
};
