import { PROTOCOL, PROTOCOL_HEADER, requireSameProtocol } from "#domain/protocol.js";

const HEADER = PROTOCOL_HEADER.toLowerCase();

/** Whether the caller is our own app. An outside client names no version. */
export const isApp = (req) => HEADER in req.headers;

export function nameProtocol(_req, res, next) {
  res.setHeader(PROTOCOL_HEADER, PROTOCOL);
  next();
}

/** Keeps an app of another version from exchanging records. It can still sign in, and be told why. */
export function sameProtocol(req, _res, next) {
  if (isApp(req)) requireSameProtocol({ app: Number(req.headers[HEADER]) });
  next();
}
