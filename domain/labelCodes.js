/**
 * The code on one of our own labels: BS, a letter for the kind of record, the last 8 digits of the organization's id,
 * and the record's id. It has only letters and digits, which a handheld scanner types alike on any keyboard.
 */
const LETTERS = { item: "I", serial: "S", bin: "B", person: "P" };
const CODE = /^BS([ISBP])([\dA-F]{8})([\dA-F]{8})([\dA-F]{4})([\dA-F]{4})([\dA-F]{4})([\dA-F]{12})$/;

const markOf = (orgId) => orgId.slice(-8).toUpperCase();

export const labelCode = (orgId, kind, id) =>
  `BS${LETTERS[kind]}${markOf(orgId)}${id.replaceAll("-", "").toUpperCase()}`;

/** `{kind, id, mark}`, or null for anything that is not one of our labels. Caps Lock makes no difference. */
export function readLabelCode(payload) {
  const [, letter, mark, ...parts] = payload.toUpperCase().match(CODE) ?? [];
  const kind = Object.keys(LETTERS).find((name) => LETTERS[name] === letter);
  return kind ? { kind, id: parts.join("-").toLowerCase(), mark } : null;
}

export const isLabelOf = (orgId, label) => label.mark === markOf(orgId);
