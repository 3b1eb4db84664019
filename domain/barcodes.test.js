import fc from "fast-check";
import { bestPayload, lostItsSeparators, readBarcode } from "./barcodes.js";
import { catalogQuery } from "./catalog.js";

const label = (format, ...fields) => `[)>\x1e${[format, ...fields].join("\x1d")}\x1e\x04`;
const NIIN = { niin: "012345678" };

test.each([
  ["an NSN", "5120012345678", NIIN],
  ["a dashed NSN", " 5120-01-234-5678 ", NIIN],
  ["a NIIN", "01-234-5678", NIIN],
  ["a shipping label's unit and price line", "S9IEA00012A00000150", null],
  ["a padded quantity line", "SMSEA00012A  0000150", null],
  ["a document number", "W11TST61230002", null],
  ["a document number of the Navy", "N0010461230002", null],
  ["a package label", label("06", "N5120012345678", "17V1TEST", "1P55-1", "7Q12EA", "1TLOT7"), NIIN],
  ["a release document", label("06", "12SN0010461230002", "N5120012345678", "VSMS", "2RA"), NIIN],
  ["a part's mark", label("06", "17V1TEST", "1P55-1", "S4471-B"), { serial: "4471-B" }],
  ["a CAGE code joined to a serial", label("06", "18S1TEST4471"), { serial: "4471" }],
  ["text elements", label("12", "CAG 1TEST", "SER 4471"), { serial: "4471" }],
  ["the interim format", label("DD", "MFR 1TEST", "SER 88A1"), { serial: "88A1" }],
  ["GS1 elements", label("05", "70015120012345678", "214471"), { ...NIIN, serial: "4471" }],
  ["a second record", `[)>\x1e06\x1d1TLOT\x1e12\x1dSER 9\x1e\x04`, { serial: "9" }],
  ["typed stand-ins", "]d1[)><RS>06<GS>N5120012345678{GS}S77<RS><EOT>", { ...NIIN, serial: "77" }],
  ["a label with neither", label("06", "17V1TEST", "1TLOT7"), null],
  ["fields run together", "[)>06N512001234567817V1TEST", null],
])("%s", (_, payload, reading) => expect(readBarcode(payload)).toEqual(reading));

test("a scanner that drops separators is told from a label that names nothing", () => {
  expect(lostItsSeparators("[)>0617V1TESTS4471")).toBe(true);
  expect(lostItsSeparators(label("06", "1TLOT7"))).toBe(false);
});

test("of several barcodes in view, the one that names something is used", () => {
  expect(bestPayload(["W11TST61230002", "5120012345678"])).toBe("5120012345678");
});

test("any payload gives a well-formed reading or none", () => {
  const pieces = ["[)>", "\x1e", "\x1d", "\x04", "06", "12", "05", "N", "S", "18S", "SER ", "512001234", "-", " "];
  const piece = fc.oneof(fc.constantFrom(...pieces, "constructor"), fc.string({ unit: "binary", maxLength: 4 }));
  const payloads = fc.tuple(fc.constantFrom("", "[)>\x1e06\x1d"), fc.array(piece), fc.constantFrom(1, 1, 500));
  const property = fc.property(payloads, ([start, parts, times]) => {
    const payload = start + parts.join("").repeat(times);
    const { niin = "000000000", serial = "1" } = readBarcode(payload) ?? {};
    expect(niin).toMatch(/^\d{9}$/);
    expect(serial).toMatch(/^\S/);
    expect(catalogQuery(payload)?.prefix ?? "000").toMatch(/^\d{3,9}$/);
  });
  fc.assert(property, { seed: 5, numRuns: 2000 });
});
