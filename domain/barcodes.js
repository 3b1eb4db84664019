import { readLabelCode } from "./labelCodes.js";
import { niinOf } from "./stockNumber.js";

export const GROUP_SEPARATOR = "\x1d";
export const RECORD_SEPARATOR = "\x1e";
/** The most that any of the symbols on a label holds. */
export const MAX_PAYLOAD = 4000;

// A scanner may put its symbology's code, such as ]d1, before the ISO 15434 envelope.
const ENVELOPE = /^\s*(?:\]\w\w)?\[\)>/;
// What scanners type in place of the control characters.
const TYPED_GROUP = /[<{[]GS[>}\]]|[␝↔]/g;
const TYPED_RECORD = /[<{[](?:RS|EOT)[>}\]]|[␞␄▲♦]/g;
const END_OF_TRANSMISSION = "\x04";

const TEXT_ELEMENTS = { niin: /^NSN (.+)/, serial: /^(?:(?:SER|SEQ|UCN) |US[NT] .{5})(.+)/ };

/** The fields of each format of MIL-STD-129 and MIL-STD-130. Some put a five-character CAGE code before the serial. */
const FORMATS = new Map([
  ["05", { niin: /^7001(.+)/, serial: /^21(.+)/ }],
  ["06", { niin: /^N(\d{13}|\d{9}$|[\d-]{16})/, serial: /^(?:S|18S.{5})(.+)/ }],
  ["12", TEXT_ELEMENTS],
  ["DD", TEXT_ELEMENTS],
]);

const withControls = (payload) =>
  payload
    .replace(TYPED_GROUP, GROUP_SEPARATOR)
    .replace(TYPED_RECORD, RECORD_SEPARATOR)
    .replaceAll(END_OF_TRANSMISSION, RECORD_SEPARATOR);

export const isLabelData = (payload) => ENVELOPE.test(payload);

/** Without its separators a label's fields run together, and any reading of them would be a guess. */
export const lostItsSeparators = (payload) => isLabelData(payload) && !withControls(payload).includes(GROUP_SEPARATOR);

function readEnvelope(payload) {
  const reading = {};
  for (const record of withControls(payload).replace(ENVELOPE, "").split(RECORD_SEPARATOR)) {
    const [format, ...fields] = record.split(GROUP_SEPARATOR).map((field) => field.trim());
    for (const [name, pattern] of Object.entries(FORMATS.get(format) ?? {})) {
      const written = fields.map((field) => field.match(pattern)?.[1].trim()).find(Boolean);
      const value = name === "niin" && written ? niinOf(written) : written;
      if (value) reading[name] ??= value;
    }
  }
  return reading;
}

// A scanner may add its symbology's code, such as ]C1, or leave on the stars that start and stop Code 39.
const SCANNER_MARKS = /^\][a-z][\da-z](.+)$|^\*(.+)\*$/i;
const CAPTIONED =
  /^(?:(nsn|niin)|(s\/?n|ser(?:ial)?)|p\/?n|bin)(?: (?:no|number))?[\s:#.]+((?:[a-z]{1,3} )?[^\s\d]*\d.*)$/i;

export function withoutScannerMarks(payload) {
  const [, afterCode, betweenStars] = payload.trim().match(SCANNER_MARKS) ?? [];
  return afterCode || betweenStars ? withoutScannerMarks(afterCode ?? betweenStars) : payload.trim();
}

/** Text as it is copied from a tag, such as `S/N 4471`: the `number`, and `of` "niin", "serial" or "other" if it says. */
export function readCaption(payload) {
  const written = withoutScannerMarks(payload);
  const [, niin, serial, number] = written.match(CAPTIONED) ?? [];
  return number ? { number, of: niin ? "niin" : serial ? "serial" : "other" } : { number: written };
}

function readPlainText(payload) {
  const { number, of = "niin" } = readCaption(payload);
  return of === "serial" ? { serial: number } : { niin: of === "niin" && niinOf(number) };
}

/** What a scanned or typed payload names: `{niin}`, `{serial}`, both, or null. */
export function readBarcode(payload) {
  if (payload.length > MAX_PAYLOAD) return null;
  const reading = isLabelData(payload) ? readEnvelope(payload) : readPlainText(payload);
  return reading.niin || reading.serial ? reading : null;
}

/** A label carries several barcodes. Of those that a camera sees at once, this is the one to use. */
export const bestPayload = (payloads) => payloads.find(readLabelCode) ?? payloads.find(readBarcode) ?? payloads[0];
