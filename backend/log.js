import pino from "pino";

// A database error also carries its statement, whose values may be a password's hash or a session's id.
const withoutValues = ({ name, code, message, stack }) => ({ type: name, code, message, stack });

/** Writes a line of JSON for each event. */
export const createLog = (destination) => pino({ serializers: { err: withoutValues } }, destination);
