import { Refusal } from "./errors.js";

/** Rises with each release whose records, kinds of change or fields differ. Release 0.1.0 names none, and counts as 1. */
export const PROTOCOL = 3;
export const PROTOCOL_HEADER = "Benchstock-Protocol";

/** Throws unless the two sides speak alike. The refusal says which of them to update. */
export function requireSameProtocol({ app = PROTOCOL, server = PROTOCOL }) {
  if (app !== server) throw new Refusal(app < server ? "app_outdated" : "server_outdated");
}
