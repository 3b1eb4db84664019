/** Where a server explains itself to a new device. */
export const FIRST_TIME_PATH = "/start";
const BEFORE_TRUST = `${FIRST_TIME_PATH}?https`;

/**
 * What a server's QR code holds. A device that has yet to trust the server's own authority can open only plain HTTP,
 * on the same port, so that address is marked as standing for an HTTPS one.
 */
export function firstTimeUrl(address, { hasOwnAuthority }) {
  return hasOwnAuthority ? plainTwinOf(address) + BEFORE_TRUST : address + FIRST_TIME_PATH;
}

/** The same host and port as an https:// origin, without the encryption. */
export const plainTwinOf = (origin) => origin.replace(/^https/, "http") + (/:\d+$/.test(origin) ? "" : ":443");

/** The same host and port as an http:// origin, encrypted. */
export const secureTwinOf = (origin) =>
  (origin.replace(/^http/, "https") + (/:\d+$/.test(origin) ? "" : ":80")).replace(/:443$/, "");

/** The server's address in what `firstTimeUrl` made, or null for any other code. */
export function addressInCode(payload) {
  const [, origin, rest] = /^(https?:\/\/[^/?#@\s]+)(\/\S*)$/.exec(payload) ?? [];
  if (rest === FIRST_TIME_PATH) return origin;
  return rest === BEFORE_TRUST && origin.startsWith("http:") ? secureTwinOf(origin) : null;
}
