import fc from "fast-check";
import { fieldsOfKind } from "#domain/changes/index.js";
import { issue } from "./changes.js";
import { jpeg } from "./images.js";
import { addPhoto } from "./installation.js";
import { PASSWORD } from "./unit.js";

const ODD_VALUES = [
  ...[null, true, 0, -1, 0.0001, 1e9, 2 ** 53, 1e308, [], {}, [[]], [null], { length: 1e9 }, { toString: 1 }],
  ...["", " ", "\0", "\ud800", "é", "🔧".repeat(30), "İ".repeat(60), "ß".repeat(12), "ﷺ".repeat(60), "x".repeat(5000)],
  ...["'", "\\", "?", "%", "..", "__proto__", "constructor", "=1+1", "-1", "1e3", "9".repeat(15), "9".repeat(400)],
  ...["0000-00-00", "2027-02-30T25:00Z", "9999-12-31T23:59:59-23:59", "999999999999999.999999999999999", "a.0.0.0"],
  ...[1, null, {}].map((wrong) => Array(2000).fill(wrong)),
];
const ODD_HEADERS = [
  { "Content-Type": "application/json; charset=klingon" },
  { "Content-Type": "multipart/form-data" },
  { "Content-Type": "multipart/form-data; boundary=x" },
  { "Content-Encoding": "gzip" },
  { "Content-Encoding": "unknown" },
  { "X-Forwarded-For": "z".repeat(400) },
  { Authorization: "Bearer a.b.c" },
];
const ODD_BODIES = ["", "{", "null", '"text"', '{"__proto__":{"a":1}}', "[".repeat(20_000) + "]".repeat(20_000)];
export const OTHER_NAMES =
  `id serialId status expected undoes replaces occurredAt since cursor unanswered changes clientId q low
  from to user item after limit page updatedSince tz size columns transactionId niin partNumber notes location minLevel
  condition displayName`.split(/\s+/);

/** Values that some route would take, by their field's name, so that a bad field is met behind good ones. */
export async function plausibleFields(unit) {
  const { admin, viewer, organization, sections } = unit;
  const item = await unit.addItem({ quantity: 1000 });
  const meter = await unit.addSerialized(["M-1"]);
  const refused = issue(item, 5000);
  await admin.post("/transactions", refused).expect(409);
  const photo = await addPhoto(admin, item);
  const fields = {
    ...{ email: viewer.user.email, password: PASSWORD, token: "unknown", joinCode: organization.joinCode },
    ...{ orgId: organization.id, name: "Other", unitCode: "TEST", role: "lead", sectionIds: [sections.a.id] },
    ...{ sectionId: sections.a.id, section: sections.a.id, nomenclature: "NUT", category: "bench_stock" },
    ...{ unitOfIssue: "EA", type: "issue", quantity: 1, toFrom: "Test mechanic", jobRef: "WO-1", note: "Counted" },
    ...{
      serialNumber: "M-2",
      itemId: item.id,
      toSectionId: sections.b.id,
      photoId: photo.id,
      reviewId: refused.clientId,
    },
  };
  const ids = [item, meter, meter.serials[0], photo, organization, viewer.member, sections.b].map(({ id }) => id);
  const files = [await jpeg(), Buffer.from("nomenclature,ui,qty\nNUT,EA,4\n")];
  return { fields, ids: [...ids, refused.clientId], files, meter };
}

const asText = (value) => (typeof value === "string" ? value.toWellFormed() : JSON.stringify(value));
const mapValues = (object, map) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, map(value)]));
const usually = (usual, rare) => fc.oneof({ arbitrary: usual, weight: 5 }, { arbitrary: rare, weight: 1 });

const oddValue = usually(
  fc.constantFrom(...ODD_VALUES),
  fc.oneof(fc.string({ unit: "binary" }), fc.jsonValue({ maxDepth: 3 })),
);

function pathParams(path, good, anyId) {
  const oddSegment = fc.oneof(
    fc.constantFrom("%", "%ff", "%00"),
    oddValue.map((value) => `-${encodeURIComponent(asText(value))}`),
  );
  const segment = (name) => usually(good[name] ? fc.constant(good[name]) : anyId, oddSegment);
  return fc.record(Object.fromEntries([...path.matchAll(/:(\w+)/g)].map(([, name]) => [name, segment(name)])));
}

function forms({ itemId, sectionId }, badFields, files) {
  const wholeFile = fc.constantFrom(...files);
  return fc.record({
    fields: badFields.map((bad) => mapValues({ itemId, sectionId, commit: "true", ...bad }, asText)),
    file: fc.oneof(
      wholeFile,
      fc.tuple(wholeFile, fc.nat(400)).map(([file, length]) => file.subarray(0, length)),
      fc.uint8Array().map(Buffer.from),
    ),
    fileName: fc.constantFrom("a.jpg", "a.csv", "a.xlsx", "../é"),
  });
}

/** Requests to a route with a few bad fields among good ones, and now and then a bad path, header, body or file. */
export function badRequests({ fields, ids, files, meter }, { path, kind }) {
  const ofSerial = /serial/.test(kind ?? path) && { itemId: meter.id, serialId: meter.serials[0].id };
  const good = { ...fields, ...ofSerial };
  const anyId = fc.constantFrom(...ids);
  const names = kind ? [...fieldsOfKind(kind), "refusedAs", "resent"] : [...Object.keys(fields), ...OTHER_NAMES];
  const anyName = fc.constantFrom(...names);
  const badFields = fc.dictionary(anyName, usually(oddValue, anyId), {
    minKeys: 1,
    maxKeys: kind ? 2 : 6,
    size: "max",
  });
  const spoiled = fc
    .tuple(fc.uuid({ version: 4 }), badFields)
    .map(([clientId, bad]) => ({ ...good, kind, clientId, ...bad }));
  const batch = fc.record({ changes: fc.array(usually(spoiled, oddValue), { maxLength: 5 }) });

  return fc.record({
    params: pathParams(path, good, anyId),
    query: usually(
      badFields.map((bad) => String(new URLSearchParams(mapValues(bad, asText))).slice(0, 8000)),
      anyName.chain((name) => fc.constantFrom(`${name}=a&${name}=b`, `${name}[a]=b`, `${name}=%`)),
    ),
    headers: usually(fc.constant({}), fc.constantFrom(...ODD_HEADERS)),
    body: usually(
      (kind ? batch : spoiled).map((json) => JSON.stringify(json)),
      fc.oneof(fc.constantFrom(...ODD_BODIES), oddValue.map(asText)),
    ),
    form: /photos$|imports/.test(path)
      ? usually(forms(good, badFields, files), fc.constant(null))
      : usually(fc.constant(null), forms(good, badFields, files)),
  });
}
