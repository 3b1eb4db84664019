import Papa from "papaparse";
import { backendForFile } from "./support/backend.js";
import { adjust, issue, receive, turnIn } from "./support/changes.js";
import { apiAs, newUnit } from "./support/unit.js";

const backend = backendForFile();

async function exported(person, query = "") {
  const { text } = await person
    .get(`/transactions.csv?${query}`)
    .expect(200)
    .expect("Content-Type", /text\/csv/);
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

test("a row keeps its NIIN's zeros, its text as text, and its times in the reader's zone", async () => {
  const unit = await newUnit(backend);
  const item = await unit.addItem({ niin: "001234567", quantity: 10 });
  const fields = { toFrom: "=1+1", note: 'Said "ok",\nthen left' };
  const changes = [
    issue(item, 2.5, { ...fields, occurredAt: "2026-03-08T07:59:00Z" }),
    adjust(item, -1, { occurredAt: "2026-03-08T08:00:00Z" }),
  ];
  await unit.lead.post("/changes", { changes }).expect(200);
  const rows = await exported(unit.viewer, "to=2026-03-09&tz=America/Chicago");
  expect(rows).toMatchObject([
    {
      "Occurred (America/Chicago)": "2026-03-08 03:00:00",
      Type: "Adjust",
      Quantity: "-1",
      "Balance when recorded": "6.5",
    },
    { "Occurred (America/Chicago)": "2026-03-08 01:59:00", Type: "Issue", Quantity: "2.5", Unit: "EA" },
  ]);
  expect(rows[1]).toMatchObject({ NIIN: "00-123-4567", "To or from": "'=1+1", Note: fields.note, User: "Test lead" });
});

test("the changes add up to the stock, which a late entry does not hide", async () => {
  const unit = await newUnit(backend);
  const item = await unit.addItem({ partNumber: "P-1", quantity: 10 });
  const changes = [issue(item, 2), issue(item, 3, { occurredAt: "2026-01-01T00:00:00Z" })];
  await unit.lead.post("/changes", { changes }).expect(200);
  const rows = await exported(unit.viewer);
  expect(rows.reduce((sum, { Change }) => sum + Number(Change), 0)).toBe(5);
  expect(rows[0]).toMatchObject({ "Part number": "P-1", "Balance when recorded": "8", "On hand now": "5" });

  const meter = await unit.addSerialized(["S1"]);
  await unit.lead.post("/transactions", issue(meter, meter.serials[0])).expect(201);
  expect((await exported(unit.viewer))[0]).toMatchObject({ Serial: "S1", "Serial status": "Issued", Change: "-1" });
});

test("the log says what was undone, what came back unrecorded, and who corrected a refused change", async () => {
  const unit = await newUnit(backend);
  const tool = await unit.addItem({ category: "tool", quantity: 1 });
  const refused = issue(tool, 2);
  await unit.maintainer.post("/transactions", refused).expect(409);
  const corrected = issue(tool, 1, { replaces: refused.clientId });
  const undo = turnIn(tool, 1, { undoes: corrected.clientId, isUndo: true });
  await unit.lead.post("/changes", { changes: [corrected, undo, turnIn(tool, 1, { unrecorded: true })] }).expect(200);
  expect(await exported(unit.viewer)).toMatchObject([
    { Type: "Turn-in", Remark: "Unrecorded" },
    { Type: "Turn-in", Remark: "Undo" },
    { Type: "Issue", Remark: "Undone", User: "Test maintainer", "Corrected by": "Test lead" },
    { Type: "Receive", Remark: "", "Corrected by": "" },
  ]);
});

test("every matching row comes once, and none of another organization's", async () => {
  const [unit, other] = [await newUnit(backend), await newUnit(backend, "Other test unit")];
  const item = await unit.addItem();
  for (let batch = 0; batch < 3; batch++) {
    const changes = Array.from({ length: 400 }, () => receive(item, 1, { occurredAt: "2026-01-01T00:00:00Z" }));
    await unit.admin.post("/changes", { changes }).expect(200);
  }
  await unit.maintainer.post("/transactions", issue(item, 1)).expect(201);
  const balances = (await exported(unit.viewer, "type=receive")).map((row) => Number(row["Balance when recorded"]));
  expect(balances).toEqual(Array.from({ length: 1200 }, (_, at) => 1200 - at));
  expect(await exported(unit.viewer, `user=${unit.maintainer.user.id}`)).toHaveLength(1);
  expect(await exported(unit.viewer, `section=${unit.sections.b.id}`)).toEqual([]);
  expect(await exported(other.admin, `item=${item.id}`)).toEqual([]);
  await apiAs(backend).get("/transactions.csv").expect(401);
  await unit.viewer.get("/transactions.csv?tz=Mars/Olympus").expect(422);
});
