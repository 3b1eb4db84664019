import { labelCode } from "@benchstock/domain/labelCodes.js";
import { backendForFile } from "../../../../backend/tests/support/backend.js";
import { change } from "../../../../backend/tests/support/changes.js";
import { newUnit } from "../../../../backend/tests/support/unit.js";
import { openPhone } from "../../../../simulation/phone.js";
import { binIdOf } from "../bins.js";
import { lookUp, searchItems } from "../lookup.js";

const STOCK = {
  packing: { nomenclature: "PACKING,PREFORMED", partNumber: "M83248/1-012" },
  filter: { nomenclature: "FILTER,AIR", partNumber: "AF 25550", location: "A-10" },
  halfInch: { nomenclature: 'WRENCH, 1/2" DRIVE', location: "A-2" },
  twelve: { nomenclature: "WRENCH, 12MM DRIVE", location: "12" },
  key: { nomenclature: "CLÉ" },
  strap: { nomenclature: "STRAP,TIEDOWN", shopName: "Zip tie", notes: "Borrowed for the generator’s socket" },
  bin2: { nomenclature: "OIL,TEST Z", location: "POL-2" },
  bin20: { nomenclature: "OIL,TEST A", location: "POL-20" },
  bin29: { nomenclature: "OIL,TEST B", location: "POL-29" },
  socket10: { nomenclature: "SOCKET 10MM" },
  socket8: { nomenclature: "SOCKET 8MM" },
  adapter: { nomenclature: "ADAPTER,SOCKET" },
  screwdriver: { nomenclature: "SCREWDRIVER", niin: "5120-00-001-3733" },
  pliers: { nomenclature: "PLIERS", niin: "012345678" },
  invented: { nomenclature: "INVENTED", niin: "512000001" },
  ring: { nomenclature: "O-RING" },
  iron: { nomenclature: "IRON,SOLDERING" },
  battery: { nomenclature: "BATTERY,DRY" },
};

const backend = backendForFile();
const stock = {};
let unit, phone;

beforeAll(async () => {
  unit = await newUnit(backend);
  for (const [name, fields] of Object.entries(STOCK)) stock[name] = await unit.addItem(fields);
  stock.radio = await unit.addSerialized(["RT-1003", "RT-10030", "RT 2"], { nomenclature: "RADIO SET" });
  phone = openPhone({ server: backend.url, person: unit.lead });
  await phone.syncOnce();
});

const namesOf = (items) => items.map(({ id }) => Object.keys(stock).find((name) => stock[name].id === id));
const SIDES = {
  device: async (query) => searchItems(phone.view(), { query }),
  server: async (q) => (await unit.viewer.get("/items").query({ q }).expect(200)).body,
};

describe.each(Object.entries(SIDES))("a search on the %s", (_, search) => {
  test.each([
    ["M832481012", "packing"],
    ["M83248-1-012", "packing"],
    ["m83248/1-012", "packing"],
    ["P/N M83248 1 012", "packing"],
    ["AF25550", "filter"],
    ["AF-25550", "filter"],
    ["1/2” drive", "halfInch"],
    ["cle", "key"],
    ["generator's", "strap"],
    ["zip tie", "strap"],
    ["POL-2", "bin2 bin20 bin29"],
    ["pol 2", "bin2 bin20 bin29"],
    ["socket", "socket8 socket10 adapter strap"],
    ["5120-00-001", "screwdriver"],
    ["5120-00-001-373", "screwdriver"],
    ["512000001373", "screwdriver"],
    ["NSN 5120-00-001-3733", "screwdriver"],
    ["5120 00 001 3733", "screwdriver"],
    ["3733", "screwdriver"],
    ["S/N RT-1003", "radio"],
    ["RT1003", "radio"],
    ["radio 1003", "radio"],
    ["]C15120012345678", "pliers"],
    ["*5120012345678*", "pliers"],
    ["o ring", "ring iron"],
    ["M832481013", ""],
    ["5120-00-002", ""],
    ["xylophone", ""],
  ])("%s finds: %s", async (typed, names) => {
    const { items, near = false } = await search(typed);
    expect([namesOf(items).join(" "), near]).toEqual([names, false]);
  });

  test.each([
    ["wrenches", "halfInch twelve"],
    ["wrnch", "halfInch twelve"],
    ["wernches 12mm", "twelve"],
    ["batteries", "battery"],
    ["screwdirv", "screwdriver"],
  ])("%s nearly finds: %s", async (typed, names) => {
    const { items, near } = await search(typed);
    expect([namesOf(items).join(" "), near]).toEqual([names, true]);
  });
});

