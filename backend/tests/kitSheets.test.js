import fs from "node:fs";
import path from "node:path";
import { v7 as uuid } from "uuid";
import { readComponents } from "../services/import/components.js";
import { backendForFile } from "./support/backend.js";
import { lines } from "./support/importing.js";
import { newUnit } from "./support/unit.js";

const backend = backendForFile();

test("a sheet gives a kit's components, and what the kit lacks", async () => {
  const unit = await newUnit(backend, "Test unit", ["lead"]);
  const { id: itemId } = await unit.addSerialized(["K-1"]);
  const file = fs.readFileSync(new URL("sheets/kit-components.csv", import.meta.url));
  const { body } = await unit.lead.post("/imports/components").field({ itemId }).attach("file", file, "kit.csv");
  expect(body).toEqual({
    components: [
      { nomenclature: "HANDLE,RATCHET 1/2", fsc: "5120", niin: "012340010", quantity: 1, short: 0 },
      { nomenclature: "SOCKET 9/16", fsc: "5120", niin: "012340011", quantity: 1, short: 0 },
      { nomenclature: "SOCKET 3/4", fsc: "5120", niin: "012340012", quantity: 1, short: 1 },
      { nomenclature: "WRENCH,COMBINATION", fsc: "5120", niin: "012340013", quantity: 12, short: 2 },
    ],
    problems: [],
    warnings: [],
  });
});

/** Each component as `[name, authorized, short]`, and the rows that were refused or remarked on. */
async function read(...rows) {
  const location = path.join(backend.dataDir, uuid());
  fs.writeFileSync(location, lines(...rows));
  const answers = { request: { path: location }, catalogRecords: [["012340010", { nomenclature: "FROM CATALOG" }]] };
  const { components, problems, warnings } = await readComponents(async (call) => answers[call]);
  return {
    list: components.map(({ nomenclature, quantity, short }) => [nomenclature, quantity, short]),
    problems: problems.map(({ row }) => row),
    warnings: warnings.map(({ row }) => row),
  };
}

test.each(["Qty", "Auth Qty", "On hand"])(
  "a sheet's one quantity, headed %s, is the authorized one",
  async (heading) => {
    expect(await read(`Item;${heading}`, "FILE;3")).toEqual({
      list: [["FILE", 3, undefined]],
      problems: [],
      warnings: [],
    });
  },
);

test("a column of figures that cannot be read is not dropped in silence", async () => {
  expect(await read("Item,Auth,On hand", "FILE,some,3")).toMatchObject({
    list: [["FILE", 3, undefined]],
    warnings: [1],
  });
});

test("with no quantity each row is one, and the catalog names a bare stock number", async () => {
  const { list, warnings } = await read("NSN,Nomenclature", "5120-01-234-0010,", ",FILE");
  expect([list.flat(), warnings]).toEqual([["FROM CATALOG", 1, undefined, "FILE", 1, undefined], [null]]);
});

test("repeated rows add up, a part number tells sizes apart, and a bad row is named", async () => {
  const rows = [
    "FILE,,K-1,2,1",
    "File,,K-1,1,0",
    "BIT,T-10,K-1,1,",
    "BIT,T-20,K-1,1,5",
    "TAPE,,K-1,0.5,0",
    "SAW,,K-1,,1",
  ];
  expect(await read("Description,P/N,Serial,Auth,OH", ...rows)).toEqual({
    list: [
      ["FILE", 3, 2],
      ["BIT T-10", 1, 0],
      ["BIT T-20", 1, 0],
    ],
    problems: [6, 7],
    warnings: [3, 4],
  });
});
