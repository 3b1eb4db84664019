import { backendForFile } from "./support/backend.js";
import { issue, turnIn } from "./support/changes.js";
import { newUnit } from "./support/unit.js";

const backend = backendForFile();
let unit, wrench, fuse;

const get = async (route) => (await unit.viewer.get(route).expect(200)).body;
const names = async (query) => (await get(`/items?${query}`)).items.map(({ nomenclature }) => nomenclature).sort();

beforeAll(async () => {
  unit = await newUnit(backend);
  wrench = await unit.addItem({
    nomenclature: "WRENCH,TORQUE",
    category: "tool",
    niin: "012345678",
    quantity: 5,
    minLevel: 4,
    location: "T-01",
  });
  fuse = await unit.addItem({
    nomenclature: "FUSE 100%",
    partNumber: "F02-B",
    sectionId: unit.sections.b.id,
    quantity: 9,
  });
  await unit.addSerialized(["MM-101"]);
  await unit.admin.delete(`/items/${(await unit.addItem({ nomenclature: "GONE", minLevel: 1 })).id}`).expect(204);
  const on = (day) => ({ occurredAt: `2020-01-0${day}T00:00:00Z` });
  const changes = [issue(wrench, 1, on(2)), issue(wrench, 1, on(2)), turnIn(wrench, 1, on(3)), issue(wrench, 1, on(1))];
  await unit.maintainer.post("/changes", { changes }).expect(200);
});

test.each([
  ["q=torque+wrench", ["WRENCH,TORQUE"]],
  ["q=5120-01-234-5678", ["WRENCH,TORQUE"]],
  ["q=t01", ["WRENCH,TORQUE"]],
  ["q=f02-b", ["FUSE 100%"]],
  ["q=%25", ["FUSE 100%"]],
  ["q=multi+mm-101", ["MULTIMETER,DIGITAL"]],
  ["q=%2C", ["FUSE 100%", "MULTIMETER,DIGITAL", "WRENCH,TORQUE"]],
  ["low=true", ["WRENCH,TORQUE"]],
  ["category=tool&section=&low=", ["MULTIMETER,DIGITAL", "WRENCH,TORQUE"]],
  ["category=serialized", ["MULTIMETER,DIGITAL"]],
  ["updatedSince=2020-01-01", ["FUSE 100%", "GONE", "MULTIMETER,DIGITAL", "WRENCH,TORQUE"]],
  ["updatedSince=2999-01-01", []],
])("items?%s", async (query, expected) => expect(await names(query)).toEqual(expected));

test.each(["items", "transactions"])("pages of %s give every row once", async (list) => {
  const paged = [];
  for (let after = ""; after !== null;) {
    const page = await get(`/${list}?limit=1&after=${after}`);
    paged.push(...page[list]);
    after = page.next;
  }
  expect(paged).toEqual((await get(`/${list}`))[list]);
});

test("the log filters by when things happened, from inclusive and to exclusive", async () => {
  const days = async (query) =>
    (await get(`/transactions?${query}`)).transactions.map(({ occurredAt }) => occurredAt.slice(0, 10));
  expect(await days("from=2020-01-02T00:00:00Z&to=2020-01-03T00:00:00Z")).toEqual(["2020-01-02", "2020-01-02"]);
  expect(await days(`user=${unit.maintainer.user.id}&type=issue`)).toEqual(["2020-01-02", "2020-01-02", "2020-01-01"]);
  expect((await get(`/transactions?section=${unit.sections.b.id}`)).transactions).toMatchObject([{ itemId: fuse.id }]);
});

test("the log takes several sections at once", async () => {
  const { a, b } = unit.sections;
  expect(await get(`/transactions?section=${b.id},${a.id}`)).toMatchObject(await get("/transactions"));
  await unit.viewer.get(`/transactions?section=${a.id},`).expect(422);
});

test("the summary counts live items, by section if asked", async () => {
  expect(await get("/summary")).toMatchObject({
    byCategory: { tool: 1, bench_stock: 1, serialized: 1, pol: 0 },
    lowStock: 1,
  });
  expect(await get(`/summary?section=${unit.sections.b.id}`)).toMatchObject({
    byCategory: { tool: 0, bench_stock: 1 },
    lowStock: 0,
    recent: [{}],
  });
});

test.each([
  "items?limit=1001",
  "items?category=gold",
  "transactions?from=yesterday",
  "transactions?after=x",
  "changes?since=x",
])("%s is refused", async (route) =>
  expect((await unit.viewer.get(`/${route}`).expect(422)).body.code).toBe("invalid"),
);