describe("a scan", () => {
  const targetOf = (typed) => lookUp(phone.view(), typed).target;
  const serialOf = (number) => ({
    itemId: stock.radio.id,
    serialId: stock.radio.serials.find(({ serialNumber }) => serialNumber === number).id,
  });

  test.each([
    ["NSN 5120-00-001-3733", "screwdriver"],
    ["]C15120012345678", "pliers"],
    ["*5120012345678*", "pliers"],
    ["]A0*AF25550*", "filter"],
    ["M832481012", "packing"],
  ])("of %s opens the %s", (typed, name) => expect(targetOf(typed)).toEqual({ itemId: stock[name].id }));

  test.each([
    ["S/N RT-1003", "RT-1003"],
    ["RT1003", "RT-1003"],
    ["rt-2", "RT 2"],
  ])("of %s opens serial %s", (typed, number) => expect(targetOf(typed)).toEqual(serialOf(number)));

  test.each(["5120-00-001", "5120-00-001-373", "wrnch", "S/N 012345678", "RT-100"])("of %s opens nothing", (typed) => {
    expect(targetOf(typed)).toBeNull();
    expect(lookUp(phone.view(), typed).reading.niin).toBeFalsy();
  });

  test("of our own label opens its record, with Caps Lock on too, and only in its organization", async () => {
    const codeOf = (kind, id) => labelCode(unit.organization.id, kind, id);
    expect(targetOf(codeOf("item", stock.key.id).toLowerCase())).toEqual({ itemId: stock.key.id });
    expect(targetOf(`]Q1${codeOf("serial", serialOf("RT 2").serialId)}`)).toEqual(serialOf("RT 2"));
    expect(namesOf(lookUp(phone.view(), codeOf("bin", binIdOf(stock.bin2))).items)).toEqual(["bin2"]);

    // Ids come from devices, so another organization may use the same one.
    const other = await newUnit(backend, "Other test unit");
    await other.addItem({ id: stock.key.id });
    const found = lookUp(phone.view(), labelCode(other.organization.id, "item", stock.key.id));
    expect(found).toMatchObject({ label: { isOurs: false }, items: [], serials: [], target: null });
  });
});

test("a person's label follows them through a merge", async () => {
  for (const name of ["SGT Example", "SPC Example"]) await phone.submit(change("person.create", { name }));
  const [kept, printed] = phone.view().people();
  await phone.submit(change("person.merge", { personId: printed.id, intoId: kept.id }));
  await phone.syncOnce();
  expect(lookUp(phone.view(), labelCode(unit.organization.id, "person", printed.id)).person.id).toBe(kept.id);
});

test("a whole NSN sets the supply class, which goes when the NIIN changes", async () => {
  const { id, fsc } = await unit.addItem({ niin: "5310-01-999-0001" });
  const classAfter = async (fields) => (await unit.admin.patch(`/items/${id}`, fields).expect(200)).body.fsc;
  expect([fsc, await classAfter({ niin: "019990001" }), await classAfter({ niin: "019990002" })]).toEqual([
    "5310",
    "5310",
    null,
  ]);
  expect(await classAfter({ niin: "5306019990002" })).toBe("5306");
  await unit.admin.delete(`/items/${id}`).expect(204);
});

test("the start of an NSN is not saved as a NIIN", async () => {
  const { body } = await unit.admin.patch(`/items/${stock.key.id}`, { niin: "5120-00-001" }).expect(422);
  expect(JSON.stringify(body)).toContain("9 digits");
});

test("the list goes by bin when asked, with unplaced items last", () => {
  const bins = phone
    .view()
    .findItems({ byBin: true })
    .map(({ location }) => location);
  expect(bins.slice(0, 7)).toEqual(["12", "A-2", "A-10", "POL-2", "POL-20", "POL-29", ""]);
});

test("a search that names a bin finds that bin alone", () => {
  const binsFound = (query) => searchItems(phone.view(), { query }).items.map(({ location }) => location);
  expect(binsFound("Bin POL-2")).toEqual(["POL-2"]);
  expect(binsFound("bin POL")).toEqual(expect.arrayContaining(["POL-2", "POL-20", "POL-29"]));
});

test("a queued edit is found by its new words, and no longer by its old", async () => {
  const offline = openPhone({ server: backend.url, person: unit.lead });
  await offline.syncOnce();
  await offline.submit(change("item.update", { itemId: stock.strap.id, notes: "For the compressor" }));
  const found = (query) => namesOf(offline.view().findItems({ query }));
  expect([found("compressor"), found("generator")]).toEqual([["strap"], []]);
});

test("filters that are off share the whole list, and a choice of no section lists nothing", () => {
  const { findItems } = phone.view();
  expect(findItems({ low: false, category: null, sectionIds: undefined })).toBe(findItems());
  expect(findItems()).toHaveLength(Object.keys(stock).length);
  expect(findItems({ sectionIds: [] })).toEqual([]);
});
