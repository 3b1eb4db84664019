import fc from "fast-check";
import { v7 as uuid } from "uuid";
import { DUE_REASONS } from "#domain/dueDates.js";
import { CATEGORIES, isLent, isSerialized, SERIAL_STATUSES } from "#domain/items.js";
import { change, issue, receive } from "./changes.js";

const AWKWARD = [
  "=1+1",
  "'=1",
  "''",
  "-",
  "N/A",
  "Total",
  "Each",
  "1,000",
  "007",
  ...["3-4", "1/2", "MAR-1", "1.10", "12:30", "50%", "(5)", "TRUE", "1 A", "123456789012345678", "#N/A"],
  "1.2E+11",
  '"',
  '="1"',
  "a\r\nb",
  "a\rb\n;",
];
const anyText = (maxLength) =>
  fc.oneof(
    fc.constantFrom(...AWKWARD),
    fc.string({ unit: "grapheme", maxLength: maxLength / 4 }),
    fc.string({ maxLength }),
  );
const filledText = (maxLength) => anyText(maxLength).filter((text) => text.trim() && text.length <= maxLength / 2);
const anyQuantity = fc.oneof(fc.nat(3000), fc.nat(999_999_999_000)).map((thousandths) => thousandths / 1000);

const anyDue = {
  dueOn: fc.constantFrom(null, "2020-02-03", "2031-12-31"),
  dueFor: fc.constantFrom(null, ...DUE_REASONS),
};
const anyCustody = {
  holder: fc.option(filledText(40), { freq: 2 }),
  dueAt: fc.constantFrom(null, "2027-03-04T12:00:00Z"),
};

const anySerial = fc.record({
  ...anyDue,
  ...anyCustody,
  serialNumber: filledText(40),
  status: fc.constantFrom(...SERIAL_STATUSES),
  condition: anyText(40),
  notes: anyText(80),
});

const anyItem = fc.record({
  ...anyDue,
  nomenclature: filledText(80),
  unitOfIssue: filledText(12),
  category: fc.constantFrom(...CATEGORIES),
  niin: fc.option(fc.stringMatching(/^\d{9}$/)),
  fsc: fc.constantFrom(null, "0510", "5120"),
  shopName: anyText(40),
  stockTo: fc.option(anyQuantity),
  away: fc.array(fc.record({ ...anyCustody, status: fc.constantFrom("issued", "unserviceable", "lost") }), {
    maxLength: 3,
  }),
  partNumber: anyText(40),
  location: anyText(40),
  notes: anyText(80),
  quantity: anyQuantity,
  minLevel: anyQuantity,
  serials: fc.array(anySerial, { maxLength: 4 }),
  lots: fc.array(fc.record({ lot: filledText(40), dueOn: anyDue.dueOn }), { maxLength: 2 }),
});

/** Lends one tool or serial, reports it lost or broken, or both. */
function takeAway(item, serial, { status, holder, dueAt }) {
  const loan =
    holder || status === "issued" ? issue(item, serial ?? 1, { toFrom: holder ?? "Test mechanic", dueAt }) : null;
  if (status === "issued") return [loan];
  const source = loan ? { loanId: loan.clientId } : { itemId: item.id, serialId: serial?.id };
  const report = change("incident.report", {
    ...source,
    cause: status === "lost" ? "lost" : "broken",
    note: "Test note",
  });
  return loan ? [loan, report] : [report];
}

function changesOf({ serials, lots, away, quantity, ...fields }, sectionId) {
  const item = { id: uuid(), sectionId, ...fields, fsc: fields.niin && fields.fsc };
  if (!isLent(item))
    return [change("item.create", { ...item, quantity }), ...lots.map((lot) => receive(item, 2.5, lot))];
  if (!isSerialized(item)) {
    const creation = change("item.create", { ...item, quantity: Math.floor(quantity) });
    return [creation, ...away.flatMap((custody) => takeAway(item, null, custody))];
  }
  const ofSerial = ({ status, holder, dueAt, ...given }) => {
    const serial = { id: uuid(), itemId: item.id, ...given };
    if (status === "on_hand" || status === "turned_in") return change("serial.create", { ...serial, status });
    return [change("serial.create", serial), ...takeAway(item, serial, { status, holder, dueAt })];
  };
  return [change("item.create", item), ...serials.flatMap(ofSerial)];
}

/** Fills a unit's first section with items, some of them twice, whose text a spreadsheet or a reader could mistake. */
export async function stockAwkwardItems({ services }, unit, count) {
  const items = fc.sample(anyItem, { seed: 6, numRuns: count });
  const changes = [...items, ...items.slice(0, 30)].flatMap((item) => changesOf(item, unit.sections.a.id));
  await services.writer.apply(unit.admin.member, changes);
}
