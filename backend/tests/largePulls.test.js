import { LISTS } from "#domain/records.js";
import { changesTransport } from "../../mobile/src/services/changes.js";
import { openPhone } from "../../simulation/phone.js";
import { createWriter } from "../services/changes/writer.js";
import { backendForFile } from "./support/backend.js";
import { change, issue } from "./support/changes.js";
import { startCount } from "./support/counts.js";
import { editMember } from "./support/members.js";
import { newUnit } from "./support/unit.js";

const ITEMS = 2100;
const backend = backendForFile();
let unit, itemIds, beforePost, phones;

async function pagesAfter(since) {
  const pages = [];
  for (let page = { cursor: since, more: true }; page.more; pages.push(page)) {
    page = (await unit.viewer.get("/changes").query({ since: page.cursor }).expect(200)).body;
  }
  return pages;
}

/** Runs `work` once, when a phone has been given some of a large change's items. */
function betweenParts({ client }, work) {
  const hook = client.interceptors.response.use(async (page) => {
    if (!page.partial || !page.packed?.items?.rows.length) return page;
    client.interceptors.response.eject(hook);
    await work();
    return page;
  });
}

const quantitiesOn = (phone) => [...new Set(itemIds.map((id) => phone.view().item(id).quantity))];

// One change posts a difference for every item, from 5 to 4.
beforeAll(async () => {
  unit = await newUnit(backend);
  const apply = (changes) => backend.services.writer.apply(unit.admin.member, changes);
  const fields = { sectionId: unit.sections.a.id, unitOfIssue: "EA", category: "bench_stock", quantity: 5 };
  const items = Array.from({ length: ITEMS }, (_, at) => change("item.create", { ...fields, nomenclature: `P ${at}` }));
  itemIds = (await apply(items)).map(({ clientId }) => clientId).sort();
  const count = await startCount(unit);
  await apply(itemIds.map((itemId) => change("count.line", { countId: count.id, itemId, counted: 4 })));
  await count.finish().expect(200);
  beforePost = (await pagesAfter()).at(-1).cursor;
  phones = [unit.lead, unit.maintainer].map((person) => openPhone({ server: backend.url, person }));
  for (const phone of phones) await phone.syncOnce();
  // The bare writer does not post it in parts.
  await createWriter(backend.services).apply(unit.admin.member, [
    change("count.post", { countId: count.id, note: "All" }),
  ]);
});

test("a change that is larger than a page comes in parts, each row once", async () => {
  const pages = await pagesAfter(beforePost);
  expect(Math.max(...pages.flatMap((page) => LISTS.map((list) => page[list].length)))).toBe(2000);
  for (const list of ["items", "countLines", "transactions"]) {
    const ids = pages.flatMap((page) => page[list].map(({ id }) => id));
    expect([list, ids.length, new Set(ids).size]).toEqual([list, ITEMS, ITEMS]);
  }
  expect([pages[0].partial, pages.at(-1).partial]).toEqual([true, undefined]);
  await unit.viewer
    .get("/changes")
    .query({ since: `${beforePost}.users.` })
    .expect(422);
});

test("a first pull in parts still leaves out the closed lines", async () => {
  const pages = await pagesAfter();
  expect(["items", "countLines"].map((list) => pages.flatMap((page) => page[list]).length)).toEqual([ITEMS, 0]);
});

test("a held pull hands the app the whole change", async () => {
  const page = await changesTransport(phones[0].client).pullWhenChanged({ since: beforePost });
  expect([page.partial, page.countLines.length, page.transactions.length]).toEqual([undefined, ITEMS, ITEMS]);
});

test("a phone whose rights change between two parts starts over, and ends right", async () => {
  const [phone] = phones;
  betweenParts(phone, () => editMember(unit.admin, unit.lead.member, { role: "maintainer" }).expect(200));
  await phone.syncOnce();
  expect([quantitiesOn(phone), phone.view().actor.role]).toEqual([[4], "maintainer"]);
});

test("a phone shows none of the change before its last part, and misses no issue made meanwhile", async () => {
  const [, phone] = phones;
  let meanwhile;
  betweenParts(phone, async () => {
    meanwhile = quantitiesOn(phone);
    await unit.admin.post("/transactions", issue({ id: itemIds[0] }, 1)).expect(201);
    await unit.admin.post("/transactions", issue({ id: itemIds.at(-1) }, 2)).expect(201);
  });
  await phone.syncOnce();
  expect([meanwhile, quantitiesOn(phone)]).toEqual([[5], [3, 4, 2]]);
});
