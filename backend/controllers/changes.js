import * as v from "valibot";
import { MAX_CHANGES_PER_REQUEST } from "#domain/changes/index.js";
import { listOf } from "#domain/lists.js";
import { parse } from "#domain/parse.js";
import { idSchema, text, timeSchema } from "#domain/text.js";
import { isApp } from "../middleware/protocol.js";
import { applyOne } from "../services/changes/applyOne.js";
import * as exchange from "../services/changes/exchange.js";
import { answering } from "./answering.js";

const MAX_UNANSWERED = 50_000;

const cursorSchema = v.nullish(text(100, "Give the cursor as text."));

const pushSchema = v.object({
  cursor: cursorSchema,
  sentAt: v.nullish(timeSchema),
  changes: listOf(
    v.unknown(),
    MAX_CHANGES_PER_REQUEST,
    "Give a list of changes.",
    `Send at most ${MAX_CHANGES_PER_REQUEST} changes at a time.`,
  ),
});

const pullSchema = v.object({
  since: cursorSchema,
  unanswered: v.optional(
    listOf(idSchema, MAX_UNANSWERED, "Give a list of ids.", `Name at most ${MAX_UNANSWERED} changes.`),
    [],
  ),
});

export async function push(req, res) {
  const batch = { ...parse(pushSchema, req.body), isApp: isApp(req) };
  res.json(await exchange.push(req.app.locals.services, res.locals.member, batch));
}

export const pullByBody = answering(200, ({ services, caller, body }) =>
  exchange.pull(services, caller, parse(pullSchema, body)),
);

export const pullByQuery = answering(200, ({ services, caller, query }) => {
  const unanswered = query.unanswered ? String(query.unanswered).split(",") : [];
  return exchange.pull(services, caller, parse(pullSchema, { since: query.since, unanswered }));
});

/** The controller of a route that makes one change of a kind. */
export const oneChange = (kind) => async (req, res) => {
  const { status, row } = await applyOne(req.app.locals.services, res.locals.member, {
    ...req.body,
    ...req.params,
    kind,
  });
  res.status(status).json(row);
};
