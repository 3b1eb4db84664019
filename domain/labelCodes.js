/**
 * The code on one of our own labels: BS, a letter for the kind of record, the last 8 digits of the organization's id,
 * and the record's id. It has only letters and digits, which a handheld scanner types alike on any keyboard.
 *
 * A lot's has its item's id and then the last 8 digits of its own, so it finds the item after the lot has run out.
 */
const LETTERS = { item: "I", serial: "S", bin: "B", person: "P", lot: "L" };
export const CODE_PATTERN = "BS(?:[ISBP][\\dA-F]{40}|L[\\dA-F]{48})";
const CODE = new RegExp(`^${CODE_PATTERN}$`);
const PARTS = /BS(.)(.{8})(.{8})(.{4})(.{4})(.{4})(.{12})(.*)/;

const markOf = (id) => id.slice(-8).toUpperCase();

export const labelCode = (orgId, kind, id, lotId = "") =>
  `BS${LETTERS[kind]}${markOf(orgId)}${id.replaceAll("-", "").toUpperCase()}${markOf(lotId)}`;

/** `{kind, id, mark, lotMark}`, or null for anything that is not one of our labels. Caps Lock makes no difference. */
export function readLabelCode(payload) {
  const code = payload.toUpperCase();
  if (!CODE.test(code)) return null;
  const [, letter, mark, ...parts] = code.match(PARTS);
  const lotMark = parts.pop();
  const kind = Object.keys(LETTERS).find((name) => LETTERS[name] === letter);
  return { kind, id: parts.join("-").toLowerCase(), mark, lotMark };
}

export const isLabelOf = (orgId, label) => label.mark === markOf(orgId);

export const lotOnLabel = (lots, label) => lots.find(({ id }) => markOf(id) === label.lotMark);
