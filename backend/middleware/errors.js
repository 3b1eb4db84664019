import { Refusal } from "#domain/errors.js";
import { outageOf } from "../database/engine.js";

function refusalFor(error) {
  if (error instanceof Refusal) return error;
  if (error.status === 413) return new Refusal("too_large");
  if (error.status === 404) return new Refusal("not_found");
  if (error.status >= 400 && error.status < 500) return new Refusal("malformed");
  return outageOf(error) ?? new Refusal("server_error");
}

export function answerUnknownRoute() {
  throw new Refusal("not_found", { message: "There is no such route." });
}

export function answerError(error, req, res, _next) {
  const refusal = refusalFor(error);
  // The path leaves out the query, where a link's token would be.
  if (refusal.status >= 500) req.app.locals.services.log.error({ err: error, path: req.path }, "a request failed");
  if (res.headersSent) return void res.destroy();
  if (refusal.retryAfter) res.set("Retry-After", String(refusal.retryAfter));
  res.status(refusal.status).json(refusal);
}
